import {
  canBeInfinitive,
  canBeParticiple,
  findPreviousClauseVerb,
  findRunStart,
  findSubordinator,
  followsClauseVerb,
  getFiniteReading,
  getTense,
  hasNextToken,
  hasPreviousToken,
  isAdjective,
  isAnyOf,
  isClitic,
  isDelimiter,
  isFiniteVerb,
  isFormOf,
  isIn,
  isInfinitive,
  isPerfectParticiple,
  isPreposition,
  isSerOrEstar,
  isSubjectPronoun,
  isVerb,
  matchAfter,
  matchBefore,
  noneOf,
  skipBackward,
  skipForward,
  type Token,
} from '../../analysis';
import { ADJECTIVES, ADVERBS, MARKERS, VERBS } from '../../data/wordClasses';
import { deleteToken, prependWord, replaceToken, replaceTokens } from '../edits';
import { createFinding, type Finding, type Rule, type RuleContext } from '../rule';

/** A negative word may belong to what follows it: nada más, decidí nunca volver, nadie vino. */
function negatesNextWord(token: Token): boolean {
  return (
    isAnyOf(token.next, ADVERBS.comparative, isFiniteVerb, isClitic) ||
    (isIn(token, ADVERBS.never) && isInfinitive(token.next))
  );
}

/** A negative word after the verb needs "no" before the verb: tengo nada, veo a nadie. */
function checkMissingNo(negativeWord: Token): Finding | undefined {
  if (!isIn(negativeWord, MARKERS.negative) || isVerb(negativeWord) || negatesNextWord(negativeWord)) return undefined;
  const mainVerb = skipBackward(negativeWord, 'a');
  const verb = isPerfectParticiple(mainVerb) ? mainVerb.previous : mainVerb;
  const isLicensed = hasPreviousToken(verb, MARKERS.negativeLicensor) || hasNextToken(negativeWord, '?');
  // "Nada" may be a very small amount: queda nada, llegó hace nada.
  const givesAmount = isIn(verb, VERBS.measuring) || (isIn(verb, VERBS.elapsedTime) && followsClauseVerb(verb));
  if (!getFiniteReading(verb) || isFormOf(verb, 'ser') || isLicensed || givesAmount) return undefined;
  return createFinding('missingNo', prependWord('no', findRunStart(verb, isClitic)), { negativeWord });
}

/** A negative word before the verb takes no "no": nadie no viene. In speech, the word may be a whole answer. */
function checkExtraNo(token: Token, { mode }: RuleContext): Finding | undefined {
  if (mode === 'speech' || token.word !== 'no' || isDelimiter(token.next)) return undefined;
  const [, negativeWord] = matchBefore(token, noneOf(isVerb, isPreposition, 'que'), MARKERS.preverbalNegative);
  return negativeWord && createFinding('extraNo', deleteToken(token), { negativeWord });
}

/** The negative of "también" is "tampoco": también no quiero. */
function checkTambienNo(token: Token): Finding | undefined {
  if (token.word !== 'también' || isVerb(token.previous)) return undefined;
  const [negation] = matchAfter(token, 'no', noneOf(canBeInfinitive));
  return negation && createFinding('tampoco', replaceTokens(token, negation, 'tampoco'));
}

function separatesVerbFromComplement(negation: Token): boolean {
  const { previous: verb, next } = negation;
  if (isFormOf(verb, 'haber')) return canBeParticiple(next);
  const precedesAdjective = isAdjective(skipForward(negation, 'muy')) && !isIn(next, ADJECTIVES.negatedCategory);
  return isSerOrEstar(verb) && getTense(verb) === 'present' && precedesAdjective;
}

/** "No" precedes the conjugated verb, unless "sino" contrasts what follows it: estoy no cansado, he no comido. */
function checkNoPosition(token: Token): Finding | undefined {
  const verb = token.previous;
  if (token.word !== 'no' || !getFiniteReading(verb) || isClitic(verb.previous)) return undefined;
  if (!separatesVerbFromComplement(token) || hasNextToken(token, 'sino')) return undefined;
  return createFinding('noPosition', replaceTokens(verb, token, `no ${verb.word}`));
}

/** After a negated verb, the closing "también" is "tampoco": no me gusta también. */
function checkTambienAfterNegation(token: Token): Finding | undefined {
  // After a pronoun, it adds a person and not a denial: no te vayas tú también.
  if (token.word !== 'también' || token.next.word !== '.' || isSubjectPronoun(token.previous)) return undefined;
  const verb = findPreviousClauseVerb(token);
  const isNegated = isFiniteVerb(verb) && skipBackward(verb, isClitic).word === 'no' && !findSubordinator(verb);
  return isNegated && !hasPreviousToken(token, isInfinitive)
    ? createFinding('tampoco', replaceToken(token, 'tampoco'))
    : undefined;
}

export const negationRules: Rule[] = [
  { check: checkMissingNo, tags: ['adverb', 'determiner', 'pronoun'] },
  { check: checkExtraNo, tags: ['adverb'] },
  { check: checkTambienNo, tags: ['adverb'] },
  { check: checkNoPosition, tags: ['adverb'] },
  { check: checkTambienAfterNegation, tags: ['adverb'] },
];
