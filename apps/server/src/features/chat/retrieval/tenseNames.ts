import type { Tense } from '@coach/spanish';
import tensesByPattern from './data/tenseNames.json';

export function findNamedTenses(normalizedText: string): Tense[] {
  return Object.entries(tensesByPattern).flatMap(([pattern, tenses]) =>
    new RegExp(pattern).test(normalizedText) ? (tenses as Tense[]) : [],
  );
}
