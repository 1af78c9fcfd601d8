import {
  anyOf,
  BOUNDARY,
  findFollowingNoun,
  findHeadNoun,
  findSubject,
  getDefiniteArticle,
  getLemma,
  hasHumanSubject,
  hasPreviousToken,
  isAnyOf,
  isBoundary,
  isDelimiter,
  isDeterminer,
  isFollowedBy,
  isFormOf,
  isIn,
  isInfinitive,
  isName,
  isNoun,
  isNumeral,
  isPlural,
  isPrecededBy,
  isPreposition,
  isSentenceEnd,
  isSentenceInitial,
  matchAfter,
  matchBefore,
  noneOf,
  skipForward,
  type Token,
} from '../../analysis';
import { ADJECTIVES, CONJUNCTIONS, DETERMINERS, NOUNS, VERBS } from '../../data/wordClasses';
import { removeContractedArticle } from '../../lexicon/functionWords';
import { deleteLeadingToken, deleteToken, replaceToken, replaceTokens } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';
import { getWeekdayArticle } from './findings';

/** With a clause as the predicate, or "de todo" after it, adjective stands for no masculine noun. */
function namesIdea(adjective: Token): boolean {
  if (isFollowedBy(adjective, 'de', 'todo', 'ser') || isFollowedBy(adjective, 'ser', 'que')) return true;
  return isFollowedBy(adjective, 'ser', isInfinitive) && !isIn(adjective, ADJECTIVES.qualityComparative);
}

/** An adjective that names an idea takes the neuter article: el importante es participar. */
function checkNeuterArticle(article: Token): Finding | undefined {
  const { word, previous } = article;
  const adjective = skipForward(article, 'más');
  if (word !== 'el' || !isIn(adjective, ADJECTIVES.neuterCompatible) || isPreposition(previous)) return undefined;
  // The article may stand for an earlier noun: hay varios problemas, y el peor es que llueve.
  const hasReferent = hasPreviousToken(article, (token) => getDefiniteArticle(token) === 'los');
  return namesIdea(adjective) && !hasReferent
    ? createFinding('neuterArticle', replaceToken(article, 'lo'), { adjective })
    : undefined;
}

/** A day of the week takes an article and no preposition: en lunes, en los sábados. */
function checkWeekday(preposition: Token): Finding | undefined {
  const { word, previous, next } = preposition;
  const weekday = isAnyOf(preposition, 'en', 'a') ? skipForward(preposition, 'el', 'los') : BOUNDARY;
  if (!isIn(weekday, NOUNS.weekday) || isIn(previous, VERBS.takingEn) || weekday.next.word === 'de') return undefined;
  if (weekday !== next)
    return word === 'en' ? createFinding('weekday', deleteLeadingToken(preposition), { weekday }) : undefined;

  // Inside a sentence, a singular "en domingo" is correct in the generic sense of "on a Sunday".
  const article = getWeekdayArticle(weekday);
  if (!isSentenceInitial(preposition) && !(word === 'en' && article === 'los')) return undefined;
  return createFinding('weekday', replaceToken(preposition, article), { weekday });
}

/** A date takes "el" and no preposition: nací en 5 de mayo. A capitalized month may name a street. */
function checkDate(preposition: Token): Finding | undefined {
  if (preposition.word !== 'en' || !isAnyOf(preposition.previous, VERBS.dated, isBoundary)) return undefined;
  const day = skipForward(preposition, 'el');
  const [, month] = matchAfter(day, 'de', NOUNS.month);
  if (!isNumeral(day) || !month || isName(month)) return undefined;
  return createFinding('date', replaceTokens(preposition, day.previous, 'el'));
}

function precedesExclusiveDeterminer(article: Token): boolean {
  const { word, previous, next } = article;
  if (isIn(article, DETERMINERS.indefinite) && getLemma(next) === 'otro') return previous.word !== 'cada';
  if (word === 'un') return isFollowedBy(article, 'cien', noneOf('por'));
  const precedesPossessive = findFollowingNoun(article, DETERMINERS.shortPossessive) !== undefined;
  return isIn(article, DETERMINERS.definite) && (precedesPossessive || getLemma(next) === 'ambos');
}

