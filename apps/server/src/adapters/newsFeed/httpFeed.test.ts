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

const parseDescription = (html) => parseStories(buildRss().replace(/<p>.*<\/p>/, html), FEED_URL);

it.each(['<a href="/1">Ver más</a>', '<img src="a.jpg">&nbsp;<a href="/1">Abrir la noticia</a>...'])(
  'skips an item whose description is %s',
  (html) => {
    expect(parseDescription(html)).toEqual([]);
  },
);

it.each([
  ['Caf&amp;eacute; solo', 'Café solo'],
  ['Llueve.&nbsp;<a href="/1">Leer la noticia completa</a>', 'Llueve.'],
])('reads the description %s as %s', (html, summary) => {
  expect(parseDescription(html)).toMatchObject([{ summary }]);
});

it.each([
  ['vie, 08 ene 2027 09:00:00 +0100', '2027-01-08T08:00:00Z'],
  ['Fri, 08 Jan 2027 09:00:00 CET', '2027-01-08T08:00:00Z'],
  ['mar., 10 ago. 2027 10:00:00 CEST', '2027-08-10T08:00:00Z'],
  ['miércoles, 8 de diciembre de 2027 05:00 -0300', '2027-12-08T08:00:00Z'],
])('reads the date %s', (date, expected) => {
  expect(parseStories(buildRss({ date }), FEED_URL)).toMatchObject([{ publishedAt: new Date(expected) }]);
});

it.each([
  ['<guid>https://example.com/2</guid>', ['https://example.com/2']],
  ['<guid isPermaLink="false">https://example.com/2</guid>', []],
  ['<guid>1234</guid>', []],
])('reads an item with no link and %s', (guid, expected) => {
  const stories = parseStories(buildRss().replace(/<link>.*<\/link>/, guid), FEED_URL);

  expect(stories.map(({ url }) => url)).toEqual(expected);
});

it('reads the quotes and the euro sign of Windows-1252', async () => {
  const xml = `<?xml version="1.0" encoding="windows-1252"?>${buildRss().replace('Sol &amp; playa', '\x93Sí\x94 a 5 \x80')}`;
  const { url } = await startHttpStub((response) => response.end(xml, 'latin1'));

  expect(await createHttpFeed(url).fetchStories()).toMatchObject([{ title: '“Sí” a 5 €' }]);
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
