import { analyzeVerbForm } from './analyze';
import { normalizeWords } from '../text/normalize';
import type { VerbReading } from '../types';
import { findMisderivedForms, type Irregularity } from './irregularity';

export type RegularizedForm = Pick<VerbReading, 'infinitive' | 'tense' | 'person'> & {
  correctForm: string;
} & Irregularity;

/**
 * Reads word as a verb form built with the wrong rule (sabo, penso, buscé), the most frequent verb first.
 * Empty for a correct verb form. The caller rules out other correct words: jugo is also a noun.
 */
export function findRegularizedForms(word: string): RegularizedForm[] {
  const typedWord = normalizeWords(word);
  const allForms = findMisderivedForms(typedWord).filter(
    ({ candidate }) => !candidate.entry.verb.isRare && candidate.person !== 'vos',
  );
  if (allForms.length === 0) return [];
  const readings = analyzeVerbForm(typedWord);
  if (readings.some((reading) => reading.isExact)) return [];

  const exactForms = allForms.filter(({ candidate }) => typedWord.endsWith(candidate.ending));
  // An ending with a wrong accent is a second error, assumed only when nothing simpler explains the word.
  const forms = exactForms.length > 0 || readings.length > 0 ? exactForms : allForms;
  return forms
    .sort((left, right) => left.candidate.entry.rank - right.candidate.entry.rank)
    .map(({ candidate: { entry, tense, person }, correctForm, irregularity }) => ({
      infinitive: entry.verb.infinitive,
      tense,
      person,
      correctForm,
      ...irregularity,
    }));
}