/** Some determiners take no article before them: un otro libro, la mi casa, los ambos. */
function checkRedundantArticle(article: Token): Finding | undefined {
  if (!precedesExclusiveDeterminer(article)) return undefined;
  return createFinding('determinerPair', deleteLeadingToken(article), { firstWord: article, secondWord: article.next });
}

/** Whether the quantifier before article counts the noun after it: hay muchas las playas. */
function followsAmount(article: Token): boolean {
  const [, quantifier] = matchBefore(article, anyOf('haber', 'tener'), DETERMINERS.largeAmount);
  return (
    quantifier !== undefined && isPlural(quantifier) && isPlural(article) && !isAnyOf(article.next, NOUNS.time, 'que')
  );
}

/** A noun phrase has one definite determiner: del el parque, sus los libros. */
function checkSecondArticle(article: Token): Finding | undefined {
  const { word, previous } = article;
  if (!isIn(article, DETERMINERS.definite) || !isDeterminer(previous)) return undefined;
  if (!isAnyOf(previous, DETERMINERS.neverPronoun, word) && !followsAmount(article)) return undefined;
  const isContracted = isIn(previous, DETERMINERS.contracted) && word !== 'el';
  const edit = isContracted ? replaceToken(previous, removeContractedArticle(previous.word)) : deleteToken(article);
  return createFinding('determinerPair', edit, { firstWord: previous, secondWord: article });
}

/** Whether nothing describes noun, or a second profession that is coordinated with it. */
function isUnmodified(noun: Token): boolean {
  const [, secondNoun] = matchAfter(noun, 'y', isNoun);
  if (secondNoun) return isDelimiter(secondNoun.next);
  return (
    isAnyOf(noun.next, isSentenceEnd, CONJUNCTIONS.chaining, 'cuando') ||
    isFollowedBy(noun, anyOf('en', 'para'), noneOf(isNoun))
  );
}

/** A subject with a definite article may be a role whose holder is still unknown: el ganador fue un médico. */
function hasKnownSubject(verb: Token): boolean {
  return hasHumanSubject(verb) && !isIn(findSubject(verb)?.firstToken ?? BOUNDARY, DETERMINERS.definite);
}

/** A profession or an affiliation with no modifier takes no article: mi madre es una enfermera. */
function checkArticleBeforeProfession(article: Token): Finding | undefined {
  const { previous: governor, next: noun } = article;
  if (!isIn(article, DETERMINERS.indefiniteSingular) || !isIn(noun, NOUNS.profession) || !isUnmodified(noun))
    return undefined;
  // The phrase may identify a stranger (¿quién llama? Es un médico), deny an identity, or praise the listener.
  const statesRole =
    isFormOf(governor, 'ser') &&
    hasKnownSubject(governor) &&
    governor.previous.word !== 'no' &&
    governor.word !== 'eres';
  if (noun.next.word === '!' || !(statesRole || isPrecededBy(article, 'trabajar', 'como'))) return undefined;
  return createFinding('bareProfession', deleteLeadingToken(article), { noun });
}

/** "Al" holds a preposition, and so follows no other: en al parque, a al cine. */
function checkContractionAfterPreposition(article: Token): Finding | undefined {
  const { word, previous } = article;
  if (word !== 'al' || !isAnyOf(previous, 'a', 'en', 'con') || !findHeadNoun(article)) return undefined;
  const edit = previous.word === 'a' ? deleteLeadingToken(previous) : replaceToken(article, 'el');
  return createFinding('determinerPair', edit, { firstWord: previous, secondWord: article });
}

export const articleChoiceRules: Rule[] = [
  { check: checkRedundantArticle, tags: ['determiner'] },
  { check: checkNeuterArticle, tags: ['determiner'] },
  { check: checkWeekday, tags: ['preposition'] },
  { check: checkDate, tags: ['preposition'] },
  { check: checkSecondArticle, tags: ['determiner'] },
  { check: checkArticleBeforeProfession, tags: ['determiner'] },
  { check: checkContractionAfterPreposition, tags: ['determiner'] },
];
