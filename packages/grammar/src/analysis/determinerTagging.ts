import { ADJECTIVES, ADVERBS, CONJUNCTIONS, DETERMINERS, PRONOUNS } from '../data/wordClasses';
import type { Nominal } from '../lexicon/inflection';
import { isDelimiter, isFirstToken } from './boundaries';
import { ANY_TOKEN, anyOf, isAnyOf, isFollowedBy, isIn, matchAfter } from './patterns';
import {
  canBeAdjective,
  canBeCoreVerb,
  canBeDeterminer,
  canBeFinite,
  canBeInfinitive,
  canBeNominal,
  canBeNumeral,
  hasTense,
  isInflectionOf,
  isInvariable,
  isLikelyNoun,
  isListed,
  isOnlyFinite,
  isRare,
  isUnrecognized,
} from './readings';
import { agreesWithNominal, followsCopula, followsSubjectPronoun, precedesClauseVerb } from './taggingCues';
import { isAdverb, isClitic, isConjunction, isDeterminer, isName, isNoun, isPreposition, isVerb } from './tags';
import { BOUNDARY, isWord, type Tag, type Token } from './token';
import { followsClauseVerb } from './clauses';
import { findOutermostPhrase } from './nounPhrases';

/** Whether the word after token fits as the verb of a subordinate clause that opens right before token. */
function precedesSubordinateVerb(token: Token): boolean {
  if (token.previous.word !== 'que')
    return isIn(token.previous, CONJUNCTIONS.subordinators) && token.previous.word !== 'como';
  return isFollowedBy(token, ANY_TOKEN, isDelimiter) || hasTense(token.next, 'presentSubjunctive');
}

/** Whether token may repeat an object that opens its clause: esa parte la invento. */
function followsFrontedObject(token: Token, article: Nominal): boolean {
  const phrase = findOutermostPhrase(token.previous);
  if (!phrase || !isNoun(phrase.head) || followsClauseVerb(token) || precedesClauseVerb(token.next)) return false;
  return agreesWithNominal(article, phrase.head);
}

/** Distinguishes the pronoun in "la ayuda mucho" from the article in "la ayuda llegó". */
function isObjectClitic(token: Token, article: Nominal): boolean {
  const { previous, next: homograph } = token;
  if (!canBeFinite(homograph) || isName(homograph) || isPreposition(previous)) return false;
  if (isClitic(previous)) return true;
  if (canBeDeterminer(homograph)) return false;
  if (!canBeNominal(homograph)) return true;

  const [, laterVerb] = matchAfter(token, canBeNominal, isOnlyFinite);
  const isConcession = isFirstToken(token) && hasTense(laterVerb ?? BOUNDARY, 'presentSubjunctive');
  if (isDeterminer(previous) || (laterVerb && !isConcession)) return false;
  if (isFirstToken(token) && isListed(homograph) && precedesClauseVerb(homograph)) return false;

  const disagrees = !agreesWithNominal(article, homograph);
  if (!isListed(homograph) && !isRare(homograph) && disagrees) return true;
  if (isVerb(previous)) return false;
  if (disagrees && followsFrontedObject(token, article)) return true;
  if (previous.word === 'no' || followsSubjectPronoun(token)) return true;
  if (canBeCoreVerb(homograph)) return disagrees || isIn(previous, ADVERBS.preverbal);
  return disagrees && precedesSubordinateVerb(token);
}

function isPlainNoun(token: Token): boolean {
  return isLikelyNoun(token) && !canBeAdjective(token) && !isIn(token, ADVERBS.homograph);
}

/** Whether "un" opens an adverb of degree, which learners may inflect: un poco triste, un poca triste. */
function opensDegreeAdverb(token: Token): boolean {
  if (isIn(token.next, ADVERBS.smallDegree)) return !isFollowedBy(token, ANY_TOKEN, 'de');
  return isInflectionOf(token.next, 'poco') && !isFollowedBy(token, ANY_TOKEN, isLikelyNoun);
}

/** Whether a form of "mucho" quantifies a noun across another modifier: muchas más cosas. */
function quantifiesModifiedNoun(token: Token): boolean {
  return (
    isInflectionOf(token, 'mucho') &&
    isFollowedBy(token, anyOf('más', ADJECTIVES.afterQuantifier), isPlainNoun) &&
    !followsCopula(token)
  );
}

/** Whether a quantifier modifies a verb or an adjective, and no noun: trabajo mucho, poco amable. */
function isAdverbialQuantifier(token: Token): boolean {
  const { word, next } = token;
  if (!isIn(token, DETERMINERS.adverbial)) return false;
  if (!isLikelyNoun(next) || canBeInfinitive(next) || isIn(next, ADVERBS.homograph)) return true;
  return canBeAdjective(next) && (word !== 'mucho' || isIn(next, ADJECTIVES.sizeComparative));
}

/** Whether token is a pronoun that the next word modifies: todos juntos, uno nuevo. */
function isPronounBeforeModifier(token: Token): boolean {
  const { word, next } = token;
  if (next.word === 'solo') return !isFollowedBy(token, 'solo', isLikelyNoun);
  return word === 'cuanto' || isInflectionOf(next, 'junto') || (word === 'uno' && canBeAdjective(next));
}

/** Whether the next word is a noun or a verb, and as a noun would not agree: todo ayuda, este cuenta chistes. */
function precedesVerbHomograph(token: Token, determiner: Nominal): boolean {
  const { previous, next } = token;
  if (!canBeFinite(next) || agreesWithNominal(determiner, next)) return false;
  // A conjugated verb after it shows that it is the noun: este lucha es larga.
  if (isFollowedBy(token, isListed, isOnlyFinite) && !isConjunction(previous)) return false;
  if (!isListed(next) || isIn(token, DETERMINERS.pronominal)) return true;
  return canBeCoreVerb(next) && !isAnyOf(previous, isPreposition, isVerb);
}

function precedesNoun(token: Token, determiner: Nominal): boolean {
  const { next } = token;
  if (isFollowedBy(token, 'muy', canBeAdjective, (noun) => isPlainNoun(noun) && !canBeCoreVerb(noun))) return true;
  if (isAnyOf(next, canBeDeterminer, canBeNumeral, isName) || (isWord(next) && isUnrecognized(next))) return true;
  if (!canBeNominal(next) || isOnlyFinite(next) || (isInvariable(next) && !canBeAdjective(next))) return false;
  return !precedesVerbHomograph(token, determiner);
}

/** Tags a word that can be a determiner, and may also be a clitic, a pronoun or an adverb. */
export function tagDeterminer(token: Token, determiner: Nominal): Tag {
  const { word, previous } = token;
  if (isIn(token, PRONOUNS.accusative)) return isObjectClitic(token, determiner) ? 'clitic' : 'determiner';
  if (word === 'un' && opensDegreeAdverb(token)) return 'adverb';
  if (isIn(token, DETERMINERS.bound) || quantifiesModifiedNoun(token)) return 'determiner';
  if (previous.word === 'un' && isIn(token, DETERMINERS.adverbial)) return isAdverb(previous) ? 'adverb' : 'pronoun';
  if (isAdverbialQuantifier(token)) return 'adverb';
  return !isPronounBeforeModifier(token) && precedesNoun(token, determiner) ? 'determiner' : 'pronoun';
}
