import { findEntries } from '@coach/dictionary';
import { analyzeVerbForm, findLemmaCandidates, normalizeWords } from '@coach/spanish';

const MAX_SCORED_LENGTH = 80;

function isSpanishWord(word: string): boolean {
  const isListed = findLemmaCandidates(word).some((lemma) => findEntries(lemma).length > 0);
  return isListed || analyzeVerbForm(word).some(({ isExact }) => isExact);
}

/** The share of the words of text that the dictionary has, from 0 to 1. */
export function scoreAsSpanish(text: string): number {
  const words = normalizeWords(text.slice(0, MAX_SCORED_LENGTH)).split(' ');
  return words.filter(isSpanishWord).length / words.length;
}
