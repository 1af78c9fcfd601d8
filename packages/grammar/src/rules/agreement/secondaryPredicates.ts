import {
  analyzeSubject,
  ANY_TOKEN,
  anyOf,
  findController,
  findPhraseEndingAt,
  findPreviousToken,
  hasPreviousToken,
  isAdverb,
  isAnyOf,
  isBoundary,
  isClauseBoundary,
  isClitic,
  isDerivedAdverb,
  isDeterminer,
  isFeminine,
  isFollowedBy,
  isFormOf,
  isIn,
  isInfinitive,
  isInflectionOf,
  isInsidePredicate,
  isName,
  isNoun,
  isPrecededBy,
  isPronoun,
  isReflexive,
  isSentenceEnd,
  isSerOrEstar,
  isThirdPersonClitic,
  isVerb,
  listAttachedPronouns,
  listTokens,
  matchBefore,
  noneOf,
  skipBackward,
  type Controller,
  type Token,
} from '../../analysis';
import { ADJECTIVES, DETERMINERS, NOUNS, PRONOUNS, VERBS } from '../../data/wordClasses';
import type { Finding, Rule } from '../rule';
import { requireAgreement } from './findings';

function followsThirdPersonClitic(verb: Token): boolean {
  return hasPreviousToken(verb, isThirdPersonClitic, 3);
}

/** "Juntos" may describe an object of verb instead: guardan los libros juntos, lo pagan todo junto. */
function mayDescribeObject(adjective: Token, verb: Token): boolean {
  const canBeDescribed = (token: Token): boolean => {
    if (isPronoun(token)) return token.word !== 'todo' || adjective.word === 'junto';
    return isName(token) || (isNoun(token) && !isFeminine(token) && token.word !== 'tiempo');
  };
  const hasMasculinePronoun = listAttachedPronouns(verb).some((pronoun) => pronoun.startsWith('lo'));
  const hasObjectNos = verb.previous.word === 'nos' && !isReflexive(verb);
  return (
    followsThirdPersonClitic(verb) ||
    hasMasculinePronoun ||
    hasObjectNos ||
    listTokens(verb, adjective).some(canBeDescribed)
  );
}

/** "Juntos" agrees with a plural subject: ellas viven juntos, queremos viajar junto. */
function checkJuntos(adjective: Token): Finding | undefined {
  const { word, next } = adjective;
  // Before another word, "junto" may be part of a preposition: junto a.
  if (word !== 'juntos' && !(word === 'junto' && isClauseBoundary(next))) return undefined;
  const verb = findPreviousToken(adjective, anyOf(isVerb, isClauseBoundary));
  const subject = findController(verb);
  if (subject?.number !== 'plural' || mayDescribeObject(adjective, verb)) return undefined;
  return requireAgreement(adjective, adjective.entry.adjective, subject);
}

/** At the end of a clause "solo" means "alone", and agrees with the subject: mi abuela vive solo. */
function checkSolo(token: Token): Finding | undefined {
  if (token.word !== 'solo' || !isIn(token.previous, VERBS.solitary)) return undefined;
  // An ellipsis or a coordinated adverb shows that it means "only": solo y exclusivamente.
  const endsClause = isFollowedBy(token, anyOf(isSentenceEnd, 'y', 'pero'), noneOf('.', isDerivedAdverb));
  return endsClause ? requireAgreement(token, token.entry.adjective, findController(token.previous)) : undefined;
}

/** "Sí mismo" agrees with the subject: ella habla de sí mismo. */
function checkSiMismo(token: Token): Finding | undefined {
  const [preposition] = isInflectionOf(token, 'mismo') ? matchBefore(token, ANY_TOKEN, 'sí') : [];
  if (!preposition) return undefined;
  const verb = skipBackward(preposition, isInsidePredicate);
  const subject = followsThirdPersonClitic(verb) ? undefined : findController(verb);
  return subject?.gender && requireAgreement(token, token.entry.adjective, subject);
}

/** Returns the object pronoun that adjective describes: nos hace felices, les gusta estar solos. */
function findDescribedClitic(adjective: Token): Token | undefined {
  const verb = skipBackward(adjective, isInsidePredicate);
  if (isFormOf(verb, 'hacer')) return isInflectionOf(adjective, 'feliz') ? matchBefore(verb, isClitic)[0] : undefined;
  if (verb.word === 'sentir') return matchBefore(verb, isClitic, 'hacer')[0];
  return isInfinitive(verb) && isSerOrEstar(verb) ? matchBefore(verb, isClitic, VERBS.liking)[0] : undefined;
}

/** "Le" takes its gender from the person that it repeats: a mi hermana le gusta estar sola. */
function createCliticController(clitic: Token): Controller {
  const number = clitic.word.endsWith('s') ? 'plural' : 'singular';
  const phrase = isIn(clitic, PRONOUNS.thirdPersonDative)
    ? findPhraseEndingAt(skipBackward(clitic, isAdverb))
    : undefined;
  const referent = phrase && isPrecededBy(phrase.firstToken, isBoundary, 'a') ? analyzeSubject(phrase) : undefined;
  if (referent?.isHuman && referent.number === number && !isIn(referent.head, NOUNS.epicene)) return referent;
  return { head: clitic, gender: isIn(clitic, DETERMINERS.definiteFeminine) ? 'feminine' : undefined, number };
}

/** An adjective that describes an object pronoun agrees with it: nos hace feliz. */
function checkAdjectiveOfClitic(adjective: Token): Finding | undefined {
  const mayModifyOtherWord = isAnyOf(adjective.next, isDeterminer, isNoun, isVerb) || adjective.previous.word === ',';
  if (mayModifyOtherWord || isIn(adjective, ADJECTIVES.invariablePredicate)) return undefined;
  const clitic = findDescribedClitic(adjective);
  if (!clitic || clitic.word === 'se') return undefined;
  return requireAgreement(adjective, adjective.entry.adjective, createCliticController(clitic));
}

export const secondaryPredicateRules: Rule[] = [
  { check: checkJuntos, tags: ['adjective'] },
  { check: checkSolo, tags: ['adverb'] },
  { check: checkSiMismo, tags: ['adjective', 'noun'] },
  { check: checkAdjectiveOfClitic, tags: ['adjective'] },
];
