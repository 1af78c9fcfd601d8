import { readTable } from '../../data/tables';
import { createPhraseRule, PHRASE_COLUMNS } from '../phraseTable';
import type { Rule } from '../rule';

const CALQUE_ROWS = readTable('tables/calques.tsv', [...PHRASE_COLUMNS]).map((row) => ({
  ...row,
  reason: { id: 'calque' as const, values: {} },
}));
const CONFUSED_WORD_ROWS = readTable('tables/confused-words.tsv', [...PHRASE_COLUMNS]).map((row) => ({
  ...row,
  reason: { id: 'confusedWord' as const, values: {} },
}));
const FALSE_FRIEND_ROWS = readTable('tables/false-friends.tsv', [...PHRASE_COLUMNS, 'word', 'en', 'es', 'pt']).map(
  ({ word, en, es, pt, ...row }) => ({
    ...row,
    reason: { id: 'falseFriend' as const, values: { word, meaning: { en, es, pt } } },
  }),
);

/** A listed literal translation, false friend or look-alike is replaced with the word meant: hacer una decisión. */
export const calqueRules: Rule[] = [createPhraseRule([...CALQUE_ROWS, ...FALSE_FRIEND_ROWS, ...CONFUSED_WORD_ROWS])];
