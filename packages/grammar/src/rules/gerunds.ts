import { attachPronouns, conjugateVerb, getVerbForms } from '@coach/spanish';
import { findNextToken, hasNextToken, hasPreviousToken } from '../analysis/patterns';
import { isDelimiter, isSentenceInitial, type Token } from '../analysis/token';
import { getInfinitiveForm, isFiniteVerb, isFormOfAny, isGerund, isInfinitive } from '../analysis/verbs';
import { SUBJECT_PRONOUNS } from '../lexicon/pronouns';
import { createWordSet } from '../text/wordLists';
import type { Finding, Rule } from './rule';

const PROGRESSIVE_VERBS = createWordSet('estar seguir continuar');

/** Nadando es divertido. */
function checkGerundSubject(token: Token): Finding | undefined {
  if (!isGerund(token) || !(isSentenceInitial(token) || /^(que|porque|pero)$/.test(token.previous.word))) {
    return undefined;
  }
  const verb = findNextToken(
    token,
    (other) => isFiniteVerb(other) || isDelimiter(other) || other.word === 'que' || other.word === 'como',
  );
  const hasOtherSubject =
    isInfinitive(findNextToken(verb, (other) => other.tag !== 'adverb' && other.tag !== 'adjective')) ||
    /^(como|cuando|que)$/.test(verb.next.word);
  if (!/^(es|era)$/.test(verb.word) || hasOtherSubject) return undefined;
  const reason = {
    en: `the subject of “${verb.word}” is an infinitive, never a gerund`,
    es: `el sujeto de “${verb.word}” es un infinitivo, nunca un gerundio`,
    pt: `o sujeito de “${verb.word}” é um infinitivo, nunca um gerúndio`,
  };
  return { pattern: 'gerund', first: token, replacement: getInfinitiveForm(token), reason };
}

/** estoy estudiar */
function checkProgressive(token: Token): Finding | undefined {
  const { previous } = token;
  const [reading] = token.entry.verbs;
  const isAuxiliary = isFormOfAny(previous, PROGRESSIVE_VERBS) && !isGerund(previous) && previous.word !== 'sigue';
  if (!reading || !isAuxiliary || !isInfinitive(token) || hasPreviousToken(previous, ({ word }) => word === 'entre')) {
    return undefined;
  }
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

/** Yo estudiando español. */
function checkMissingAuxiliary(token: Token): Finding | undefined {
  const { previous } = token;
  const person =
    isGerund(token) && previous.previous.tag === 'boundary' ? SUBJECT_PRONOUNS.get(previous.word)?.person : undefined;
  if (!person || hasNextToken(token, (other) => isFiniteVerb(other) || isGerund(other) || other.word === '!')) {
    return undefined;
  }
  return {
    pattern: 'gerund',
    first: token,
    replacement: `${getVerbForms('estar', 'present', person)[0]} ${token.word}`,
    reason: {
      en: 'a gerund needs “estar” to be the main verb',
      es: 'el gerundio necesita “estar” para ser el verbo principal',
      pt: 'o gerúndio precisa de “estar” para ser o verbo principal',
    },
  };
}

export const gerundRules: Rule[] = [
  { check: checkGerundSubject, tags: ['verb'] },
  { check: checkProgressive, tags: ['verb'] },
  { check: checkMissingAuxiliary, tags: ['verb'] },
];
