import type { PassageResult } from '@coach/contract';
import { removeAccents } from '@coach/spanish';
import { diffArrays } from 'diff';

function listWords(text: string): string[] {
  return text.normalize().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Aligns the typed words with the sentence, so that one missed word does not make every later word incorrect. */
export function compareDictation(typedText: string, sentence: string): PassageResult['dictation'] {
  const typedWords = listWords(typedText);
  const changes = diffArrays(typedWords, listWords(sentence), {
    comparator: (a, b) => removeAccents(a.toLowerCase()) === removeAccents(b.toLowerCase()),
  });

  let typedIndex = 0;
  return changes.flatMap(({ value, added, removed }) =>
    value.map((word) => {
      if (added) return { word, status: 'missing' };
      const typedWord = typedWords[typedIndex++];
      if (removed) return { word, status: 'extra' };
      return { word, status: typedWord?.toLowerCase() === word.toLowerCase() ? 'correct' : 'accentError' };
    }),
  );
}

/** From 0 to 1. An accent error is half a word, and typing more words than the sentence has lowers the result. */
export function scoreDictation(words: PassageResult['dictation']): number {
  const countWords = (status: string): number => words.filter((word) => word.status === status).length;
  const longerLength = words.length - Math.min(countWords('missing'), countWords('extra'));
  return (countWords('correct') + countWords('accentError') / 2) / longerLength;
}
