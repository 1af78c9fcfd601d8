import {
  analyzeSubject,
  ANY_TOKEN,
  anyOf,
  BOUNDARY,
  canBeAdjective,
  canBePerfectParticiple,
  canBePersonNoun,
  findController,
  findCopula,
  findHeadNoun,
  findNextToken,
  findPhraseEndingAt,
  findPreposition,
  findPreverbalToken,
  getFeatures,
  getLemma,
  getNominal,
  getPerson,
  isAdjective,
  isAdverb,
  isAnyOf,
  isCoordinator,
  isDelimiter,
  isDeterminer,
  isFeminine,
  isFollowedBy,
  isFormOf,
  isIn,
  isInfinitive,
  isInflectionOf,
  isInsidePredicate,
  isListed,
  isListedNoun,
  isNoun,
  isPrecededBy,
  isSerOrEstar,
  isUnambiguousSer,
  matchAfter,
  noneOf,
  skipBackward,
  type Controller,
  type Token,
} from '../../analysis';
import { ADJECTIVES, CONJUNCTIONS, DETERMINERS, NOUNS, PREPOSITIONS } from '../../data/wordClasses';
import {
  createNominal,
  createParadigm,
  differsInNumber,
  inflectsForGender,
  MASCULINE_SINGULAR,
} from '../../lexicon/inflection';
import type { Finding, Rule } from '../rule';
import { opensCompoundColor } from './adjectiveAgreement';
import { createNounController, requireAgreement } from './findings';

/** With no gender in the subject, one feminine adjective shows it for the rest: soy alta y delgado. */
function findFeminineConjunct(copula: Token): Token | undefined {
  const conjunct = findNextToken(copula, anyOf(isFeminine, noneOf(isInsidePredicate)));
  return isAdjective(conjunct) && !findHeadNoun(conjunct) && !isDeterminer(conjunct.next) ? conjunct : undefined;
}

function findLikelySubject(copula: Token, { number }: Controller): Controller | undefined {
  const phrase = findPhraseEndingAt(findPreverbalToken(copula));
  if (!phrase || findPreposition(phrase) || isCoordinator(phrase.firstToken.previous)) return undefined;
  const subject = analyzeSubject(phrase);
  return subject?.number === number ? subject : undefined;
}

function inferGender(adjective: Token, copula: Token, controller: Controller): Controller {
  const conjunct = findFeminineConjunct(copula);
  if (conjunct && conjunct !== adjective) return { head: conjunct, gender: 'feminine', number: controller.number };
  // A likely subject cannot prove an error, but it gives the gender of a word that must change anyway.
  const mustChange = differsInNumber(getFeatures(adjective), controller);
  return (mustChange ? findLikelySubject(copula, controller) : undefined) ?? controller;
}

/** Whether token may name what the subject is, and not a quality of it: mi clase es inglés, es secreto de Estado. */
function mayBeNoun(token: Token, copula: Token, subject: Controller): boolean {
  const { entry, previous, next } = token;
  const isProfession = canBePersonNoun(token) && !entry.noun?.gender && getFeatures(token).number === subject.number;
  if (isProfession) return true;
  if (isIn(token, ADJECTIVES.language)) return isIn(subject.head, NOUNS.course);
  if (isIn(token, ADJECTIVES.color) && getLemma(subject.head) === 'color') return true;
  if (previous !== copula) return false;
  if (!isFormOf(copula, 'ser')) return isFormOf(copula, 'poner') && isIn(token, NOUNS.cosmeticHomograph);
  if (isIn(token, NOUNS.dishHomograph)) return true;
  if (isIn(token, NOUNS.abstractHomograph)) return isAnyOf(next, PREPOSITIONS.formsOfDe, canBeAdjective);
  const isFeminineNoun =
    isListed(token) && entry.noun !== undefined && !inflectsForGender(entry.noun) && isFeminine(token);
  return isFeminineNoun && isUnambiguousSer(copula);
}

