import { readMap } from '../data/tables';

/** The forms that a word takes before a singular noun: masculine only, except for "gran". */
export const SHORT_FORMS = readMap('tables/short-forms.tsv', 'fullForm', 'shortForm');

/** The form that a preposition takes together with the article "el". */
export const CONTRACTIONS = readMap('tables/contractions.tsv', 'preposition', 'contraction');
const PREPOSITIONS_BY_CONTRACTION = readMap('tables/contractions.tsv', 'contraction', 'preposition');

export const PREPOSITIONS_BEFORE_INFINITIVE = readMap('tables/verb-prepositions.tsv', 'verb', 'beforeInfinitive');
export const PREPOSITIONS_BEFORE_NOUN = readMap('tables/verb-prepositions.tsv', 'verb', 'beforeNoun');
export const PRONOMINAL_PREPOSITIONS = readMap('tables/verb-prepositions.tsv', 'verb', 'whenPronominal');

/** Returns the preposition inside "al" or "del", and any other word unchanged. */
export function removeContractedArticle(word: string): string {
  return PREPOSITIONS_BY_CONTRACTION.get(word) ?? word;
}
