import { listAllNotes } from '@coach/content';
import { normalizeForSearch } from '@coach/spanish';
import MiniSearch, { type SearchResult } from 'minisearch';
import { hasClass, isContentWord, type Question, type Token } from './question';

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

interface NoteQuery {
  /** In lower case, without accents. */
  text: string;
  framingKeys: Set<string>;
  hasOnlyFraming: boolean;
  /** Whether the question asks only what its subject means. */
  asksForMeaning: boolean;
}

/** A grammar term says what a question is about, and so does a quotation, unless it is to be translated. */
function listFramingTokens({ tokens }: Question, subjectTokens: Token[]): Token[] {
  const requestsTranslation = tokens.some((token) => hasClass(token, 'translationCues'));
  const translatedQuotationIndex = requestsTranslation ? subjectTokens.find(isContentWord)?.quotationIndex : undefined;
  return tokens
    .filter((token) => !isContentWord(token) && !hasClass(token, 'grammarCues') && !subjectTokens.includes(token))
    .filter(({ quotationIndex }) => quotationIndex < 0 || quotationIndex === translatedQuotationIndex);
}

function buildQuery(question: Question, subjectTokens: Token[]): NoteQuery {
  const { tokens } = question;
  const framingTokens = listFramingTokens(question, subjectTokens);
  const hasOnlySubject = subjectTokens.length > 0 && framingTokens.length + subjectTokens.length === tokens.length;
  // The cue "cómo se dice" would match the note on impersonal se.
  const cueTokens = framingTokens.filter((token) => hasOnlySubject && hasClass(token, 'translationCues'));
  return {
    text: tokens.flatMap((token) => (cueTokens.includes(token) ? [] : token.key)).join(' '),
    framingKeys: new Set(framingTokens.map(({ key }) => key)),
    hasOnlyFraming: framingTokens.length === tokens.length,
    asksForMeaning: hasOnlySubject && framingTokens.some((token) => hasClass(token, 'meaningCues')),
  };
}

function listUsedKeywords({ phrases }: SearchResult, { text }: NoteQuery): string[] {
  return [...new Set<string>(phrases)].filter((phrase) => ` ${text} `.includes(` ${phrase} `));
}

/**
 * A note must match by title or keyword. A question of framing words alone needs two keywords: "muy o mucho".
 * A question about a meaning needs a whole keyword, since "cuenta" is not "darse cuenta de que".
 */
function isRelevant(result: SearchResult, query: NoteQuery): boolean {
  const keywords = listUsedKeywords(result, query);
  if (keywords.some((keyword) => !query.framingKeys.has(keyword))) return true;
  if (query.hasOnlyFraming) return keywords.length > 1;
  if (query.asksForMeaning) return false;
  return Object.entries(result.match).some(
    ([term, fields]) => !query.framingKeys.has(term) && fields.some((field) => field !== 'body'),
  );
}

/** The grammar notes that a question asks about, the best first. */
export function findNoteIds(question: Question, subjectTokens: Token[]): string[] {
  const query = buildQuery(question, subjectTokens);
  const results = index
    .search(query.text, {
      boost: { title: 3, keywords: 3 },
      boostTerm: (term) => (query.framingKeys.has(term) ? FRAMING_WORD_WEIGHT : 1),
      prefix: (term) => term.length > 4,
      filter: (result) => isRelevant(result, query),
    })
    .map((result) => ({
      id: result.id,
      score: result.score * (listUsedKeywords(result, query).length > 0 ? KEYWORD_PHRASE_BOOST : 1),
    }))
    .sort((a, b) => b.score - a.score);
  return results.filter(({ score }) => score >= MIN_RELATIVE_SCORE * (results[0]?.score ?? 0)).map(({ id }) => id);
}
