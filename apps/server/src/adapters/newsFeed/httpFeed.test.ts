import fc from 'fast-check';
import { expect, it } from 'vitest';
import { FAILING_RESPONDERS, startHttpStub } from '../../../test/httpStub';
import { createHttpFeed, parseStories } from './httpFeed';

const FEED_URL = 'https://example.com/feed';

const buildRss = ({ link = 'https://example.com/1', date = 'Mon, 01 Mar 2027 08:00:00 GMT' } = {}) => `
  <rss version="2.0"><channel><title>Diario</title><item>
    <title>Sol &amp; playa</title><link><![CDATA[${link}]]></link><pubDate><![CDATA[${date}]]></pubDate>
    <description><![CDATA[<p>El <a href="/x">ni&ntilde;o</a> está aquí.<img src="a.jpg"></p>]]></description>
  </item></channel></rss>`;

const ATOM = `
  <feed xmlns="http://www.w3.org/2005/Atom"><id>feed</id><title>Diario</title><entry>
    <id>1</id><title>Sol &amp; playa</title><updated>2027-03-01T09:00:00+01:00</updated>
    <link rel="enclosure" href="/a.jpg"/><link href="/1"/>
    <summary type="html">&lt;p>El niño está aquí.&lt;/p></summary>
  </entry></feed>`;

it.each([
  ['RSS', buildRss()],
  ['Atom', ATOM],
])('reads %s as plain text', (_, xml) => {
  expect(parseStories(xml, FEED_URL)).toEqual([
    {
      url: 'https://example.com/1',
      source: 'Diario',
      title: 'Sol & playa',
      summary: 'El niño está aquí.',
      publishedAt: new Date('2027-03-01T08:00:00Z'),
    },
  ]);
});

it('returns only web links and valid dates, whatever an entry holds', () => {
  const link = fc.oneof(fc.string(), fc.webUrl(), fc.constantFrom('javascript:alert(1)', 'spanishcoach://settings'));
  const date = fc.oneof(fc.string(), fc.constant('2027-03-01'));

  fc.assert(
    fc.property(fc.record({ link, date }), (entry) => {
      const stories = parseStories(buildRss(entry), FEED_URL);

      expect(stories.filter(({ url, publishedAt }) => !/^https?:\/\//.test(url) || isNaN(publishedAt))).toEqual([]);
    }),
    { seed: 1 },
  );
});

it('fetches a feed', async () => {
  const { url } = await startHttpStub((response) => response.end(buildRss()));

  expect(await createHttpFeed(url).fetchStories()).toMatchObject([{ summary: 'El niño está aquí.' }]);
});

it.each([
  ['its XML declaration', '<?xml version="1.0" encoding="ISO-8859-1"?>', 'text/xml'],
  ['its Content-Type', '', 'text/xml; charset=ISO-8859-1'],
])('reads a Latin-1 feed by %s', async (_, declaration, contentType) => {
  const { url } = await startHttpStub((response) =>
    response.writeHead(200, { 'content-type': contentType }).end(declaration + buildRss(), 'latin1'),
  );

  expect(await createHttpFeed(url).fetchStories()).toMatchObject([{ summary: 'El niño está aquí.' }]);
});

it('fails on a Latin-1 feed that names no encoding, and garbles no word', async () => {
  const { url } = await startHttpStub((response) => response.end(buildRss(), 'latin1'));

  await expect(createHttpFeed(url).fetchStories()).rejects.toThrow('utf-8');
});

it.each(FAILING_RESPONDERS)('fails on %s', async (_, respond) => {
  const { url } = await startHttpStub(respond);

  await expect(createHttpFeed(url, 200).fetchStories()).rejects.toThrow();
});
