import { listAllNotes } from '@coach/content';
import { normalizeForSearch } from '@coach/spanish';
import MiniSearch from 'minisearch';
import { FRAMING_WORDS } from './questionWords';

const FRAMING_WORD_WEIGHT = 0.15;
const KEYWORD_PHRASE_BOOST = 2;
/** A note is kept when it scores at least this share of the best one. */
const MIN_RELATIVE_SCORE = 0.5;

const index = new MiniSearch({
  fields: ['title', 'keywords', 'body'],
  storeFields: ['phrases'],
  tokenize: (text) => normalizeForSearch(text).split(' '),
});
index.addAll(
  listAllNotes().map(({ id, title, keywords, body }) => ({
    id,
    title: Object.values(title).join(' '),
    keywords: keywords.join(' '),
    body: body.flatMap(Object.values).join(' '),
    phrases: keywords.map(normalizeForSearch),
  })),
);

/** The grammar notes that normalizedText asks about, the best first. A note must match by title or keyword. */
export function findNoteIds(normalizedText: string): string[] {
  const hasPhrase = (phrases: string[]): boolean =>
    phrases.some((phrase) => ` ${normalizedText} `.includes(` ${phrase} `));
  const results = index
    .search(normalizedText, {
      boost: { title: 3, keywords: 3 },
      boostTerm: (term) => (FRAMING_WORDS.has(term) ? FRAMING_WORD_WEIGHT : 1),
      prefix: (term) => term.length > 4,
      filter: ({ match }) =>
        Object.entries(match).some(
          ([term, fields]) => !FRAMING_WORDS.has(term) && fields.some((field) => field !== 'body'),
        ),
    })
    .map(({ id, score, phrases }) => ({ id, score: hasPhrase(phrases) ? score * KEYWORD_PHRASE_BOOST : score }))
    .sort((a, b) => b.score - a.score);
  return results.filter(({ score }) => score >= MIN_RELATIVE_SCORE * (results[0]?.score ?? 0)).map(({ id }) => id);
}
