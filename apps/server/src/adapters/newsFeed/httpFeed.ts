import { parseFeed } from 'feedsmith';
import { decode } from 'html-entities';
import { compile, type SelectorDefinition } from 'html-to-text';
import iconv from 'iconv-lite';
import { ofetch } from 'ofetch';
import * as v from 'valibot';
import { parseFeedDate } from './feedDates';
import type { FeedStory, NewsFeed } from './newsFeed';

/** Keeps the prompt within a small model's context. */
const MAX_TEXT_LENGTH = 4000;
const READ_MORE_LINK_PATTERN =
  /<a\b[^<>]*>\s*(?:Leer|Ver más|Seguir leyendo|Sigue leyendo|Continuar leyendo)[^<>]{0,30}<\/a>/g;

function createHtmlConverter(linkSelector: SelectorDefinition): (html: string) => string {
  const skippedSelectors = ['img', 'figure'].map((selector) => ({ selector, format: 'skip' }));
  const convertHtml = compile({ wordwrap: false, selectors: [linkSelector, ...skippedSelectors] });
  // Many feeds escape their entities twice.
  return (html) => decode(convertHtml(html), { scope: 'strict' });
}

const convertHtml = createHtmlConverter({ selector: 'a', options: { ignoreHref: true } });
const convertHtmlWithoutLinks = createHtmlConverter({ selector: 'a', format: 'skip' });

/** The first of htmlTexts that has words outside its links. A description can be only a "Ver más" link. */
function findStoryHtml(...htmlTexts: (string | undefined)[]): string | undefined {
  return htmlTexts.find((html) => html && /\p{L}/u.test(convertHtmlWithoutLinks(html)));
}

const plainTextSchema = v.pipe(
  v.string(),
  v.transform((html) =>
    convertHtml(html.replace(READ_MORE_LINK_PATTERN, '')).replaceAll('\0', '').slice(0, MAX_TEXT_LENGTH),
  ),
  v.trim(),
  v.nonEmpty(),
);

const storySchema = v.object({
  url: v.pipe(v.string(), v.regex(/^https?:/), v.maxLength(2000)),
  source: plainTextSchema,
  title: plainTextSchema,
  summary: plainTextSchema,
  publishedAt: v.pipe(v.string(), v.transform(parseFeedDate), v.date()),
});

/** isPermaLink defaults to true, and feeds omit it on ids that are not addresses. */
function findPermalink({ value = '', isPermaLink = true }: { value?: string; isPermaLink?: boolean } = {}):
  string | undefined {
  return isPermaLink && URL.canParse(value) ? value : undefined;
}

function listEntries(xml: string): Partial<Record<keyof FeedStory, string>>[] {
  const { format, feed } = parseFeed(xml);
  if (format === 'json') throw new Error('The feed must be RSS or Atom, received JSON Feed');
  if (format === 'atom') {
    return (feed.entries ?? []).map((entry) => ({
      url: entry.links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
      source: feed.title?.value,
      title: entry.title?.value,
      summary: findStoryHtml(entry.content?.value, entry.summary?.value),
      publishedAt: entry.published ?? entry.updated,
    }));
  }
  return (feed.items ?? []).map((item) => ({
    url: item.link ?? ('guid' in item ? findPermalink(item.guid) : undefined),
    source: feed.title,
    title: item.title,
    summary: findStoryHtml(item.content?.encoded, item.description),
    publishedAt: 'pubDate' in item ? item.pubDate : item.dc?.dates?.[0],
  }));
}

/** Skips an entry that has no web link, title, text or date. */
export function parseStories(xml: string, feedUrl: string): FeedStory[] {
  return listEntries(xml).flatMap((entry) => {
    const result = v.safeParse(storySchema, { ...entry, url: entry.url && URL.parse(entry.url, feedUrl)?.href });
    return result.success ? result.output : [];
  });
}

/** The Content-Type header wins over the XML declaration, and UTF-8 is the default. */
function decodeXml(bytes: Buffer, contentType: string | null): string {
  const encoding =
    contentType?.match(/charset="?([\w-]+)/i)?.[1] ??
    bytes.toString('latin1').match(/^\s*<\?xml[^>]*encoding=["']([\w-]+)/)?.[1];
  const decoder = new TextDecoder(encoding, { fatal: true });
  // Node 20 decodes Windows-1252 as Latin-1, which has no curly quotes and no euro sign.
  return decoder.encoding === 'windows-1252' ? iconv.decode(bytes, decoder.encoding) : decoder.decode(bytes);
}

export function createHttpFeed(url: string, timeoutMs: number = 20_000): NewsFeed {
  return {
    name: new URL(url).host,
    async fetchStories() {
      const response = await ofetch.raw(url, {
        responseType: 'stream',
        retry: 0,
        signal: AbortSignal.timeout(timeoutMs),
      });
      const bytes = Buffer.from(await response.arrayBuffer());
      return parseStories(decodeXml(bytes, response.headers.get('content-type')), url);
    },
  };
}
