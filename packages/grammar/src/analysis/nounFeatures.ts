import { ADJECTIVES, NOUNS, PHRASES, PREPOSITIONS } from '../data/wordClasses';
import { agreesWith, type Features, type Gender } from '../lexicon/inflection';
import { findPhraseStart } from './nounPhrases';
import { isAnyOf, isFollowedBy, isIn, isPrecededBy, matchPhrase, noneOf } from './patterns';
import { canBeAdjective, canBePersonNoun, isListed } from './readings';
import { isName, isNoun } from './tags';
import { getFeatures, getLemma, isPersonNoun, isSingular, type Token } from './token';

/** "Parte" is masculine only as a report, and "arte" is masculine in the singular and feminine in the plural. */
function getUsualGender(noun: Token): Gender | undefined {
  const { word, next } = noun;
  if (getLemma(noun) === 'parte') {
    const isReport = isIn(next, ADJECTIVES.reportKind) || isFollowedBy(noun, PREPOSITIONS.formsOfDe, NOUNS.reportTopic);
    return isReport ? undefined : 'feminine';
  }
  if (word === 'artes') return next.word === 'de' ? undefined : 'feminine';
  return word === 'arte' && next.word !== 'poética' ? 'masculine' : undefined;
}

/** "El mañana" is the future, but "por el mañana" is an error for the morning. */
function meansFuture(noun: Token): boolean {
  return noun.word === 'mañana' && (isPrecededBy(noun, 'del') || isPrecededBy(noun, noneOf('por'), 'el'));
}

/** "El azúcar" takes adjectives of either gender, and the modifier of a rare thing may itself be the error. */
function hasUncertainGender(noun: Token): boolean {
  return noun.word === 'azúcar' || (!isListed(noun) && canBeAdjective(noun) && !canBePersonNoun(noun));
}

/** The features of a noun phrase. Where the noun has either gender or number, the modifier next to it decides. */
export function getPhraseFeatures(head: Token): Features {
  if (meansFuture(head)) return { number: 'singular' };
  const noun: Features = matchPhrase(head, PHRASES.eitherGender)
    ? { number: getFeatures(head).number }
    : getFeatures(head);
  const modifier = findPhraseStart(head) === head ? {} : getFeatures(head.previous);
  const modifierGender = hasUncertainGender(head) ? undefined : modifier.gender;
  return { gender: noun.gender ?? getUsualGender(head) ?? modifierGender, number: noun.number ?? modifier.number };
}

/** Returns undefined when token is not a noun of known gender. */
export function getDefiniteArticle(token: Token): string | undefined {
  const { gender = getUsualGender(token), number } = getFeatures(token);
  if (!isNoun(token) || !gender) return undefined;
  if (number === 'plural') return gender === 'feminine' ? 'las' : 'los';
  return gender === 'feminine' && !isIn(token, NOUNS.stressedA) ? 'la' : 'el';
}

/** Returns undefined when token is not a singular noun of known gender. */
export function getIndefiniteArticle(token: Token): string | undefined {
  const article = isSingular(token) ? getDefiniteArticle(token) : undefined;
  return article && (article === 'la' ? 'una' : 'un');
}

export function areInAgreement(leftToken: Token, rightToken: Token): boolean {
  return agreesWith(getFeatures(leftToken), getFeatures(rightToken));
}

/** Whether token names a person, and its grammatical gender is that person's own. */
export function hasNaturalGender(token: Token): boolean {
  return isPersonNoun(token) && !isIn(token, NOUNS.epicene);
}

/** Whether a pronoun with pronounFeatures may refer to token. */
export function canBeReferent(token: Token, pronounFeatures: Features): boolean {
  return isName(token) || (isNoun(token) && agreesWith(pronounFeatures, getFeatures(token)));
}

export function isCourseName(token: Token): boolean {
  return isAnyOf(token, ADJECTIVES.language, NOUNS.schoolSubject);
}
