import { findInfinitives, findLemmaCandidates, normalizeForSearch } from '@coach/spanish';
import { findWordSpans } from './glosses';

/** Each word of text and every dictionary form that it can have, without accents. */
export function listWordForms(text: string): Set<string> {
  const words = new Set(findWordSpans(text).map(({ start, end }) => text.slice(start, end).toLowerCase()));
  return new Set(
    [...words]
      .flatMap((word) => [word, ...findInfinitives(word), ...findLemmaCandidates(word)])
      .map(normalizeForSearch),
  );
}

export function matchesAnyCue(wordForms: Set<string>, cues: string[]): boolean {
  return cues.some((cue) =>
    normalizeForSearch(cue)
      .split(' ')
      .every((word) => wordForms.has(word)),
  );
}
