import {
  attachPronouns,
  conjugateVerb,
  getFeminine,
  getPlural,
  getVerb,
  getVerbForms,
  type VerbReading,
} from '@coach/spanish';
import { listVerbReadings } from './words';

type VerbCell = Pick<VerbReading, 'infinitive' | 'tense' | 'person'>;

const NOMINAL_INFLECTIONS: ((lemma: string) => string)[] = [
  String,
  getPlural,
  getFeminine,
  (lemma) => getPlural(getFeminine(lemma)),
];

/** The usual form of a cell, without pronouns. It is empty when the verb lacks the cell. */
export function getBareForm({ infinitive, tense, person }: VerbCell): string {
  if (tense === 'infinitive') return infinitive;
  if (tense === 'gerund' || tense === 'pastParticiple') return conjugateVerb(infinitive)?.[tense][0] ?? '';
  return getVerbForms(infinitive, tense, person ?? '3s')[0] ?? '';
}

/** The form of targetLemma that corresponds to word as a form of sourceLemma. Undefined when it is not one. */
export function inflectLike(
  word: string,
  sourceLemma: string,
  targetLemma: string,
  hasFeminine = true,
): string | undefined {
  const [sourceVerb, targetVerb] = [getVerb(sourceLemma), getVerb(targetLemma)];
  if (!sourceVerb || !targetVerb) {
    return NOMINAL_INFLECTIONS.slice(0, hasFeminine ? undefined : 2).find((inflect) => inflect(sourceLemma) === word)?.(
      targetLemma,
    );
  }

  const reading = listVerbReadings(word).find(({ infinitive }) => infinitive === sourceVerb.infinitive);
  if (!reading || sourceLemma.endsWith('se') !== targetLemma.endsWith('se')) return undefined;
  const form = getBareForm({ ...reading, infinitive: targetVerb.infinitive });
  return form ? attachPronouns(form, reading.pronouns, reading.person) : undefined;
}
