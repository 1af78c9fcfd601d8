import { REASON_IDS } from '../../data/reasons';
import { parseField, readTable } from '../../data/tables';
import { createPhraseRule, PHRASE_COLUMNS } from '../phraseTable';
import type { Rule } from '../rule';

const ROWS = readTable('tables/set-phrases.tsv', [...PHRASE_COLUMNS, 'reason']).map((row) => ({
  ...row,
  reason: { id: parseField(row.reason, REASON_IDS), values: {} },
}));

/** A set phrase fixes its article, preposition, copula or word order: todo día, famoso para su comida. */
export const setPhraseRules: Rule[] = [createPhraseRule(ROWS)];
