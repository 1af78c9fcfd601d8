import { agreesWith, type Nominal } from '../lexicon/inflection';
import { SUBJECT_PRONOUNS } from '../lexicon/pronouns';
import { LINKING_VERBS } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import { findNextToken, findPreviousToken } from './patterns';
import { isDelimiter, type Token } from './token';
import { canBeFinite, hasTense, isOnlyFinite } from './verbs';

/** Adjectives and nouns that are adverbs unless a determiner precedes them. */
export const ADVERB_HOMOGRAPHS = createWordSet('solo tarde mañana justo');
export const PREVERBAL_ADVERBS = createWordSet('no nunca siempre también tampoco ya');

export function canBeNominal({ entry, tag }: Token): boolean {
  return tag !== 'name' && !entry.determiner && (entry.noun ?? entry.adjective) !== undefined;
}

export function isLikelyNoun(token: Token): boolean {
  const { noun, isListed, wordClass, adjective } = token.entry;
  return canBeNominal(token) && noun !== undefined && !wordClass && (isListed || (!adjective && !canBeFinite(token)));
}

export function agreesWithNominal(modifier: Nominal, { entry }: Token): boolean {
  return [entry.noun, entry.adjective].some((nominal) => nominal && agreesWith(modifier, nominal));
}

export function followsCopula(token: Token): boolean {
  const { tag, entry } = findPreviousToken(token, (other) => other.tag !== 'adverb' && other.word !== 'ni');
  return tag === 'verb' && entry.verbs.some((reading) => LINKING_VERBS.has(reading.infinitive));
}

export function followsSubjectPronoun({ previous }: Token): boolean {
  return (
    SUBJECT_PRONOUNS.has(previous.word) && previous.previous.tag !== 'preposition' && previous.previous.tag !== 'verb'
  );
}

export function mayOpenClause(token: Token): boolean {
  const { word, entry } = token;
  return (
    isDelimiter(token) ||
    entry.wordClass === 'conjunction' ||
    /^(qué|qui[eé]n(es)?|cu[aá](l|nt|nd).*|cuy.+|cómo|dónde|hace)$/.test(word)
  );
}

/** Whether a word that can only be a conjugated verb comes after token in the same clause. */
export function precedesClauseVerb(token: Token): boolean {
  const verb = findNextToken(token, (other) => isOnlyFinite(other) || mayOpenClause(other));
  // A subjunctive may open a clause with no conjunction: los apoyo hagan lo que hagan.
  return isOnlyFinite(verb) && !mayOpenClause(verb) && !hasTense(verb, 'presentSubjunctive');
}
