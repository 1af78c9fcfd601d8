import type { MistakePattern } from '@coach/domain';
import {
  diagnoseConjugation,
  getPlural,
  removeAccents,
  TENSES,
  type ConjugationDiagnosis,
  type ConjugationPrompt,
} from '@coach/spanish';
import { distance } from 'fastest-levenshtein';
import confusions from '../../data/language/confusions.json';
import { findGlosses } from '../glosses';
import { findOppositeGender } from './agreement';
import { isInClass, listLemmas, listVerbReadings } from './words';

/** Letters and groups that Portuguese has and Spanish lacks. */
const PORTUGUESE_SPELLING = /[âãàêôõç]|ss|nh|lh|m$/;

/** Why the words actual are wrong where expected should stand. One of the two can be empty. */
export type Fault = { actual: string; expected: string; pattern?: MistakePattern } & (
  | {
      kind:
        | 'missingWord'
        | 'extraWord'
        | 'order'
        | 'gender'
        | 'number'
        | 'enye'
        | 'portuguese'
        | 'spelling'
        | 'infinitive'
        | 'otherWord';
    }
  | { kind: 'verbForm'; diagnosis: ConjugationDiagnosis; prompt: ConjugationPrompt }
);

export function hasPortugueseSpelling(actual: string, expected: string): boolean {
  return PORTUGUESE_SPELLING.test(actual) && !PORTUGUESE_SPELLING.test(expected);
}

function findConfusionPattern(actual: string, expected: string): MistakePattern | undefined {
  const [actualLemmas, expectedLemmas] = [listLemmas(actual), listLemmas(expected)];
  if (actualLemmas.some((lemma) => expectedLemmas.includes(lemma))) return undefined;
  const confusion = confusions.find(({ lemmas }) =>
    [actualLemmas, expectedLemmas].every((wordLemmas) => wordLemmas.some((lemma) => lemmas.includes(lemma))),
  );
  return confusion?.pattern as MistakePattern | undefined;
}

function findFunctionWordPattern(word: string): MistakePattern | undefined {
  if (isInClass(word, 'prepositions')) return 'preposition';
  if (isInClass(word, 'articles')) return 'article';
  if (isInClass(word, 'clitics')) return 'pronoun.choice';
  return isInClass(word, 'negators') ? 'negation' : undefined;
}

/** actual must be another form of the same verb, or no Spanish word. */
function findVerbFault(actual: string, expected: string): Fault | undefined {
  const [reading] = listVerbReadings(expected);
  const isSameVerb = listVerbReadings(actual).some(({ infinitive }) => infinitive === reading?.infinitive);
  if (!reading || (!isSameVerb && findGlosses(actual).length > 0)) return undefined;
  if (reading.tense === 'infinitive' && isSameVerb && reading.pronouns.length === 0)
    return { kind: 'infinitive', actual, expected, pattern: 'infinitive' };

  const tense = TENSES.find((candidate) => candidate === reading.tense);
  const prompt = tense && reading.person && { infinitive: reading.infinitive, tense, person: reading.person };
  const diagnosis = prompt && diagnoseConjugation(actual, prompt);
  return prompt && diagnosis && diagnosis.kind !== 'unknown'
    ? { kind: 'verbForm', actual, expected, pattern: diagnosis.pattern, diagnosis, prompt }
    : undefined;
}

/** isNominal is true where expected cannot be a verb, as after a determiner. */
export function diagnoseFault(actual: string, expected: string, isNominal: boolean): Fault {
  const words = { actual, expected };
  if (actual === '') return { ...words, kind: 'missingWord', pattern: findFunctionWordPattern(expected) };
  if (expected === '') return { ...words, kind: 'extraWord', pattern: findFunctionWordPattern(actual) };
  if (removeAccents(actual) === removeAccents(expected).replaceAll('ñ', 'n') && expected.includes('ñ'))
    return { ...words, kind: 'enye', pattern: 'spelling' };
  if (hasPortugueseSpelling(actual, expected)) return { ...words, kind: 'portuguese', pattern: 'spelling' };

  const confusionPattern = findConfusionPattern(actual, expected);
  if (confusionPattern) return { ...words, kind: 'otherWord', pattern: confusionPattern };
  if (findOppositeGender(expected) === actual) return { ...words, kind: 'gender', pattern: 'agreement.gender' };

  const verbFault = isNominal || findOppositeGender(expected) ? undefined : findVerbFault(actual, expected);
  if (verbFault) return verbFault;
  if (getPlural(actual) === expected || getPlural(expected) === actual)
    return { ...words, kind: 'number', pattern: 'agreement.number' };
  if (distance(actual, expected) <= 2 && findGlosses(actual).length === 0)
    return { ...words, kind: 'spelling', pattern: 'spelling' };

  const pattern = findFunctionWordPattern(expected);
  return { ...words, kind: 'otherWord', pattern: pattern === findFunctionWordPattern(actual) ? pattern : undefined };
}
