import {
  anyOf,
  canBePerfectParticiple,
  findHeadNoun,
  findNextToken,
  findPhraseEndingAt,
  findPreverbalToken,
  getFiniteReading,
  getTense,
  hasHumanSubject,
  hasNextToken,
  hasPreviousToken,
  isAnyOf,
  isBoundary,
  isClitic,
  isDelimiter,
  isFirstToken,
  isIn,
  isInflectionOf,
  isNoun,
  isPersonNoun,
  isPlural,
  isSentenceEnd,
  isSerOrEstar,
  isUnambiguousSer,
  matchAfter,
  matchBefore,
  matchPhrase,
  reconjugateVerb,
  type Token,
} from '../../analysis';
import { ADVERBS, DETERMINERS, NOUNS, PHRASES, PREPOSITIONS, PRONOUNS, VERBS } from '../../data/wordClasses';
import { replaceToken } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

/** The location of a specific thing takes estar, and not "hay": hay mi libro en la mesa. */
function checkHayWithDefinite(verb: Token): Finding | undefined {
  if (verb.word !== 'hay' || isIn(verb.previous, PRONOUNS.formsOfQue)) return undefined;
  const [determiner, noun] = matchAfter(verb, anyOf(DETERMINERS.definite, DETERMINERS.possessive), isNoun);
  if (!determiner || !noun || isIn(noun, NOUNS.time)) return undefined;
  const isLocated =
    verb.previous.word === 'dónde' || isAnyOf(noun.next, PREPOSITIONS.locative, ADVERBS.place, isSentenceEnd);
  const edit = replaceToken(verb, isPlural(determiner) ? 'están' : 'está');
  return isLocated ? createFinding('hayWithDefinite', edit, { determiner, noun }) : undefined;
}

/** Returns the "en" of a complement of place that ends right before verb. */
function findPreverbalLocative(verb: Token): Token | undefined {
  const phrase = findPhraseEndingAt(findPreverbalToken(verb));
  return phrase && !isIn(phrase.head, NOUNS.adverbialAfterEn) ? matchBefore(phrase.firstToken, 'en')[0] : undefined;
}

/** After ser, "un" opens a predicate instead: en mi país es un problema. */
function findIndefiniteInanimate(verb: Token): Token | undefined {
  const isIndefinite =
    isInflectionOf(verb.next, 'mucho') || (isIn(verb.next, DETERMINERS.indefiniteSingular) && !isUnambiguousSer(verb));
  const head = isIndefinite ? findHeadNoun(verb.next) : undefined;
  if (!head || isAnyOf(head, isPersonNoun, NOUNS.time)) return undefined;
  return hasNextToken(head, anyOf('que', 'más'), 3) ? undefined : head;
}

/** The existence of an indefinite thing in a place takes "hay": en mi ciudad están muchos parques. */
function checkCopulaWithIndefinite(verb: Token): Finding | undefined {
  const head = isSerOrEstar(verb) && getTense(verb) === 'present' ? findIndefiniteInanimate(verb) : undefined;
  const locative = head && findPreverbalLocative(verb);
  if (!head || !locative || !isDelimiter(locative.previous) || hasHumanSubject(verb)) return undefined;
  return createFinding('existence', replaceToken(verb, 'hay'), { phrase: `${verb.next.word} ${head.word}` });
}

/** Tener does not state existence, as the Portuguese "tem" does: en mi ciudad tiene muchos parques. */
function checkExistentialTener(verb: Token): Finding | undefined {
  const head = verb.word === 'tiene' && !isClitic(verb.previous) ? findHeadNoun(verb.next) : undefined;
  const locative = head && isIn(head, NOUNS.unowned) ? findPreverbalLocative(verb) : undefined;
  if (!head || !locative || !isFirstToken(locative)) return undefined;
  return createFinding('existence', replaceToken(verb, 'hay'), { phrase: head });
}

/** Existential haber stays singular: habían muchas personas. */
function checkPluralHaber(verb: Token): Finding | undefined {
  const reading = isIn(verb, VERBS.pluralExistential) ? getFiniteReading(verb) : undefined;
  const noun = reading && findHeadNoun(verb.next);
  if (!reading || !noun || !isPlural(noun) || canBePerfectParticiple(noun.next)) return undefined;
  const isPluralOfHay = verb.word === 'hayan' && !hasPreviousToken(verb, 'que');
  const form = isPluralOfHay ? 'hay' : reconjugateVerb(reading, { person: '3s' });
  return createFinding('pluralHaber', replaceToken(verb, form), { noun });
}

/** A specific place before "hay" is located with estar too: el banco hay cerca. */
function checkHayAfterDefinite(verb: Token): Finding | undefined {
  const [, determiner, noun] =
    verb.word === 'hay' ? matchBefore(verb, isBoundary, DETERMINERS.identifying, NOUNS.place) : [];
  if (!determiner || !noun) return undefined;
  // A later indefinite phrase is what exists, and then the place lacks its "en".
  const complementEnd = findNextToken(verb, anyOf(isSentenceEnd, DETERMINERS.indefinite, DETERMINERS.amount, isPlural));
  const isLocated = isAnyOf(verb.next, 'en', ADVERBS.place) || matchPhrase(verb.next, PHRASES.location);
  if (!isLocated || !isSentenceEnd(complementEnd)) return undefined;
  return createFinding('hayWithDefinite', replaceToken(verb, isPlural(noun) ? 'están' : 'está'), { determiner, noun });
}

export const existentialRules: Rule[] = [
  { check: checkHayWithDefinite, tags: ['verb'] },
  { check: checkCopulaWithIndefinite, tags: ['verb'] },
  { check: checkExistentialTener, tags: ['verb'] },
  { check: checkPluralHaber, tags: ['verb'] },
  { check: checkHayAfterDefinite, tags: ['verb'] },
];
