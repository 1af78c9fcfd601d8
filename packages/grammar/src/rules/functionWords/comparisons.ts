import {
  anyOf,
  canBeCoreVerb,
  hasNextToken,
  hasPreviousToken,
  isAdjective,
  isAnyOf,
  isDelimiter,
  isDeterminer,
  isFiniteVerb,
  isFollowedBy,
  isFormOf,
  isIn,
  isName,
  isNumeral,
  isPersonNoun,
  isPrecededBy,
  isPreposition,
  isPronoun,
  isUnknown,
  matchBefore,
  type Token,
} from '../../analysis';
import { ADJECTIVES, ADVERBS, MARKERS, PRONOUNS, VERBS } from '../../data/wordClasses';
import { deleteLeadingToken, replaceToken } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

/** An irregular comparative takes no "más": más mejor. */
function checkDoubleComparative(adverb: Token): Finding | undefined {
  const comparative = adverb.next;
  if (adverb.word !== 'más' || !isIn(comparative, ADJECTIVES.qualityComparative)) return undefined;
  if (hasPreviousToken(adverb, MARKERS.proportional, 2)) return undefined;
  return createFinding('doubleComparative', deleteLeadingToken(adverb), { comparative });
}

/** After ser, a person that "de" introduces is no complement of a trait, but the second term: es más alta de mi madre. */
function comparesTwoPeople(degree: Token, link: Token): boolean {
  const isTrait = isFormOf(degree.previous, 'ser') && isAnyOf(degree.next, ADJECTIVES.trait, ADJECTIVES.appearance);
  return isTrait && link.word === 'de' && isFollowedBy(link, 'mi', isPersonNoun);
}

function findRequiredLink(degree: Token, link: Token): string | undefined {
  if (degree.word === 'tan')
    return link.word === 'que' && isAnyOf(link.next, isPronoun, isDeterminer, isName) ? 'como' : undefined;
  const precedesSecondTerm =
    isAnyOf(link, 'de', 'como') && isFollowedBy(link, PRONOUNS.singularParticipant, isDelimiter);
  return isIn(degree, ADVERBS.comparative) && (precedesSecondTerm || comparesTwoPeople(degree, link))
    ? 'que'
    : undefined;
}

/** Equality takes "como", and inequality takes "que": tan alto que yo, más alto como yo. */
function checkComparisonLink(token: Token): Finding | undefined {
  const [degree] = matchBefore(token, ADVERBS.degree, isAdjective);
  const link = degree && findRequiredLink(degree, token);
  // With a verb after it, "que" opens a consequence: tan alto que toca el techo.
  if (!degree || !link || hasNextToken(token, anyOf(isFiniteVerb, canBeCoreVerb, isUnknown))) return undefined;
  return createFinding('comparisonLink', replaceToken(token, link), { degree, adjective: token.previous, link });
}

/** A comparison with a number takes "de": hay más que veinte personas. */
function checkComparisonWithNumber(link: Token): Finding | undefined {
  const { word, previous: degree, next: numeral } = link;
  if (word !== 'que' || !isNumeral(numeral)) return undefined;
  if (!isPrecededBy(link, anyOf(isPreposition, VERBS.amountTaking), ADVERBS.comparative)) return undefined;
  // The number may count those compared (más que dos de mis amigos), and "no más que dos" means "only two".
  if (isFollowedBy(numeral, 'de', isDeterminer) || hasPreviousToken(link, MARKERS.negativeContext)) return undefined;
  return createFinding('comparisonWithNumber', replaceToken(link, 'de'), { degree, numeral });
}

export const comparisonRules: Rule[] = [
  { check: checkDoubleComparative, tags: ['adverb'] },
  { check: checkComparisonLink, tags: ['conjunction', 'preposition'] },
  { check: checkComparisonWithNumber, tags: ['conjunction'] },
];
