import {
  ADJECTIVES,
  ADVERBS,
  DETERMINERS,
  NOUNS,
  PHRASES,
  PREPOSITIONS,
  PRONOUNS,
  PUNCTUATION,
} from '../data/wordClasses';
import { agreesWith, type Nominal } from '../lexicon/inflection';
import { isDelimiter, isListSeparator } from './boundaries';
import { tagDeterminer } from './determinerTagging';
import {
  ANY_TOKEN,
  anyOf,
  hasPreviousToken,
  isAnyOf,
  isFollowedBy,
  isIn,
  isPrecededBy,
  matchPhrase,
  noneOf,
} from './patterns';
import {
  canBeAdjective,
  canBeAdjectiveOf,
  canBeCoreVerb,
  canBeDeterminer,
  canBeFinite,
  canBeGerund,
  canBeInfinitive,
  canBeNominal,
  canBeNoun,
  canBeNumeral,
  canBeParticiple,
  canBePersonNoun,
  canBeVerb,
  hasKnownFeatures,
  isLikelyNoun,
  isListed,
} from './readings';
import { agreesWithNominal, followsCopula, precedesClauseVerb } from './taggingCues';
import {
  isAdjective,
  isAdverb,
  isBoundary,
  isClitic,
  isDeterminer,
  isNoun,
  isNumeral,
  isPreposition,
  isUnknown,
  isVerb,
} from './tags';
import { getFeatures, getNominal, type Tag, type Token } from './token';
import { isPerfectParticiple } from './verbs';
import { isVerbInContext } from './verbTagging';

/** "Lo" is a clitic before a verb, and otherwise the neuter article, which is tagged as a pronoun. */
function tagLo({ previous, next }: Token): Tag {
  if (isBoundary(previous) && isLikelyNoun(next) && precedesClauseVerb(next)) return 'pronoun';
  return canBeFinite(next) && (!canBeAdjective(next) || isClitic(previous)) ? 'clitic' : 'pronoun';
}

function tagInvariableWord(token: Token, partOfSpeech: Tag): Tag {
  const { word, previous, next } = token;
  if (word === 'lo') return tagLo(token);
  if (isClitic(previous) && canBeFinite(token)) return 'verb';
  if (word === 'como' && isAnyOf(previous, 'yo', ADVERBS.preverbal)) return 'verb';
  if (word === 'fuera') {
    return isAnyOf(next, PREPOSITIONS.formsOfDe, isDelimiter) || isAnyOf(previous, isVerb, isPreposition)
      ? 'adverb'
      : 'verb';
  }
  const modifiesParticiple = canBeParticiple(next) && (!isLikelyNoun(next) || next.word.endsWith('s'));
  if (modifiesParticiple) return partOfSpeech;
  if (canBeAdjective(token) && isLikelyNoun(next) && !canBeAdjective(next)) return 'adjective';
  return canBeNoun(token) && isDeterminer(previous) ? 'noun' : partOfSpeech;
}

/** Whether token continues a noun phrase whose head has not come yet. */
function isInsideOpenPhrase(token: Token): boolean {
  const opensPhrase = anyOf(isDeterminer, isNumeral);
  return isPrecededBy(token, opensPhrase) || isPrecededBy(token, opensPhrase, isAdjective);
}

/** Whether token names the indirect object, so that the direct object may follow it: le contó a la joven historias. */
function isRecipient(token: Token, adjective: Nominal): boolean {
  const followsA = isPrecededBy(token, 'al') || isPrecededBy(token, 'a', ANY_TOKEN);
  if (!canBePersonNoun(token) || !followsA) return false;
  return agreesWith(adjective, getFeatures(token.previous)) && hasPreviousToken(token, PRONOUNS.thirdPersonDative, 5);
}

/** A noun after a colour may name its shade: un gris perla. */
function opensShade(token: Token): boolean {
  return isIn(token, ADJECTIVES.color) && isIn(token.next, NOUNS.shade);
}

/** Distinguishes the adjective in "la vieja casa" from the nouns in "la vieja canta" and "el azul combina". */
function modifiesNextWord(token: Token, adjective: Nominal): boolean {
  const { previous, next } = token;
  if (canBeNumeral(next)) return !canBeNoun(token);
  if (!isLikelyNoun(next) || (canBeAdjective(next) && isLikelyNoun(token))) return false;

  const disagrees = !agreesWithNominal(adjective, next);
  const isNounWithEl = isIn(token, NOUNS.stressedA) && isAnyOf(previous, 'el', DETERMINERS.contracted);
  if (isNounWithEl || isIn(token, NOUNS.direction) || opensShade(token) || (disagrees && isRecipient(token, adjective)))
    return false;

  const hasObject = isFollowedBy(token, canBeFinite, canBeDeterminer);
  const precedesVerb = canBeCoreVerb(next) ? isLikelyNoun(token) || disagrees || hasObject : disagrees && hasObject;
  if (precedesVerb || (isIn(next, ADVERBS.homograph) && disagrees && isLikelyNoun(token))) return false;
  return isListed(token) || canBeParticiple(token) || agreesWithNominal(getNominal(previous) ?? adjective, next);
}