function mayBeAdverb(token: Token, copula: Token): boolean {
  if (isIn(token, ADJECTIVES.wellBeing)) return !isFormOf(copula, 'ser');
  if (isIn(token, ADJECTIVES.manner) && !isAnyOf(copula, isSerOrEstar, 'parecer')) return true;
  return (
    isIn(token, ADJECTIVES.invariablePredicate) || (isIn(token, ADJECTIVES.interjection) && token.previous.word === ',')
  );
}

/** Whether adjective belongs with the word after it, as a modifier (puro nervio) or a doublet (alto/a, alto o alta). */
function attachesToNextWord(adjective: Token): boolean {
  const modifiesNoun =
    findHeadNoun(adjective) !== undefined || (isIn(adjective, ADJECTIVES.restrictive) && isNoun(adjective.next));
  const opensDoublet =
    adjective.next.word === '/' ||
    isFollowedBy(adjective, ANY_TOKEN, (token) => isInflectionOf(token, getLemma(adjective)));
  return modifiesNoun || opensDoublet || opensCompoundColor(adjective);
}

/** An adjective after a copula agrees with the subject: la casa es bonito, estamos cansado. */
function checkPredicateAdjective(adjective: Token): Finding | undefined {
  if (!isAdjective(adjective) || isAdjective(adjective.previous) || attachesToNextWord(adjective)) return undefined;
  const copula = findCopula(adjective);
  const subject = copula && findController(copula);
  if (!copula || !subject || mayBeNoun(adjective, copula, subject) || mayBeAdverb(adjective, copula)) return undefined;
  const controller = subject.gender ? subject : inferGender(adjective, copula, subject);
  return requireAgreement(adjective, getNominal(adjective), controller);
}

/** After estar, a noun that is spelled like a participle is that participle, and agrees: ellas están vestido. */
function checkParticipleHomograph(token: Token): Finding | undefined {
  const copula = canBePerfectParticiple(token) ? skipBackward(token, isAdverb) : BOUNDARY;
  if (!isFormOf(copula, 'estar')) return undefined;
  return requireAgreement(token, createNominal(token.word, createParadigm(token.word)), findController(copula));
}

/** An adjective whose subject is an infinitive is masculine singular: es divertida nadar. */
function checkAdjectiveBeforeInfinitive(adjective: Token): Finding | undefined {
  if (!isFeminine(adjective) || !isInfinitive(adjective.next) || isListedNoun(adjective)) return undefined;
  const copula = skipBackward(adjective, isAdverb);
  const lacksSubject = isAnyOf(findPreverbalToken(copula), isDelimiter, CONJUNCTIONS.chaining);
  if (!isFormOf(copula, 'ser') || getPerson(copula) !== '3s' || !lacksSubject) return undefined;
  return requireAgreement(adjective, adjective.entry.adjective, { head: adjective.next, ...MASCULINE_SINGULAR });
}

/** The adjective of an exclamation agrees with the subject after the copula: ¡Qué bonito es tu casa! */
function checkExclamation(adjective: Token): Finding | undefined {
  const [, determiner] = matchAfter(adjective, isSerOrEstar, DETERMINERS.central);
  if (!determiner || isIn(determiner, DETERMINERS.contracted) || !isPrecededBy(adjective, '¡', 'qué')) return undefined;
  const head = findHeadNoun(determiner);
  if (head?.next.word !== '!' || isIn(head, NOUNS.time)) return undefined;
  return requireAgreement(adjective, adjective.entry.adjective, createNounController(head));
}

export const predicateAdjectiveRules: Rule[] = [
  { check: checkPredicateAdjective, tags: ['adjective'] },
  { check: checkParticipleHomograph, tags: ['noun'] },
  { check: checkAdjectiveBeforeInfinitive, tags: ['adjective'] },
  { check: checkExclamation, tags: ['adjective', 'noun'] },
];
