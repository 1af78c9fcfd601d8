import { isFormOf } from '../analysis/patterns';
import { createPhraseMatcher } from '../analysis/phraseIndex';
import { isDelimiter, type Token } from '../analysis/token';
import { getFiniteReading, isUnambiguousSer, reconjugateVerb } from '../analysis/verbs';
import type { Finding, Rule } from './rule';

const matchHourSuffix = createPhraseMatcher(
  'y media, y cuarto, menos cuarto, en punto, de la mañana, de la tarde, de la noche',
);

function isOneOClock({ word }: Token): boolean {
  return word === 'una' || /^1([:.]|$)/.test(word);
}

/** es las tres, son la una, están las dos y media */
function checkClockTime(token: Token): Finding | undefined {
  const article = token.next;
  const hour = article.next;
  if (!/^las?$/.test(article.word) || (hour.tag !== 'numeral' && hour.word !== 'una')) return undefined;

  const reading = getFiniteReading(token);
  const hasMinutes =
    /^(y|menos|en|de)$/.test(hour.next.word) && /^(media|cuarto|punto|cinco|diez|veinte)$/.test(hour.next.next.word);
  // Without minutes, "están las dos" may say that two people are present.
  const isTime = isUnambiguousSer(token)
    ? hasMinutes || (isDelimiter(hour.next) && (article.word === 'las' || hour.word === 'una'))
    : hasMinutes && isFormOf(token, 'estar');
  if (
    !reading?.person.startsWith('3') ||
    !isTime ||
    !(isDelimiter(token.previous) || token.previous.tag === 'adverb')
  ) {
    return undefined;
  }

  const isOne = isOneOClock(hour);
  const verb = reconjugateVerb(reading, { infinitive: 'ser', person: isOne ? '3s' : '3p' });
  return {
    pattern: isUnambiguousSer(token) ? 'agreement.subject_verb' : 'ser_estar',
    first: token,
    last: article,
    replacement: `${verb} ${isOne ? 'la' : 'las'}`,
    reason: {
      en: 'the time is told with “es la” for one o’clock and “son las” for the other hours',
      es: 'la hora se dice con “es la” para la una y con “son las” para las demás',
      pt: 'as horas se dizem com “es la” para a uma e com “son las” para as outras',
    },
  };
}

/** a la ocho y media, a las una de la tarde */
function checkHourArticle(token: Token): Finding | undefined {
  const { word, previous, next: hour } = token;
  if (previous.tag !== 'preposition' || !/^(la|las|los)$/.test(word) || (hour.tag !== 'numeral' && hour.word !== 'una'))
    return undefined;
  const replacement = isOneOClock(hour) ? 'la' : 'las';
  // "Los dos de la tarde" may be two people of the afternoon shift.
  const suffix = matchHourSuffix(hour.next);
  if (replacement === word || !suffix || (word === 'los' && hour.next.word === 'de')) return undefined;
  return {
    pattern: word === 'los' ? 'agreement.gender' : 'agreement.number',
    first: token,
    replacement,
    reason: {
      en: 'one o’clock takes “la”, and the other hours take “las”',
      es: 'la una lleva “la”, y las demás horas llevan “las”',
      pt: 'a uma leva “la”, e as outras horas levam “las”',
    },
  };
}

export const clockTimeRules: Rule[] = [
  { check: checkClockTime, tags: ['verb'] },
  { check: checkHourArticle, tags: ['determiner'] },
];
