import {
  BOUNDARY,
  findFollowingNoun,
  getLemma,
  isAnyOf,
  isBoundary,
  isDeterminer,
  isFollowedBy,
  isIn,
  isInfinitive,
  isName,
  isNumeral,
  isPreposition,
  isSentenceInitial,
  matchAfter,
  noneOf,
  skipForward,
  type Token,
} from '../../analysis';
import { ADJECTIVES, DETERMINERS, NOUNS, VERBS } from '../../data/wordClasses';
import { deleteLeadingToken, deleteToken, replaceToken, replaceTokens } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

/** With a clause as the predicate, or "de todo" after it, adjective stands for no masculine noun. */
function namesIdea(adjective: Token): boolean {
  if (isFollowedBy(adjective, 'de', 'todo', 'ser') || isFollowedBy(adjective, 'ser', 'que')) return true;
  return isFollowedBy(adjective, 'ser', isInfinitive) && !isIn(adjective, ADJECTIVES.qualityComparative);
}

/** An adjective that names an idea takes the neuter article: el importante es participar. */
function checkNeuterArticle(article: Token): Finding | undefined {
  const { word, previous, next: adjective } = article;
  if (word !== 'el' || !isIn(adjective, ADJECTIVES.neuterCompatible) || isPreposition(previous)) return undefined;
  return namesIdea(adjective) ? createFinding('neuterArticle', replaceToken(article, 'lo'), { adjective }) : undefined;
}

/** A day of the week takes an article and no preposition: en lunes, en los sábados. */
function checkWeekday(preposition: Token): Finding | undefined {
  const { word, previous, next } = preposition;
  const weekday = isAnyOf(preposition, 'en', 'a') ? skipForward(preposition, 'el', 'los') : BOUNDARY;
  if (!isIn(weekday, NOUNS.weekday) || isIn(previous, VERBS.takingEn) || weekday.next.word === 'de') return undefined;
  if (weekday !== next)
    return word === 'en' ? createFinding('weekday', deleteLeadingToken(preposition), { weekday }) : undefined;

  // Inside a sentence, a singular "en domingo" is correct in the generic sense of "on a Sunday".
  const isPluralDay = weekday.word.endsWith('os');
  if (!isSentenceInitial(preposition) && !(word === 'en' && isPluralDay)) return undefined;
  return createFinding('weekday', replaceToken(preposition, isPluralDay ? 'los' : 'el'), { weekday });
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

/** A noun phrase has one definite determiner: del el parque, sus los libros. */
function checkSecondArticle(article: Token): Finding | undefined {
  const { word, previous } = article;
  if (!isIn(article, DETERMINERS.definite) || !isDeterminer(previous)) return undefined;
  if (!isIn(previous, DETERMINERS.neverPronoun) && previous.word !== word) return undefined;
  return createFinding('determinerPair', deleteToken(article), { firstWord: previous, secondWord: article });
}

export const articleRules: Rule[] = [
  { check: checkRedundantArticle, tags: ['determiner'] },
  { check: checkNeuterArticle, tags: ['determiner'] },
  { check: checkWeekday, tags: ['preposition'] },
  { check: checkDate, tags: ['preposition'] },
  { check: checkSecondArticle, tags: ['determiner'] },
];
