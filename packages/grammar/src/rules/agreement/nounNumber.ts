import {
  ANY_TOKEN,
  anyOf,
  canBeAdjective,
  continuesList,
  findHeadNoun,
  findListStart,
  findNextToken,
  findPhraseStart,
  getFeatures,
  getFiniteReading,
  getLemma,
  getNominal,
  getPerson,
  getPhraseFeatures,
  hasPreviousToken,
  isAdjective,
  isAdverb,
  isAnyOf,
  isBoundary,
  isClitic,
  isDeterminer,
  isDigits,
  isFiniteVerb,
  isIn,
  isListed,
  isName,
  isNoun,
  isNumeral,
  isPersonNoun,
  isPlural,
  isPrecededBy,
  isPronoun,
  isSentenceEnd,
  isSingular,
  listTokens,
  matchAfter,
  matchBefore,
  noneOf,
  reconjugateVerb,
  skipForward,
  type Token,
} from '../../analysis';
import { readMap } from '../../data/tables';
import { ADJECTIVES, CONJUNCTIONS, DETERMINERS, NOUNS, VERBS } from '../../data/wordClasses';
import { differsInGender, inflectNominal, type Features } from '../../lexicon/inflection';
import { isPluralPerson } from '../../lexicon/pronouns';
import { getPhraseText, replaceToken, replaceTokens, type Edit } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';
import { requireAgreement } from './findings';

const COMPOUND_COMPLEMENTS = readMap('tables/compound-nouns.tsv', 'head', 'complement');
/** Up to two digits, since a longer number may be a year, and not ending in 1. */
const PLURAL_COUNT_DIGITS = /^([2-9]|\d[02-9])$/;
const NOUN_SUFFIX = /(ción|dad|miento)$/;

function isPluralNumeral(token: Token): boolean {
  if (!isNumeral(token)) return false;
  // After these words a number may be a label, a date or a percentage: la línea dos, el tres, cien por cien.
  const followsArticle =
    isAnyOf(token.previous, DETERMINERS.definite, DETERMINERS.contracted) && token.previous.word !== 'los';
  if (followsArticle || isAnyOf(token.previous, isNoun, isName, isNumeral, 'y')) return false;
  if (isPrecededBy(token, isNumeral, 'por')) return false;
  return isDigits(token) ? PLURAL_COUNT_DIGITS.test(token.word) : !isIn(token, DETERMINERS.nonPluralNumeral);
}

/** Whether determiner opens the group that a pronoun selects from: uno de los, muchas de mis. */
function opensGroup(determiner: Token): boolean {
  return isPrecededBy(determiner, (token) => isPronoun(token) && isIn(token, DETERMINERS.partitive), 'de');
}

/** Returns the modifier that shows a singular head to be meant as a plural: dos gato, mis amigo son. */
function findPluralEvidence(head: Token): Token | undefined {
  const modifiers = listTokens(findPhraseStart(head), head).slice(0, -1);
  const [firstModifier] = modifiers;
  if (firstModifier && opensGroup(firstModifier) && isPlural(firstModifier)) return firstModifier;
  if (!firstModifier || !modifiers.every(anyOf(isPluralNumeral, isPlural))) return undefined;
  if (isIn(head, NOUNS.mass) && !isAnyOf(firstModifier, isNumeral, DETERMINERS.pluralOnly)) return undefined;

  const precedesPlural = isPluralPerson(getPerson(head.next)) || (isAdjective(head.next) && isPlural(head.next));
  const isQuantified = isAnyOf(firstModifier, isNumeral, DETERMINERS.quantifier);
  return isQuantified || precedesPlural || modifiers.length > 1 ? firstModifier : undefined;
}

/** Returns the noun that counts the people in head: un montón de turista. */
function findQuantityNoun(head: Token): Token | undefined {
  const isCountable = isPersonNoun(head) && !canBeAdjective(head) && !isName(head.next);
  return isCountable ? matchBefore(head, NOUNS.quantity, 'de')[0] : undefined;
}

/** Returns the determiner before a plural head, when a second word confirms its singular: una casas bonita. */
function findSingularEvidence(head: Token): Token | undefined {
  const { previous: determiner, next } = head;
  if (isIn(determiner, DETERMINERS.singularOnly)) return determiner;
  if (!isDeterminer(determiner) || !isSingular(determiner) || head.word === 'vacaciones') return undefined;
  // A masculine singular before a feminine noun is the learner's default form, and shows no number.
  if (differsInGender(getFeatures(determiner), getFeatures(head))) return undefined;
  const isSingularPredicate = isPrecededBy(head, VERBS.serSingular, DETERMINERS.indefiniteSingular);
  return isSingularPredicate || (isAdjective(next) && isSingular(next)) ? determiner : undefined;
}

