import { listAllNotes } from '@coach/content';
import { normalizeForSearch } from '@coach/spanish';
import MiniSearch from 'minisearch';
import type { Question, Token } from './question';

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

/** Whether token only frames the question. A grammar term says what the question is about. */
function isFraming({ classes, quotationIndex }: Token): boolean {
  return classes.length > 0 && !classes.includes('grammarCues') && quotationIndex < 0;
}

/** The grammar notes that a question asks about, the best first. A note must match by title or keyword. */
export function findNoteIds({ tokens }: Question, subjectTokens: Token[]): string[] {
  const normalizedText = tokens.map(({ key }) => key).join(' ');
  const framingKeys = new Set(
    tokens.filter((token) => isFraming(token) && !subjectTokens.includes(token)).map(({ key }) => key),
  );
  const hasPhrase = (phrases: string[]): boolean =>
    phrases.some((phrase) => ` ${normalizedText} `.includes(` ${phrase} `));
  const results = index
    .search(normalizedText, {
      boost: { title: 3, keywords: 3 },
      boostTerm: (term) => (framingKeys.has(term) ? FRAMING_WORD_WEIGHT : 1),
      prefix: (term) => term.length > 4,
      filter: ({ match, phrases }) =>
        hasPhrase(phrases.filter((phrase: string) => phrase.includes(' '))) ||
        Object.entries(match).some(
          ([term, fields]) => !framingKeys.has(term) && fields.some((field) => field !== 'body'),
        ),
    })
    .map(({ id, score, phrases }) => ({ id, score: hasPhrase(phrases) ? score * KEYWORD_PHRASE_BOOST : score }))
    .sort((a, b) => b.score - a.score);
  return results.filter(({ score }) => score >= MIN_RELATIVE_SCORE * (results[0]?.score ?? 0)).map(({ id }) => id);
}
