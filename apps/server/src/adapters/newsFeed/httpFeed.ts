import { parseFeed } from 'feedsmith';
import { compile } from 'html-to-text';
import { ofetch } from 'ofetch';
import * as v from 'valibot';
import type { FeedStory, NewsFeed } from './newsFeed';

/** Keeps the prompt within a small model's context. */
const MAX_TEXT_LENGTH = 4000;

const convertHtml = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'figure', format: 'skip' },
  ],
});

const plainTextSchema = v.pipe(
  v.string(),
  v.transform((html) => convertHtml(html).replaceAll('\0', '').slice(0, MAX_TEXT_LENGTH)),
  v.trim(),
  v.nonEmpty(),
);

const storySchema = v.object({
  url: v.pipe(v.string(), v.regex(/^https?:/), v.maxLength(2000)),
  source: plainTextSchema,
  title: plainTextSchema,
  summary: plainTextSchema,
  publishedAt: v.pipe(v.string(), v.toDate()),
});

function listEntries(xml: string): Partial<Record<keyof FeedStory, string>>[] {
  const { format, feed } = parseFeed(xml);
  if (format === 'json') throw new Error('The feed must be RSS or Atom, received JSON Feed');
  if (format === 'atom') {
    return (feed.entries ?? []).map((entry) => ({
      url: entry.links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
      source: feed.title?.value,
      title: entry.title?.value,
      summary: entry.content?.value ?? entry.summary?.value,
      publishedAt: entry.published ?? entry.updated,
    }));
  }
  return (feed.items ?? []).map((item) => ({
    url: item.link,
    source: feed.title,
    title: item.title,
    summary: item.content?.encoded ?? item.description,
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
  return new TextDecoder(encoding, { fatal: true }).decode(bytes);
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
