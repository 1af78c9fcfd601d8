import { findNextToken, findPreviousToken, hasNextToken, isFormOf } from '../analysis/patterns';
import { createPhraseMatcher } from '../analysis/phraseIndex';
import { getLemma, isDelimiter, type Token } from '../analysis/token';
import {
  findClauseVerb,
  getFiniteReading,
  hasTense,
  isFiniteVerb,
  isFormOfAny,
  isInfinitive,
  isPastTense,
  reconjugateVerb,
} from '../analysis/verbs';
import { createWordSet } from '../text/wordLists';
import type { Finding, Reason, Rule } from './rule';

const matchPastPhrase = createPhraseMatcher(`
  ayer, anoche, anteayer, la semana pasada, el año pasado, el mes pasado, el verano pasado, el invierno pasado,
  el fin de semana pasado, el semestre pasado, el trimestre pasado, el lunes pasado, el martes pasado,
  el miércoles pasado, el jueves pasado, el viernes pasado, el sábado pasado, el domingo pasado`);
const matchFuturePhrase = createPhraseMatcher(`
  mañana, pasado mañana, la próxima semana, el próximo año, el próximo mes, la semana que viene, el año que viene,
  el mes que viene`);

/** A time phrase may be the object or the predicate of these: recuerdo el verano pasado. */
const TIME_OBJECT_VERBS = createWordSet('ser parecer recordar decir');
const AGE_WORDS = createWordSet('niño pequeño joven chico adolescente bebé');
const FRAMING_VERBS = createWordSet(
  'recordar acordar creer pensar saber decir contar suponer admitir reconocer confesar hacer haber parecer deber ser',
);

function explainPast(words: string): Reason {
  return {
    en: `“${words}” places the action in the past`,
    es: `“${words}” sitúa la acción en el pasado`,
    pt: `“${words}” situa a ação no passado`,
  };
}

function endsSearch(token: Token): boolean {
  return token.tag === 'verb' || token.tag === 'conjunction' || token.word === 'hoy' || token.word === 'ahora';
}

/** Returns the verb that a time phrase at the start or the end of a clause modifies. */
function findModifiedVerb(first: Token, last: Token): Token | undefined {
  const { previous } = first;
  if (previous.tag === 'boundary' || previous.word === 'pero') {
    return findNextToken(
      last.next.word === ',' ? last.next : last,
      (token) => endsSearch(token) || isDelimiter(token),
      7,
    );
  }
  if (!/^[.!?]?$/.test(last.next.word) || ['preposition', 'conjunction', 'determiner'].includes(previous.tag)) {
    return undefined;
  }
  // The phrase may date a participle: tengo el libro comprado ayer.
  if (previous.tag === 'adjective' && previous.previous.tag === 'noun' && hasTense(previous, 'pastParticiple'))
    return undefined;
  const verb = findPreviousToken(
    first,
    (token) => endsSearch(token) || isDelimiter(token) || /^del?$/.test(token.word),
    6,
  );
  return isFormOfAny(verb, TIME_OBJECT_VERBS) ? undefined : verb;
}

/** ayer voy al cine, mañana fui al cine */
function checkTimePhrase(token: Token): Finding | undefined {
  const pastPhrase = matchPastPhrase(token);
  const phrase = pastPhrase ?? matchFuturePhrase(token);
  const verb = phrase && findModifiedVerb(token, phrase.last);
  const reading = verb && isFiniteVerb(verb) ? getFiniteReading(verb) : undefined;
  if (!phrase || !verb || !reading || (isFormOf(verb, 'haber') && verb.word !== 'hay')) return undefined;

  const contradictsPast =
    (reading.tense === 'present' || reading.tense === 'future') &&
    !hasTense(verb, 'preterite') &&
    !(isInfinitive(verb.next) && verb.next.word === 'haber');
  const contradictsFuture =
    reading.tense === 'preterite' && !hasTense(verb, 'present') && !phrase.phrase.includes('próxim');
  if (!(pastPhrase ? contradictsPast : contradictsFuture)) return undefined;

  const words = phrase.phrase;
  const reason = pastPhrase
    ? explainPast(words)
    : {
        en: `“${words}” places the action in the future`,
        es: `“${words}” sitúa la acción en el futuro`,
        pt: `“${words}” situa a ação no futuro`,
      };
  const replacement = reconjugateVerb(reading, { tense: pastPhrase ? 'preterite' : 'future' });
  return { pattern: 'tense.choice', first: verb, replacement, reason };
}

/** Cuando era niño, juego mucho. */
function checkPresentAfterPastPeriod(token: Token): Finding | undefined {
  if (token.word !== 'cuando' || token.previous.tag !== 'boundary') return undefined;
  const copula = findClauseVerb(token);
  if (!copula || !isFormOf(copula, 'ser') || !hasTense(copula, 'imperfect')) return undefined;
  const age = findNextToken(copula, (other) => AGE_WORDS.has(getLemma(other)), 3);
  const verb = findClauseVerb(age.next.word === ',' ? age.next : age);
  const reading = verb && getFiniteReading(verb);
  // The present may frame the memory: cuando era niño, recuerdo que…
  if (!verb || reading?.tense !== 'present' || isFormOfAny(verb, FRAMING_VERBS) || hasTense(verb, 'preterite'))
    return undefined;
  if (hasNextToken(verb, isPastTense)) return undefined;
  const words = `cuando ${copula.word} ${age.word}`;
  return {
    pattern: 'tense.choice',
    first: verb,
    replacement: reconjugateVerb(reading, { tense: 'imperfect' }),
    reason: explainPast(words),
  };
}

export const tenseRules: Rule[] = [
  { check: checkTimePhrase },
  { check: checkPresentAfterPastPeriod, tags: ['conjunction'] },
];
