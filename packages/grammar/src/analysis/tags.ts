import type { Tag, TokenPredicate } from './token';

function createTagPredicate(tag: Tag): TokenPredicate {
  return (token) => token.tag === tag;
}

export const isAdjective = createTagPredicate('adjective');
export const isAdverb = createTagPredicate('adverb');
/** Matches the position beyond either end of the sentence. */
export const isBoundary = createTagPredicate('boundary');
export const isClitic = createTagPredicate('clitic');
export const isConjunction = createTagPredicate('conjunction');
export const isDeterminer = createTagPredicate('determiner');
export const isForeign = createTagPredicate('foreign');
export const isName = createTagPredicate('name');
export const isNoun = createTagPredicate('noun');
export const isNumeral = createTagPredicate('numeral');
export const isPreposition = createTagPredicate('preposition');
export const isPronoun = createTagPredicate('pronoun');
export const isPunctuation = createTagPredicate('punctuation');
/** Before tagging, every word that is neither a name nor foreign is unknown. */
export const isUnknown = createTagPredicate('unknown');
export const isVerb = createTagPredicate('verb');
