import { findInfinitives, findLemmaCandidates, normalizeForSearch } from '@coach/spanish';
import { findWordSpans } from './glosses';

const NUMBER_WORDS = `cero uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince
  dieciséis diecisiete dieciocho diecinueve veinte`.split(/\s+/);

/** Cues spell numbers out, as the recognizer does, and a typed turn can have digits. */
function listNumberWords(text: string): string[] {
  return (text.match(/\d+/g) ?? []).flatMap((digits) => NUMBER_WORDS[Number(digits)] ?? []);
}

/** Each word of text and every dictionary form that it can have, without accents. */
export function listWordForms(text: string): Set<string> {
  const words = new Set(findWordSpans(text).map(({ start, end }) => text.slice(start, end).toLowerCase()));
  return new Set(
    [...words, ...listNumberWords(text)]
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
