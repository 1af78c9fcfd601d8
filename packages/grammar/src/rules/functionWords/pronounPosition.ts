import { attachPronouns } from '@coach/spanish';
import {
  canBeFinite,
  canBeParticiple,
  findRunStart,
  getFiniteReading,
  hasAttachedPronoun,
  isAnyOf,
  isClitic,
  isDelimiter,
  isGerund,
  isIn,
  isInfinitive,
  isName,
  isPerfectAuxiliary,
  isPreposition,
  isUnknown,
  isVerb,
  listTokens,
  matchAfter,
  skipBackward,
  type Token,
} from '../../analysis';
import { PRONOUNS, PUNCTUATION } from '../../data/wordClasses';
import { getInlineText, replaceTokens } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

/** A pronoun is attached to the end of an infinitive or a gerund: quiero lo comprar, para me levantar. */
function checkPronounBeforeInfinitive(pronoun: Token): Finding | undefined {
  const { previous, next: verb } = pronoun;
  if (!isAnyOf(verb, isInfinitive, isGerund) || hasAttachedPronoun(verb)) return undefined;
  const firstPronoun = findRunStart(pronoun, isClitic);
  const isObjectPronoun = isClitic(pronoun) || (isIn(pronoun, PRONOUNS.accusative) && previous.word !== 'que');
  if (!isObjectPronoun || !isAnyOf(firstPronoun.previous, isVerb, isPreposition, 'que')) return undefined;
  const form = attachPronouns(verb.word, listTokens(firstPronoun, pronoun).map(getInlineText));
  return createFinding('pronounBeforeInfinitive', replaceTokens(firstPronoun, verb, form), { verb });
}

function lacksFollowingVerb(pronoun: Token): boolean {
  const { next } = pronoun;
  if (isIn(next, PUNCTUATION.terminal)) return true;
  const mayBeVerb = (canBeFinite(next) && !isName(next)) || isAnyOf(next, isVerb, isUnknown);
  return isClitic(pronoun) && !mayBeVerb && !isAnyOf(next, PRONOUNS.accusative, isClitic, isDelimiter);
}

/** A pronoun precedes a conjugated verb, with no hyphen as in Portuguese: llamo me Ana, he lo visto. */
function checkPronounAfterConjugatedVerb(pronoun: Token): Finding | undefined {
  if (!isAnyOf(pronoun, isClitic, PRONOUNS.accusative)) return undefined;
  const verb = skipBackward(pronoun, ({ word, end }) => word === '-' && end === pronoun.start);
  const splitsPerfect = isPerfectAuxiliary(verb) && canBeParticiple(pronoun.next);
  if (!getFiniteReading(verb) || isClitic(verb.previous) || !(splitsPerfect || lacksFollowingVerb(pronoun)))
    return undefined;
  return createFinding('pronounAfterVerb', replaceTokens(verb, pronoun, `${pronoun.word} ${verb.word}`), { verb });
}

/** "Se" comes first among pronouns, and a direct object last: lo me dio, me se cayó. */
function checkPronounOrder(firstPronoun: Token): Finding | undefined {
  const [secondPronoun] = matchAfter(firstPronoun, isClitic, isVerb);
  if (!secondPronoun) return undefined;
  const isReversed = isIn(firstPronoun, PRONOUNS.accusative)
    ? isAnyOf(secondPronoun, PRONOUNS.participantClitic, 'se')
    : isIn(firstPronoun, PRONOUNS.dative) && secondPronoun.word === 'se';
  const edit = replaceTokens(firstPronoun, secondPronoun, `${secondPronoun.word} ${firstPronoun.word}`);
  return isReversed ? createFinding('pronounOrder', edit, { firstPronoun, secondPronoun }) : undefined;
}

export const pronounPositionRules: Rule[] = [
  { check: checkPronounOrder, tags: ['clitic', 'determiner', 'pronoun'] },
  { check: checkPronounBeforeInfinitive, tags: ['clitic', 'determiner', 'pronoun'] },
  { check: checkPronounAfterConjugatedVerb, tags: ['clitic', 'determiner', 'pronoun'] },
];
