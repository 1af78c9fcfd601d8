import { PRONOUNS, VERBS } from '../data/wordClasses';
import { agreesWith, type Features } from '../lexicon/inflection';
import { isDelimiter } from './boundaries';
import { anyOf, findNextToken, isAnyOf, isIn, isPrecededBy, noneOf, skipBackward } from './patterns';
import { canBeConjunction, hasTense, isInflectionOf, isOnlyFinite, isSubjectPronoun } from './readings';
import { isAdverb, isPreposition, isVerb } from './tags';
import type { Token } from './token';

export function agreesWithNominal(modifier: Features, { entry }: Token): boolean {
  return [entry.noun, entry.adjective].some((nominal) => nominal && agreesWith(modifier, nominal));
}

export function followsCopula(token: Token): boolean {
  return isIn(skipBackward(token, isAdverb, 'ni'), VERBS.linking);
}

export function followsSubjectPronoun(token: Token): boolean {
  return isPrecededBy(token, noneOf(isPreposition, isVerb), isSubjectPronoun);
}

export function mayOpenClause(token: Token): boolean {
  const isQuestionWordOrRelative =
    isAnyOf(token, PRONOUNS.interrogative, PRONOUNS.unaccentedInterrogative) || isInflectionOf(token, 'cuyo');
  return isQuestionWordOrRelative || isAnyOf(token, isDelimiter, canBeConjunction) || token.word === 'hace';
}

/** Whether a word that can only be a conjugated verb comes after token in the same clause. */
export function precedesClauseVerb(token: Token): boolean {
  const verb = findNextToken(token, anyOf(isOnlyFinite, mayOpenClause));
  // A subjunctive may open a clause with no conjunction: los apoyo hagan lo que hagan.
  return isOnlyFinite(verb) && !mayOpenClause(verb) && !hasTense(verb, 'presentSubjunctive');
}
