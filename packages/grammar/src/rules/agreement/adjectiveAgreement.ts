import {
  ANY_TOKEN,
  anyOf,
  areInAgreement,
  canBeAdjective,
  canBeCoreVerb,
  canBeFinite,
  canBeNoun,
  canBeParticiple,
  endsPhraseOf,
  findController,
  findHeadNoun,
  findPhraseEndingAt,
  findPreposition,
  findPreviousToken,
  getFeatures,
  getLemma,
  getNominal,
  getPhraseFeatures,
  hasPreviousToken,
  isAdjective,
  isAdverb,
  isAnyOf,
  isClauseBoundary,
  isCoordinator,
  isFeminine,
  isFollowedBy,
  isFormOf,
  isIn,
  isInflectionOf,
  isListed,
  isListSeparator,
  isName,
  isNoun,
  isPlainDeterminer,
  isPlural,
  isPrecededBy,
  isPreposition,
  isSingular,
  isVerb,
  listPhraseChain,
  matchAfter,
  matchBefore,
  skipBackward,
  type NounPhrase,
  type Token,
} from '../../analysis';
import { ADJECTIVES, ADVERBS, DETERMINERS, NOUNS, PHRASES } from '../../data/wordClasses';
import { agreesWith, differsInGender } from '../../lexicon/inflection';
import type { Finding, Rule, RuleContext } from '../rule';
import { mayModifyClause, mayModifyEarlierObject, mayModifyOuterNoun } from './adjectiveAttachment';
import { createNounController, requireAgreement } from './findings';

function isCoordinatedPhrase({ firstToken }: NounPhrase): boolean {
  const conjunction = skipBackward(firstToken, isPreposition);
  // A noun with an adjective of its own shares no later one.
  return isCoordinator(conjunction) && findPhraseEndingAt(conjunction.previous)?.head === conjunction.previous;
}

/** Whether phrase ends a coordination of exactly two nouns, both feminine. */
function endsFemininePair({ firstToken, head }: NounPhrase): boolean {
  const [leftEnd] = matchBefore(firstToken, ANY_TOKEN, isCoordinator);
  const leftPhrase = leftEnd && findPhraseEndingAt(leftEnd);
  if (!leftPhrase || !isFeminine(head) || !isFeminine(leftPhrase.head)) return false;
  return !isAnyOf(
    findPreviousToken(leftPhrase.firstToken, anyOf(isVerb, isNoun, isName, isListSeparator)),
    isNoun,
    isName,
    isListSeparator,
  );
}

/** A plural adjective may describe several coordinated nouns: camisa y falda rojas. */
function mayModifyCoordination(adjective: Token, phrase: NounPhrase): boolean {
  const isFeminineAfterMasculine = isFeminine(adjective) && getPhraseFeatures(phrase.head).gender === 'masculine';
  if (getFeatures(adjective).gender === 'masculine' && endsFemininePair(phrase) && isPlural(phrase.head)) return false;
  return isPlural(adjective) && !isFeminineAfterMasculine && listPhraseChain(phrase).some(isCoordinatedPhrase);
}

/** Coordinated singular adjectives may divide a plural noun: las lenguas inglesa y francesa. */
function isDistributive(adjective: Token, { head }: NounPhrase): boolean {
  const conjunct = isCoordinator(adjective.previous)
    ? matchBefore(adjective, isAdjective, isCoordinator)[0]
    : matchAfter(adjective, 'y', isAdjective)[1];
  if (!conjunct || !isSingular(conjunct) || !isSingular(adjective) || isAdverb(adjective.previous)) return false;
  return !differsInGender(getFeatures(adjective), getPhraseFeatures(head));
}

/** A colour with a shade after it is invariable: ojos azul claro. */
export function opensCompoundColor(token: Token): boolean {
  return isIn(token, ADJECTIVES.color) && isAnyOf(token.next, isAdjective, isNoun);
}

/** The noun may measure the adjective (dos años mayor), or open an absolute clause (una vez terminado). */
function followsAdverbialNoun(adjective: Token, { firstToken, head }: NounPhrase): boolean {
  const isComparative = isIn(adjective, ADJECTIVES.sizeComparative) || isIn(adjective.previous, ADVERBS.comparative);
  const isAmount = isIn(head, NOUNS.measure) && !isIn(firstToken, DETERMINERS.possessive);
  const isMeasured = isAmount && (isComparative || isPrecededBy(head, 'y', ANY_TOKEN));
  return isMeasured || (getLemma(head) === 'vez' && head.previous.word !== 'la');
}

