import { composeAccents } from './normalize';
import { findStressIndex, findSyllableNuclei } from './stress';

/** The letters before a nucleus that belong to its syllable: a digraph, a cluster or one consonant, then any glides. */
const ONSET_PATTERN = /(ch|ll|rr|[bcfgkp][lr]|[dt]r|[^aeiouáéíóúü])?([iuü]+h?)?$/;

export interface Syllabification {
  syllables: string[];
  stressedIndex: number;
}

/** Splits one word. The syllables keep the case of word. */
export function splitSyllables(word: string): Syllabification {
  const composedWord = composeAccents(word);
  const letters = composedWord.toLowerCase();
  const nucleusIndexes = findSyllableNuclei(letters);
  const startIndexes = nucleusIndexes.slice(1).map((nucleusIndex, index) => {
    const gapStart = (nucleusIndexes[index] ?? 0) + 1;
    return gapStart + letters.slice(gapStart, nucleusIndex).search(ONSET_PATTERN);
  });
  return {
    syllables: [0, ...startIndexes].map((startIndex, index) => composedWord.slice(startIndex, startIndexes[index])),
    stressedIndex: Math.max(nucleusIndexes.indexOf(findStressIndex(letters)), 0),
  };
}