/** Whether token is a noun that the next word describes, unlike a colour before its shade: y calzado cerrado. */
function hasOwnAdjective(token: Token): boolean {
  const { entry, next } = token;
  const isDescribed = entry.noun && next.entry.adjective && agreesWith(entry.noun, next.entry.adjective);
  return hasKnownFeatures(token) && isDescribed === true && !canBeAdjectiveOf(token, ADJECTIVES.color);
}

function tagNominal(token: Token): Tag {
  const { entry, previous } = token;
  if (!entry.adjective) return 'noun';
  const canBePeople = canBePersonNoun(token) && entry.noun?.number === 'plural';
  if (canBePeople && isPrecededBy(token, isDelimiter, ADVERBS.comparative)) return 'noun';
  if (isInsideOpenPhrase(token)) return modifiesNextWord(token, entry.adjective) ? 'adjective' : 'noun';
  if (!entry.noun || isAnyOf(previous, ADVERBS.degree, isNoun, 'lo') || followsCopula(token)) return 'adjective';
  if (isAdjective(previous)) return isPrecededBy(token, isNoun, isAdjective) ? 'adjective' : 'noun';
  if (hasOwnAdjective(token)) return 'noun';
  const isCoordinated = isPrecededBy(token, anyOf(isAdjective, ','), isListSeparator);
  return isCoordinated || (!isListed(token) && canBeParticiple(token)) ? 'adjective' : 'noun';
}

/** Whether an adjective or a noun serves as an adverb of degree: medio dormida, un poquito triste. */
function isUsedAsDegreeAdverb({ word, previous, next }: Token): boolean {
  if (word === 'medio') return canBeAdjective(next) && !isDeterminer(previous);
  if (word === 'muchísimo') return !isLikelyNoun(next);
  return word === 'super' || (word === 'poquito' && isAdverb(previous));
}

function isUsedAsPreposition(token: Token): boolean {
  const { previous, next } = token;
  if (!isIn(token, PREPOSITIONS.adjectiveHomograph) || isClitic(previous)) return false;
  if (canBeDeterminer(next) || next.entry.partOfSpeech === 'pronoun') return true;
  // Before a bare noun it may be the adjective: de bajo coste, un bajo nivel.
  return isAnyOf(next, isLikelyNoun, canBeNumeral) && !isAnyOf(previous, isDeterminer, isPreposition, ADVERBS.degree);
}

function tagAdverbHomograph(token: Token): Tag {
  // Before an ellipsis, a colon or a quotation, the word that the adverb modifies is still to come.
  const endsClause = isFollowedBy(token, anyOf(PUNCTUATION.clauseFinal, isBoundary), noneOf('.'));
  return canBeAdjective(token) && followsCopula(token) && endsClause ? 'adjective' : 'adverb';
}

/** Before "que", the adjective may instead be a noun or a predicate: el seguro que pago, es cierto que llueve. */
function opensAdverbial(token: Token): boolean {
  if (!matchPhrase(token, PHRASES.adverbialOpenedByAdjective)) return false;
  return token.next.word !== 'que' || !isAnyOf(token.previous, isDeterminer, isVerb, isAdverb);
}

/** Chooses the part of speech of token from the tags on its left and the readings on its right. */
export function chooseTag(token: Token): Tag {
  if (opensAdverbial(token)) return 'adverb';
  if (isIn(token, NOUNS.quantity) && token.next.word === 'de') return 'noun';
  const { entry, previous } = token;
  if (entry.determiner) return tagDeterminer(token, entry.determiner);
  if (entry.partOfSpeech) return tagInvariableWord(token, entry.partOfSpeech);
  if (isPerfectParticiple(token)) return 'verb';
  if (isUsedAsDegreeAdverb(token)) return 'adverb';
  if (isUsedAsPreposition(token)) return 'preposition';
  if (isIn(token, ADVERBS.homograph) && !isInsideOpenPhrase(token)) return tagAdverbHomograph(token);
  if (!canBeNominal(token)) return canBeVerb(token) || entry.isUnanalyzedVerb ? 'verb' : 'unknown';
  if (canBeInfinitive(token) || canBeGerund(token))
    return isInsideOpenPhrase(token) && previous.word !== 'al' ? 'noun' : 'verb';
  return canBeFinite(token) && isVerbInContext(token) ? 'verb' : tagNominal(token);
}

/** Tags, from left to right, the words that are not yet known to be names or foreign. */
export function tagTokens(tokens: Token[]): void {
  for (const token of tokens) {
    if (isUnknown(token)) token.tag = chooseTag(token);
  }
}