/** A compound (teórico-práctico, azul claro), an idiom and a reduplication (cara a cara) do not inflect. */
function isInInvariablePhrase(adjective: Token): boolean {
  return (
    isIn(adjective.previous, ADJECTIVES.color) ||
    opensCompoundColor(adjective) ||
    isFollowedBy(adjective, '-', canBeAdjective) ||
    endsPhraseOf(adjective, PHRASES.frozenAgreement) ||
    isFollowedBy(adjective, 'a', adjective.word)
  );
}

/** A noun that serves as an adjective (gafas violeta) and an adverb before a participle (mejor pagadas) keep their form. */
function isInvariableHere(adjective: Token): boolean {
  const gradesParticiple = isAnyOf(adjective, 'mejor', 'peor') && canBeParticiple(adjective.next);
  return gradesParticiple || isIn(adjective, ADJECTIVES.invariable);
}

function mayModifyNextNoun(adjective: Token): boolean {
  return isNoun(adjective.next) && areInAgreement(adjective, adjective.next);
}

/** A participle may agree with the phrase after it: llegamos al hotel pasada la medianoche. */
function opensAbsoluteClause(adjective: Token, { head }: NounPhrase): boolean {
  const precedesOwnPhrase = isPlainDeterminer(adjective.next) && areInAgreement(adjective, adjective.next);
  return precedesOwnPhrase && canBeParticiple(adjective) && adjective.previous === head && !isIn(head, NOUNS.time);
}

/** A list of predicates may include a prepositional phrase: es alto, de ojos verdes y delgado. */
function mayContinuePredicate(adjective: Token, phrase: NounPhrase): boolean {
  if (!hasPreviousToken(adjective, isListSeparator, 2) || !findPreposition(phrase)) return false;
  return hasPreviousToken(phrase.firstToken, anyOf(isAdjective, 'ser', 'estar'));
}

/** The word may be the subject of an idiom (hacen falta voluntarios) or an exception (todas las clases menos física). */
function mayOpenNounPhrase(adjective: Token, { firstToken, head }: NounPhrase): boolean {
  const followsIdiom = isPrecededBy(adjective, isVerb, NOUNS.idiomObject);
  const followsExcept = isPrecededBy(adjective, head.word, 'menos') && isInflectionOf(firstToken, 'todo');
  return canBeNoun(adjective) && (followsIdiom || followsExcept);
}

const AGREEMENT_EXCEPTIONS = [
  isInvariableHere,
  isInInvariablePhrase,
  followsAdverbialNoun,
  isDistributive,
  mayModifyNextNoun,
  mayOpenNounPhrase,
  opensAbsoluteClause,
  mayModifyCoordination,
  mayContinuePredicate,
  mayModifyOuterNoun,
  mayModifyEarlierObject,
  mayModifyClause,
];

/** With no capitals or punctuation, a word may be a name or the verb of another sentence. */
function isAmbiguousInSpeech(token: Token): boolean {
  return !isListed(token) || canBeCoreVerb(token) || (canBeFinite(token) && token.entry.frequency !== 'core');
}

/** An adjective agrees with the noun before it: una casa bonito. */
function checkAdjectiveAfterNoun(adjective: Token, { mode }: RuleContext): Finding | undefined {
  const phrase = isAdjective(adjective) && !findHeadNoun(adjective) ? findPhraseEndingAt(adjective) : undefined;
  if (!phrase || !isNoun(phrase.head) || (mode === 'speech' && isAmbiguousInSpeech(adjective))) return undefined;
  const finding = requireAgreement(adjective, getNominal(adjective), createNounController(phrase.head));
  return finding && AGREEMENT_EXCEPTIONS.some((isException) => isException(adjective, phrase)) ? undefined : finding;
}

/** A superlative with no noun agrees with its article: la más alto. */
function checkSuperlativeWithoutNoun(adjective: Token): Finding | undefined {
  const { entry, next } = adjective;
  const [article] = matchBefore(adjective, DETERMINERS.definite, ADVERBS.comparative);
  const endsPhrase = isAnyOf(next, isClauseBoundary, isPreposition, 'del') && !isCoordinator(next);
  if (!article?.entry.determiner || !entry.adjective || !endsPhrase) return undefined;
  if (agreesWith(entry.adjective, article.entry.determiner)) return undefined;

  // Where the subject agrees with the adjective, the article is the wrong word: esta playa es el más bonita.
  const copula = skipBackward(article, isAdverb);
  const subject = isFormOf(copula, 'ser') ? findController(copula) : undefined;
  if (subject?.gender && agreesWith(entry.adjective, subject))
    return requireAgreement(article, article.entry.determiner, subject);
  return requireAgreement(adjective, entry.adjective, { ...article.entry.determiner, head: article });
}

export const adjectiveAgreementRules: Rule[] = [
  { check: checkAdjectiveAfterNoun, tags: ['adjective'] },
  { check: checkSuperlativeWithoutNoun, tags: ['adjective'] },
];
