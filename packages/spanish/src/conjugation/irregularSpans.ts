import { distance } from 'fastest-levenshtein';
import type { PersonOrVos, Tense } from '../types';
import { parseInfinitive } from '../verbs/lexicon';
import { conjugateCell } from './conjugate';
import { createRegularizedParadigm } from './paradigm';

/** end is exclusive. */
export interface Span {
  start: number;
  end: number;
}

/** Follows a shortest edit path. A dropped letter has no index, so it marks the letter before it (pon, podré). */
function findChangedIndexes(form: string, regularForm: string): number[] {
  const changedIndexes: number[] = [];
  let index = 0;
  let regularIndex = 0;
  const getRemainingDistance = (step: number, regularStep: number): number =>
    distance(form.slice(index + step), regularForm.slice(regularIndex + regularStep));

  while (getRemainingDistance(0, 0) > 0) {
    const nextDistance = getRemainingDistance(0, 0) - 1;
    if (form[index] === regularForm[regularIndex]) {
      index++;
      regularIndex++;
    } else if (index < form.length && getRemainingDistance(1, 1) === nextDistance) {
      changedIndexes.push(index++);
      regularIndex++;
    } else if (index < form.length && getRemainingDistance(1, 0) === nextDistance) {
      changedIndexes.push(index++);
    } else {
      changedIndexes.push(Math.max(index - 1, 0));
      regularIndex++;
    }
  }
  return changedIndexes;
}

function groupIntoSpans(sortedIndexes: number[]): Span[] {
  const spans: Span[] = [];
  for (const index of sortedIndexes) {
    const lastSpan = spans[spans.length - 1];
    if (lastSpan && index <= lastSpan.end) lastSpan.end = index + 1;
    else spans.push({ start: index, end: index + 1 });
  }
  return spans;
}

/** Finds the letters of form, as conjugateVerb gives it, that differ from the unchanged stem and regular ending. */
export function findIrregularSpans(
  infinitive: string,
  tense: Tense | 'gerund' | 'pastParticiple',
  person: PersonOrVos | undefined,
  form: string,
): Span[] {
  const parsed = parseInfinitive(infinitive);
  if (!parsed) return [];

  const [regularForm] = conjugateCell(parsed, tense, person, [
    createRegularizedParadigm(parsed.entry.verb.infinitive),
  ]).sort((left, right) => distance(form, left) - distance(form, right));
  return regularForm === undefined ? [] : groupIntoSpans(findChangedIndexes(form, regularForm));
}