/** A noun takes the number that the words around it establish: dos gato, cada días. */
function checkNounNumber(token: Token): Finding | undefined {
  const { noun } = token.entry;
  const isCertainNoun = isNoun(token) && (isListed(token) || NOUN_SUFFIX.test(token.word));
  if (!isCertainNoun || !noun?.number || isIn(token, NOUNS.month)) return undefined;
  const evidence = isPlural(token)
    ? findSingularEvidence(token)
    : (findPluralEvidence(token) ?? findQuantityNoun(token));
  return evidence && requireAgreement(token, noun, { head: evidence, number: isPlural(token) ? 'singular' : 'plural' });
}

/** The complement of a compound noun stays singular: los fines de semanas. */
function checkCompoundComplement(noun: Token): Finding | undefined {
  const [head] = matchBefore(noun, ANY_TOKEN, 'de');
  const singular = head && COMPOUND_COMPLEMENTS.get(getLemma(head));
  if (!head || singular !== getLemma(noun) || singular === noun.word || isAdjective(noun.next)) return undefined;
  return createFinding('compoundComplement', replaceToken(noun, singular), { head });
}

/** Returns the plural of each of tokens, in the gender of noun. */
function pluralizeTokens(tokens: Token[], noun: Token): string[] {
  const features: Features = { gender: getPhraseFeatures(noun).gender, number: 'plural' };
  return tokens.flatMap((token) => getNominal(token) ?? []).map((nominal) => inflectNominal(nominal, features));
}

/** Returns the edit that puts noun and the determiner before it in the plural. */
function pluralizePhrase(noun: Token): Edit {
  return replaceTokens(noun.previous, noun, pluralizeTokens([noun.previous, noun], noun).join(' '));
}

/** A thing that is counted is plural after a word for a large amount: tengo mucho libro. */
function checkCountNoun(noun: Token): Finding | undefined {
  const quantifier = noun.previous;
  const isCounted = isIn(noun, NOUNS.count) || noun.word === 'persona';
  if (!isCounted || !isSingular(noun) || !isDeterminer(quantifier) || !isIn(quantifier, DETERMINERS.largeAmount))
    return undefined;
  // The singular may rate one thing (es mucho coche para ti) or stand for a crowd (hay mucho coche).
  if (isPrecededBy(quantifier, anyOf(isBoundary, 'ser', 'haber', VERBS.experiencer))) return undefined;
  return createFinding('countNoun', pluralizePhrase(noun), { noun });
}

/** The group of people that a pronoun selects from is plural: uno de mi amigo. */
function checkSingularGroup(noun: Token): Finding | undefined {
  const [pronoun, , possessive] = matchBefore(noun, noneOf('otro', 'otra'), 'de', DETERMINERS.shortPossessive);
  if (!pronoun || !possessive || !opensGroup(possessive) || !isPersonNoun(noun) || !isSingular(noun)) return undefined;
  // After an antecedent, the phrase may give an owner: dos fotos, una de mi madre.
  return hasPreviousToken(pronoun, isNoun) || !isFiniteVerb(skipForward(noun, isClitic, isAdverb))
    ? undefined
    : createFinding('agreement.plural', pluralizePhrase(noun), { controller: `${pronoun.word} de` });
}

/** Whether firstToken opens a member of category, and not a description of one: es grande y bonito. */
function opensMember(firstToken: Token, category: Token): boolean {
  return (
    isIn(firstToken, DETERMINERS.definite) || (getLemma(category) === 'color' && isIn(firstToken, ADJECTIVES.color))
  );
}

/** A favourite that is a list of things is plural: mi deporte favorito es el tenis y el golf. */
function checkListOfFavorites(noun: Token): Finding | undefined {
  const [favorite, copula] = isIn(noun, NOUNS.discreteCategory) ? matchAfter(noun, ADJECTIVES.favorite, 'ser') : [];
  const reading = copula && getFiniteReading(copula);
  if (!favorite || !reading || !isSingular(noun) || !isIn(noun.previous, DETERMINERS.possessive)) return undefined;
  const lastItem = findNextToken(copula, CONJUNCTIONS.additive).next;
  const endsList = isAnyOf(skipForward(lastItem, isNoun, isAdjective), isSentenceEnd, CONJUNCTIONS.contrastOrCause);
  const isList = endsList && continuesList(lastItem) && findListStart(lastItem) === copula.next;
  if (!isList || !opensMember(copula.next, noun) || !opensMember(lastItem, noun)) return undefined;
  const words = [...pluralizeTokens([noun.previous, noun, favorite], noun), reconjugateVerb(reading, { person: '3p' })];
  return createFinding('agreement.plural', replaceTokens(noun.previous, copula, words.join(' ')), {
    controller: getPhraseText(copula.next, findHeadNoun(lastItem) ?? lastItem),
  });
}

/** Runs before noun phrase agreement, so that the modifiers of a corrected noun follow it. */
export const nounNumberRules: Rule[] = [
  { check: checkNounNumber, tags: ['noun'] },
  { check: checkCountNoun, tags: ['noun'] },
  { check: checkCompoundComplement, tags: ['noun'] },
  { check: checkSingularGroup, tags: ['noun'] },
  { check: checkListOfFavorites, tags: ['noun'] },
];
