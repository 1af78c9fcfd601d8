import { findLemmaLevel } from '@coach/content';
import type { TextFeatures } from '@coach/domain';
import type { TextAnalysis } from '@coach/grammar';

const REPETITION_LENGTH = 3;

/** A word is original unless it ends a sequence of REPETITION_LENGTH words that has occurred before. */
function countOriginalWords(words: string[]): number {
  const sequences = words.map((_, index) =>
    words.slice(Math.max(index + 1 - REPETITION_LENGTH, 0), index + 1).join(' '),
  );
  return new Set(sequences).size;
}

export function measureText({ words, tenseCounts, connectors }: TextAnalysis): TextFeatures {
  const spanishWords = words.filter(({ isSpanish }) => isSpanish);
  const lemmas = new Set(spanishWords.map(({ lemma }) => lemma));
  const lemmaCountsByLevel = { A1: 0, A2: 0, B1: 0, B2: 0 };
  for (const lemma of lemmas) {
    const level = findLemmaLevel(lemma);
    if (level) lemmaCountsByLevel[level]++;
  }

  return {
    wordCount: spanishWords.length,
    originalWordCount: countOriginalWords(spanishWords.map(({ text }) => text.toLowerCase())),
    lemmaCount: lemmas.size,
    finiteVerbCount: Object.values(tenseCounts).reduce((sum, count) => sum + count, 0),
    tenses: Object.keys(tenseCounts),
    connectors,
    lemmaCountsByLevel,
  };
}
