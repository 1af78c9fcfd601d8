import { listPatternNotes } from '@coach/content';
import type { Correction } from '@coach/contract';
import { normalizeForSearch, TENSES, type Tense } from '@coach/spanish';
import type { References } from '../../prompts/referenceFacts';
import { findNoteIds } from './noteSearch';
import { LANGUAGE_QUESTION_PATTERN, TENSE_PATTERNS } from './questionWords';
import { findMentionedItems, findMentionedVerbs } from './wordSearch';

const MAX_QUESTION_LENGTH = 300;
const QUOTATION_PATTERN = /["“«][^"”»]+["”»]/g;

function takeDistinct<Value>(values: Value[], count: number): Value[] {
  return [...new Set(values)].slice(0, count);
}

/** What the course says about a question on the language. Plain conversation gets only the notes for its mistakes. */
export function findReferences(message: string, corrections: Correction[]): References {
  const text = message.slice(0, MAX_QUESTION_LENGTH);
  const normalizedText = normalizeForSearch(text);
  const correctionNoteIds = corrections.flatMap(({ pattern }) => listPatternNotes(pattern)[0]?.id ?? []);
  if (!LANGUAGE_QUESTION_PATTERN.test(normalizedText)) {
    return { noteIds: takeDistinct(correctionNoteIds, 2), infinitives: [], tenses: [], itemIds: [] };
  }

  const quotedText = text.match(QUOTATION_PATTERN)?.join(' ') ?? '';
  const items = [...findMentionedItems(normalizeForSearch(quotedText)), ...findMentionedItems(normalizedText)];
  const readings = findMentionedVerbs(`${quotedText} ${text}`);
  const namedTenses = TENSE_PATTERNS.flatMap(([pattern, tenses]) => (pattern.test(normalizedText) ? tenses : []));
  const readingTenses = TENSES.filter((tense) => readings.some((reading) => reading.tense === tense));
  const verbItems = items.filter(({ kind }) => kind === 'verb');

  return {
    noteIds: takeDistinct([...findNoteIds(normalizedText), ...correctionNoteIds], 2),
    infinitives: takeDistinct([...readings.map(({ infinitive }) => infinitive), ...verbItems.map(({ es }) => es)], 2),
    tenses: takeDistinct<Tense>([...namedTenses, ...readingTenses, 'present'], 3),
    itemIds: takeDistinct(
      items.map(({ id }) => id),
      4,
    ),
  };
}
