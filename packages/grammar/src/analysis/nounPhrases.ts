import {
  ADJECTIVES,
  ADVERBS,
  CONJUNCTIONS,
  DETERMINERS,
  MARKERS,
  NOUNS,
  PHRASES,
  PRONOUNS,
  VERBS,
} from '../data/wordClasses';
import { isPluralPerson } from '../lexicon/pronouns';
import { isClauseBoundary, isCoordinator } from './boundaries';
import { findNextClauseVerb } from './clauses';
import {
  ANY_TOKEN,
  anyOf,
  findNextToken,
  findRunStart,
  hasNextToken,
  hasPreviousToken,
  isAnyOf,
  isFollowedBy,
  isIn,
  matchPhrase,
  noneOf,
  skipBackward,
  type TokenPattern,
} from './patterns';
import { canBeDeterminer, canBeParticiple, isInflectionOf, isSubjectPronoun } from './readings';
import {
  isAdjective,
  isAdverb,
  isDeterminer,
  isForeign,
  isName,
  isNoun,
  isNumeral,
  isPreposition,
  isPronoun,
  isUnknown,
  isVerb,
} from './tags';
import { getLemma, isDigits, isFeminine, isPersonNoun, type Token } from './token';
import { getPerson } from './verbs';

export interface NounPhrase {
  firstToken: Token;
  /** A noun, a pronoun or a name. */
  head: Token;
}

const MAX_MODIFIER_COUNT = 5;

/** Whether head opens a list that ends in "y yo", which makes it part of a subject: vamos mi hermana y yo. */
export function isJoinedToSpeaker(head: Token): boolean {
  const speaker = findNextToken(head, anyOf('yo', isVerb, isPreposition));
  return speaker.word === 'yo' && speaker.previous.word === 'y' && !findNextClauseVerb(speaker);
}

/** Whether the sentence is about noun as a word, so that it takes no article and has no gender: mesa es femenino. */
export function isMentionedWord(noun: Token): boolean {
  return isNoun(noun) && !isDeterminer(noun.previous) && hasNextToken(noun, MARKERS.metalinguistic, 3);
}

/** Whether the sentence is about verb as a word: el infinitivo de fui, una frase con tenía. */
export function isMentionedForm(verb: Token): boolean {
  return hasPreviousToken(verb, (token) => isIn(token, NOUNS.grammarTerm) && isAnyOf(token.next, 'de', 'con'), 4);
}

/** Whether "todos" may be the subject of the verb before it, and the noun after it the object: tienen todos coches. */
export function mayQuantifySubject(token: Token): boolean {
  const { previous: verb, next: noun } = token;
  if (!isIn(token, DETERMINERS.allPlural) || !isNoun(noun) || isIn(noun, NOUNS.time)) return false;
  return isPluralPerson(getPerson(verb)) && !isIn(verb, VERBS.experiencer);
}

/** Whether token grades a modifier between a determiner and its noun: una muy buena idea. */
function isInnerDegreeAdverb(token: Token): boolean {
  return isIn(token, ADVERBS.innerDegree) && isDeterminer(token.previous);
}

function determinesNextToken(determiner: Token): boolean {
  const { word, next } = determiner;
  if (!isDeterminer(next)) return word !== 'todo' || !isNumeral(next);
  if (!isIn(next, DETERMINERS.central)) return !isIn(next, DETERMINERS.phraseInitial);
  return getLemma(determiner) === 'todo' && !isIn(next, DETERMINERS.contracted);
}

function isPrenominalAdjective(adjective: Token): boolean {
  const { previous, next } = adjective;
  if (isAnyOf(previous, isDeterminer, isNumeral, isInnerDegreeAdverb)) return true;
  if (isAnyOf(previous, isNoun, 'lo') || matchPhrase(previous, PHRASES.adverbialWithAdjective)) return false;
  // A masculine ordinal may be an adverb or a course of a meal: de segundo carne.
  const isFeminineOrdinal = isIn(adjective, ADJECTIVES.ordinal) && isFeminine(adjective);
  const opensObject =
    isAnyOf(previous, 'con', 'tener', 'hay') &&
    !canBeParticiple(adjective) &&
    !isAnyOf(adjective, ADJECTIVES.adverbial, ADJECTIVES.floating, ADJECTIVES.depictive);
  return isNoun(next) && (isFeminineOrdinal || opensObject || isIn(adjective, ADJECTIVES.prenominal));
}

/** Whether token modifies the same noun as the token after it. */
function isPremodifier(token: Token): boolean {
  if (isDeterminer(token)) return determinesNextToken(token);
  if (isIn(token, ADVERBS.innerDegree)) return isInnerDegreeAdverb(token);
  if (isDeterminer(token.next)) return isNumeral(token) && getLemma(token.next) === 'otro';
  return isAdjective(token) ? isPrenominalAdjective(token) : isNumeral(token);
}

/** Returns the noun that token is or stands before as a modifier. */
export function findHeadNoun(token: Token): Token | undefined {
  if (isNoun(token)) return token;
  if (!isPremodifier(token)) return undefined;
  const head = findNextToken(token, noneOf(isPremodifier), MAX_MODIFIER_COUNT);
  return isNoun(head) ? head : undefined;
}

