import { findLemmaLevel } from '@coach/content';
import type { TextFeatures } from '@coach/domain';
import type { TextAnalysis } from '@coach/grammar';

const REPETITION_LENGTH = 3;

/** For each Spanish word, the REPETITION_LENGTH words that end with it. A word whose sequence recurs is a repetition. */
export function listWordSequences(analysis: TextAnalysis): string[] {
  const words = analysis.words.filter(({ isSpanish }) => isSpanish).map(({ text }) => text.toLowerCase());
  return words.map((_, index) => words.slice(Math.max(index + 1 - REPETITION_LENGTH, 0), index + 1).join(' '));
}

export function measureText(analysis: TextAnalysis): TextFeatures {
  const { words, tenseCounts, connectors } = analysis;
  const spanishWords = words.filter(({ isSpanish }) => isSpanish);
  const lemmas = new Set(spanishWords.map(({ lemma }) => lemma));
  const lemmaCountsByLevel = { A1: 0, A2: 0, B1: 0, B2: 0 };
  for (const lemma of lemmas) {
    const level = findLemmaLevel(lemma);
    if (level) lemmaCountsByLevel[level]++;
  }

  return {
    wordCount: spanishWords.length,
    originalWordCount: new Set(listWordSequences(analysis)).size,
    lemmaCount: lemmas.size,
    finiteVerbCount: Object.values(tenseCounts).reduce((sum, count) => sum + count, 0),
    tenses: Object.keys(tenseCounts),
    connectors,
    lemmaCountsByLevel,
  };
}
