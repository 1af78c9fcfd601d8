import {
  ANY_TOKEN,
  BOUNDARY,
  findPhraseEndingAt,
  findPreviousClauseVerb,
  findVerbAfterAdverbial,
  getDefiniteArticle,
  getFeatures,
  getPerson,
  hasPreviousToken,
  isAnyOf,
  isBoundary,
  isClitic,
  isDelimiter,
  isFiniteVerb,
  isFirstToken,
  isFormOf,
  isIn,
  isInflectionOf,
  isName,
  isNoun,
  isNumeral,
  isPlural,
  isPrecededBy,
  isPreposition,
  isSentenceEnd,
  isVerb,
  matchBefore,
  matchPhrase,
  skipForward,
  type Token,
} from '../../analysis';
import { ADVERBS, CONJUNCTIONS, NOUNS, PHRASES, PREPOSITIONS, VERBS } from '../../data/wordClasses';
import { inflectNominal } from '../../lexicon/inflection';
import { isFirstPerson } from '../../lexicon/pronouns';
import { getPhraseText, prependWord, replaceToken } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';
import { getWeekdayArticle, insertArticle } from './findings';

function opensMainClause({ previous }: Token): boolean {
  return isAnyOf(previous, isBoundary, CONJUNCTIONS.contrastOrCause);
}

/** Returns the noun of a two-word time phrase that modifies a clause, and so is no heading: semana pasada. */
function findRelativePeriod(firstToken: Token): Token | undefined {
  const lastToken = firstToken.next;
  const noun = isInflectionOf(firstToken, 'próximo') ? lastToken : firstToken;
  if (!isIn(noun, NOUNS.calendarUnit) || (noun === firstToken && !isInflectionOf(lastToken, 'pasado')))
    return undefined;
  if (opensMainClause(firstToken)) return findVerbAfterAdverbial(lastToken) && noun;
  const endsClause = isAnyOf(firstToken.previous, isVerb, isNoun, isName) && isDelimiter(lastToken.next);
  return endsClause && hasPreviousToken(firstToken, isFiniteVerb) ? noun : undefined;
}

function findUniqueNoun(firstToken: Token): Token | undefined {
  const { word, previous, next } = firstToken;
  if (word === 'mayoría')
    return opensMainClause(firstToken) && isIn(next, PREPOSITIONS.formsOfDe) ? firstToken : undefined;
  if (isInflectionOf(firstToken, 'mismo')) return isVerb(previous) && !isFormOf(previous, 'ser') ? next : undefined;
  return findRelativePeriod(firstToken);
}

/** A phrase with a unique referent takes an article: semana pasada, misma edad, mayoría de mis amigos. */
function checkDefinitePhrase(token: Token): Finding | undefined {
  const noun = findUniqueNoun(token);
  const article = noun && getDefiniteArticle(noun);
  if (!article) return undefined;
  const { adjective } = token.entry;
  const form = adjective && token !== noun ? inflectNominal(adjective, getFeatures(noun)) : token.word;
  const phrase = getPhraseText(token, token.next);
  return createFinding('definitePhrase', replaceToken(token, `${article} ${form}`), { phrase });
}

/** An hour takes an article: salgo a ocho y media. */
function checkBareHour(hour: Token): Finding | undefined {
  const suffix =
    isAnyOf(hour.previous, 'a', VERBS.serThirdPlural) || isPrecededBy(hour, ADVERBS.relativeTime, 'de')
      ? matchPhrase(hour.next, PHRASES.hourSuffix)
      : undefined;
  // The number may end a range (de ocho a diez y media), or count a noun.
  const isScheduled = isPrecededBy(hour, VERBS.scheduled, 'a') && isSentenceEnd(hour.next) && hour.word !== 'cero';
  if (!(suffix || isScheduled) || hasPreviousToken(hour, isNumeral, 4) || isNoun(suffix?.lastToken.next ?? BOUNDARY))
    return undefined;
  return createFinding('articleInSetPhrase', prependWord('las', hour));
}

/** "Cual" after a preposition takes the article of its antecedent: la razón por cual estudio. */
function checkBareRelative(relative: Token): Finding | undefined {
  const [antecedentEnd] = isAnyOf(relative, 'cual', 'cuales') ? matchBefore(relative, ANY_TOKEN, isPreposition) : [];
  const antecedent = antecedentEnd && findPhraseEndingAt(antecedentEnd)?.head;
  if (!antecedent || isPlural(antecedent) !== (relative.word === 'cuales') || isFormOf(relative.next, 'ser'))
    return undefined;
  return createFinding('requiredArticle', insertArticle(antecedent, relative), {
    noun: relative,
    previousWord: relative.previous,
  });
}

/** A day of the week that dates a clause takes an article: lunes tengo clase, voy al cine sábado. */
function checkBareWeekday(weekday: Token): Finding | undefined {
  if (!isIn(weekday, NOUNS.weekday)) return undefined;
  const opensClause = isFirstToken(weekday) && isFirstPerson(getPerson(skipForward(weekday, 'yo', 'no', isClitic)));
  const verb = findPreviousClauseVerb(weekday);
  const endsClause =
    isNoun(weekday.previous) &&
    !isIn(weekday.previous, NOUNS.time) &&
    isSentenceEnd(weekday.next) &&
    isFiniteVerb(verb) &&
    !isFormOf(verb, 'ser');
  if (!opensClause && !endsClause) return undefined;
  return createFinding('weekday', prependWord(getWeekdayArticle(weekday), weekday), { weekday });
}

export const definitePhraseRules: Rule[] = [
  { check: checkDefinitePhrase, tags: ['noun', 'adjective'] },
  { check: checkBareHour, tags: ['numeral'] },
  { check: checkBareRelative, tags: ['pronoun'] },
  { check: checkBareWeekday, tags: ['noun'] },
];
