import {
  findPhraseEndingAt,
  findPreviousToken,
  hasNextToken,
  hasPreposition,
  hasPreviousToken,
  hasTense,
  isAdverb,
  isAnyOf,
  isClitic,
  isFiniteVerb,
  isIn,
  isPersonNoun,
  isVerb,
  skipForward,
  type NounPhrase,
  type Token,
} from '../../analysis';
import { DETERMINERS, PREPOSITIONS, PRONOUNS } from '../../data/wordClasses';
import { prependWord, replaceToken } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

/** A cleft sentence keeps "quien". With an indefinite focus, it needs the preterite or the future of ser. */
function mayBeCleft(relative: Token, { firstToken, head }: NounPhrase): boolean {
  const copula = findPreviousToken(relative, 'ser');
  const isIndefinite = firstToken === head || isIn(firstToken, DETERMINERS.indefinite);
  const isDescription = isIndefinite && (hasTense(copula, 'present') || hasTense(copula, 'imperfect'));
  return isVerb(copula) && !isDescription;
}

/** A restrictive relative with no preposition is "que": una amiga quien vive en Lima. */
function checkRestrictiveQuien(relative: Token): Finding | undefined {
  const phrase = isIn(relative, PRONOUNS.personalRelative) ? findPhraseEndingAt(relative.previous) : undefined;
  if (!phrase || !isAnyOf(phrase.head, isPersonNoun, 'alguien') || mayBeCleft(relative, phrase)) return undefined;
  // After an indirect object, it may be a question word that lacks its accent: pregunté al niño quien era.
  if (hasPreposition(phrase, PREPOSITIONS.formsOfA) || !isFiniteVerb(skipForward(relative, isClitic, isAdverb)))
    return undefined;
  return createFinding('restrictiveQuien', replaceToken(relative, 'que'), { relative, antecedent: phrase.head });
}

/** A relative whose antecedent is a clause is "lo cual": llovió, cual fue una pena. */
function checkBareCual(relative: Token): Finding | undefined {
  if (relative.word !== 'cual' || relative.previous.word !== ',' || hasNextToken(relative, '?')) return undefined;
  const joinsClauses = hasPreviousToken(relative, isFiniteVerb) && isFiniteVerb(skipForward(relative, isClitic));
  return joinsClauses ? createFinding('bareCual', prependWord('lo', relative)) : undefined;
}

export const relativeRules: Rule[] = [
  { check: checkRestrictiveQuien, tags: ['pronoun'] },
  { check: checkBareCual, tags: ['pronoun'] },
];
