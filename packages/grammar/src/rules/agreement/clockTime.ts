import {
  getFiniteReading,
  isAdverb,
  isAnyOf,
  isDelimiter,
  isFollowedBy,
  isNumeral,
  isPreposition,
  isSerOrEstar,
  isUnambiguousSer,
  matchAfter,
  matchPhrase,
  reconjugateVerb,
  type Token,
} from '../../analysis';
import { DETERMINERS, MARKERS, PHRASES } from '../../data/wordClasses';
import { isThirdPerson } from '../../lexicon/pronouns';
import { replaceToken, replaceTokens } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

const ONE_O_CLOCK_DIGITS = /^1([:.]|$)/;

function canBeHour(token: Token): boolean {
  return isNumeral(token) || token.word === 'una';
}

function isOneOClock({ word }: Token): boolean {
  return word === 'una' || ONE_O_CLOCK_DIGITS.test(word);
}

function getHourArticle(hour: Token): string {
  return isOneOClock(hour) ? 'la' : 'las';
}

function isClockTime(verb: Token, hour: Token): boolean {
  if (isFollowedBy(hour, MARKERS.minutesLink, MARKERS.minutes)) return isSerOrEstar(verb);
  if (matchPhrase(hour.next, PHRASES.hourSuffix) && hour.word !== 'dos') return isSerOrEstar(verb);
  // Without minutes, "están las dos" may count people, and "es la dos" may name an option.
  return isUnambiguousSer(verb) && isDelimiter(hour.next) && (hour.previous.word === 'las' || hour.word === 'una');
}

/** The time takes ser, and both verb and article agree with the hour: es las tres. */
function checkClockTime(verb: Token): Finding | undefined {
  const [article, hour] = matchAfter(verb, DETERMINERS.definiteFeminine, canBeHour);
  const reading = article && getFiniteReading(verb);
  if (!article || !hour || !reading || !isThirdPerson(reading.person)) return undefined;
  if (!isClockTime(verb, hour) || !isAnyOf(verb.previous, isDelimiter, isAdverb)) return undefined;
  const form = reconjugateVerb(reading, { infinitive: 'ser', person: isOneOClock(hour) ? '3s' : '3p' });
  const finding = createFinding('clockTime', replaceTokens(verb, article, `${form} ${getHourArticle(hour)}`));
  return finding && !isUnambiguousSer(verb) ? { ...finding, pattern: 'ser_estar' } : finding;
}

/** The article of an hour is feminine and agrees with it in number: a la ocho y media. */
function checkHourArticle(article: Token): Finding | undefined {
  const { word, previous, next: hour } = article;
  if (!isPreposition(previous) || !isAnyOf(article, DETERMINERS.definiteFeminine, 'los') || !canBeHour(hour))
    return undefined;
  // "Los dos de la tarde" may be two people of the afternoon shift.
  const mayCountPeople = word === 'los' && hour.next.word === 'de';
  if (word === getHourArticle(hour) || !matchPhrase(hour.next, PHRASES.hourSuffix) || mayCountPeople) return undefined;
  const finding = createFinding('hourArticle', replaceToken(article, getHourArticle(hour)));
  return finding && word === 'los' ? { ...finding, pattern: 'agreement.gender' } : finding;
}

export const clockTimeRules: Rule[] = [
  { check: checkClockTime, tags: ['verb'] },
  { check: checkHourArticle, tags: ['determiner'] },
];