/** Returns the noun of the phrase right after origin, when the first token of that phrase matches openerPattern. */
export function findFollowingNoun(origin: Token, openerPattern: TokenPattern): Token | undefined {
  return isFollowedBy(origin, openerPattern) ? findHeadNoun(origin.next) : undefined;
}

/** Whether the phrase at firstToken names a person, a group of people or an animal. */
export function opensPersonPhrase(firstToken: Token): boolean {
  const head = findHeadNoun(firstToken) ?? firstToken;
  return isAnyOf(
    head,
    isPersonNoun,
    NOUNS.sentient,
    isSubjectPronoun,
    PRONOUNS.stressedOnly,
    PRONOUNS.personalRelative,
  );
}

/** Whether token is a determiner that contains no preposition, unlike "al" and "del". */
export function isPlainDeterminer(token: Token): boolean {
  return isDeterminer(token) && !isIn(token, DETERMINERS.contracted);
}

/** Returns the first of the modifiers before head, or head when it has none. */
export function findPhraseStart(head: Token): Token {
  let token = head;
  for (let count = 0; count < MAX_MODIFIER_COUNT && isPremodifier(token.previous); count++) token = token.previous;
  return token;
}

function separatesAdjectives(token: Token): boolean {
  // Languages and colours may be nouns in apposition: dos lenguas difíciles, ruso y chino.
  const isListComma =
    token.word === ',' &&
    isFollowedBy(token, noneOf(ADJECTIVES.language, ADJECTIVES.color), CONJUNCTIONS.additive, isAdjective);
  return isAdjective(token.previous) && (isCoordinator(token) || isListComma);
}

function modifiesAdjective(token: Token): boolean {
  if (token.word === 'no') return isNoun(token.previous) && isFollowedBy(token, ANY_TOKEN, isClauseBoundary);
  if (isAnyOf(token, ADVERBS.evaluative, 'recién')) return canBeParticiple(token.next);
  return isIn(token, ADVERBS.degree) || (isAdverb(token) && isAnyOf(token, 'un', ADVERBS.intensifier));
}

function isInsideAdjectivePhrase(token: Token): boolean {
  if (isAdjective(token)) return true;
  return (
    isAnyOf(token.next, isAdjective, ADVERBS.degree, 'bien') && (modifiesAdjective(token) || separatesAdjectives(token))
  );
}

function createPhrase(head: Token): NounPhrase {
  return { head, firstToken: findPhraseStart(head) };
}

/** A noun for a person before the name is the head: mi amiga Ana. */
function findNamePhrase(lastName: Token): NounPhrase {
  const firstName = findRunStart(lastName, isName);
  return isPersonNoun(firstName.previous)
    ? createPhrase(firstName.previous)
    : { head: lastName, firstToken: findPhraseStart(firstName) };
}

/** Returns the noun phrase that ends at lastToken, its adjectives included. */
export function findPhraseEndingAt(lastToken: Token): NounPhrase | undefined {
  const head = isAdjective(lastToken) ? skipBackward(lastToken, isInsideAdjectivePhrase) : lastToken;
  if (isIn(head, NOUNS.compassPoint) && isNoun(head.previous)) return findPhraseEndingAt(head.previous);
  if (isNoun(head)) return createPhrase(head);
  // A year, a loanword or a name with no capital letter may complement a noun: la versión de 1990.
  if (isAnyOf(head, isUnknown, isForeign, isDigits) && head.previous.word === 'de') return { head, firstToken: head };
  if (isName(head)) return findNamePhrase(head);
  if (!isPronoun(head)) return undefined;
  if (isInflectionOf(head.previous, 'todo')) return { head, firstToken: head.previous };
  return canBeDeterminer(head) ? createPhrase(head) : { head, firstToken: head };
}

/** Returns the token that holds the preposition of phrase: its first token in the case of "al" and "del". */
export function findPreposition({ firstToken }: NounPhrase): Token | undefined {
  if (isIn(firstToken, DETERMINERS.contracted)) return firstToken;
  return isPreposition(firstToken.previous) ? firstToken.previous : undefined;
}

export function hasPreposition(phrase: NounPhrase, pattern: TokenPattern): boolean {
  const preposition = findPreposition(phrase);
  return preposition !== undefined && isAnyOf(preposition, pattern);
}

/** Lists phrase and the phrases that it may complement, nearest first: madera, then la casa, in "la casa de madera". */
export function listPhraseChain(phrase: NounPhrase): NounPhrase[] {
  const chain: NounPhrase[] = [];
  let currentPhrase: NounPhrase | undefined = phrase;
  while (currentPhrase && chain.length < MAX_MODIFIER_COUNT) {
    chain.push(currentPhrase);
    const preposition = findPreposition(currentPhrase);
    currentPhrase = preposition && findPhraseEndingAt(preposition.previous);
  }
  return chain;
}

/** Returns the last phrase in the chain of the one that ends at lastToken. */
export function findOutermostPhrase(lastToken: Token): NounPhrase | undefined {
  const phrase = findPhraseEndingAt(lastToken);
  return phrase && listPhraseChain(phrase).at(-1);
}
