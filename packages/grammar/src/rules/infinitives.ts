import { attachPronouns, conjugateVerb } from '@coach/spanish';
import { existsBefore, findAfter, isDelimiter, isSentenceInitial, type Token } from '../analysis/token';
import {
  getFiniteReading,
  isFiniteVerb,
  isFormOf,
  isFormOfAny,
  isGerund,
  isInfinitive,
  isOnlyFinite,
} from '../analysis/verbs';
import { MODAL_VERBS } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import type { Finding, Rule } from './rule';

/** Según and hasta are absent because they are also adverbs: según dice, hasta lloró. */
const PREPOSITIONS = createWordSet('a de en para por sin con sobre');
const LIKING_VERBS = createWordSet('gustar encantar');

function createInfinitiveFinding(verb: Token, trigger: string): Finding {
  const [reading] = verb.entry.verbs;
  return {
    pattern: 'infinitive',
    first: verb,
    replacement: reading && attachPronouns(reading.infinitive, reading.pronouns),
    reason: {
      en: `a verb after “${trigger}” stays in the infinitive`,
      es: `después de “${trigger}” el verbo va en infinitivo`,
      pt: `depois de “${trigger}” o verbo fica no infinitivo`,
    },
  };
}

function isPlainConjugatedVerb(token: Token): boolean {
  return isFiniteVerb(token) && isOnlyFinite(token) && token.entry.frequency !== 'rare';
}

/** para comiendo, voy a duermo */
function checkVerbAfterPreposition(token: Token): Finding | undefined {
  const { previous } = token;
  if (previous.tag !== 'preposition' || !PREPOSITIONS.has(previous.word) || /^hac(e|ía)$/.test(token.word))
    return undefined;
  return isGerund(token) || isPlainConjugatedVerb(token) ? createInfinitiveFinding(token, previous.word) : undefined;
}

/** Whether verb may end a subordinate clause, so that the main verb follows it: si quieres podemos salir. */
function mayEndClause(verb: Token): boolean {
  return existsBefore(verb, ({ word }) => /^(que|si|cuando|como|donde|quien|cuanto|mientras|apenas)$/.test(word), 4);
}

/** puedo hablo, me gusta leyendo, tengo que estudio */
function checkVerbAfterModal(token: Token): Finding | undefined {
  const { previous } = token;
  if (token.tag !== 'verb') return undefined;
  const isObligation =
    previous.word === 'que' && (isFormOf(previous.previous, 'tener') || previous.previous.word === 'hay');
  if (isObligation && isPlainConjugatedVerb(token))
    return createInfinitiveFinding(token, `${previous.previous.word} que`);

  const isModal = isFiniteVerb(previous) && (isFormOfAny(previous, MODAL_VERBS) || isFormOfAny(previous, LIKING_VERBS));
  const isWrongForm = isGerund(token) || (isPlainConjugatedVerb(token) && !mayEndClause(previous));
  return isModal && isWrongForm ? createInfinitiveFinding(token, previous.word) : undefined;
}

/** Nadando es divertido. */
function checkGerundSubject(token: Token): Finding | undefined {
  if (!isGerund(token) || !(isSentenceInitial(token) || /^(que|porque|pero)$/.test(token.previous.word)))
    return undefined;
  const verb = findAfter(token, (other) => isFiniteVerb(other) || isDelimiter(other) || other.word === 'que');
  const hasOtherSubject =
    isInfinitive(findAfter(verb, (other) => other.tag !== 'adverb' && other.tag !== 'adjective')) ||
    /^(como|cuando|que)$/.test(verb.next.word);
  if (!/^(es|era)$/.test(verb.word) || hasOtherSubject) return undefined;
  const reason = {
    en: `the subject of “${verb.word}” is an infinitive, never a gerund`,
    es: `el sujeto de “${verb.word}” es un infinitivo, nunca un gerundio`,
    pt: `o sujeito de “${verb.word}” é um infinitivo, nunca um gerúndio`,
  };
  return { ...createInfinitiveFinding(token, verb.word), pattern: 'gerund', reason };
}

/** estoy estudiar */
function checkProgressive(token: Token): Finding | undefined {
  const { previous } = token;
  const [reading] = token.entry.verbs;
  const isAuxiliary =
    (isFormOf(previous, 'estar') || isFormOf(previous, 'seguir')) &&
    getFiniteReading(previous) &&
    previous.word !== 'sigue';
  if (!reading || !isAuxiliary || !isInfinitive(token) || existsBefore(previous, ({ word }) => word === 'entre'))
    return undefined;
  const gerund = conjugateVerb(reading.infinitive)?.gerund[0];
  return {
    pattern: 'gerund',
    first: token,
    replacement: gerund && attachPronouns(gerund, reading.pronouns),
    reason: {
      en: `an action in progress after “${previous.word}” takes the gerund`,
      es: `una acción en curso después de “${previous.word}” va en gerundio`,
      pt: `uma ação em andamento depois de “${previous.word}” fica no gerúndio`,
    },
  };
}

export const infinitiveRules: Rule[] = [
  checkVerbAfterPreposition,
  checkVerbAfterModal,
  checkGerundSubject,
  checkProgressive,
];
