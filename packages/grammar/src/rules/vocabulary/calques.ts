import type { ReasonId } from '../../data/reasons';
import { readTable } from '../../data/tables';
import { createPhraseRule, PHRASE_COLUMNS, type PhraseRow } from '../phraseTable';
import type { Rule } from '../rule';

function readPhraseRows(fileName: string, reasonId: ReasonId): PhraseRow[] {
  return readTable(fileName, [...PHRASE_COLUMNS]).map((row) => ({ ...row, reason: { id: reasonId, values: {} } }));
}

const CALQUE_ROWS = readPhraseRows('tables/calques.tsv', 'calque');
const CONFUSED_WORD_ROWS = readPhraseRows('tables/confused-words.tsv', 'confusedWord');
const FALSE_FRIEND_ROWS = readTable('tables/false-friends.tsv', [...PHRASE_COLUMNS, 'word', 'en', 'es', 'pt']).map(
  ({ word, en, es, pt, ...row }) => ({
    ...row,
    reason: { id: 'falseFriend' as const, values: { word, meaning: { en, es, pt } } },
  }),
);

/** A listed literal translation, false friend or look-alike is replaced with the word meant: hacer una decisión. */
export const calqueRules: Rule[] = [createPhraseRule([...CALQUE_ROWS, ...FALSE_FRIEND_ROWS, ...CONFUSED_WORD_ROWS])];
