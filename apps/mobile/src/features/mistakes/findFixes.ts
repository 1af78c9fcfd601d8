import type { TextSpan } from '@coach/domain';

/** The indexes of the nearest word that both lists have, or their lengths when they share none. */
function findSharedWord(words: string[], otherWords: string[]): [number, number] {
  let nearest: [number, number] = [words.length, otherWords.length];
  words.forEach((word, index) => {
    const otherIndex = otherWords.indexOf(word);
    if (otherIndex >= 0 && index + otherIndex < nearest[0] + nearest[1]) nearest = [index, otherIndex];
  });
  return nearest;
}

/** The runs of words in text that correctedText replaces, for showing with CorrectedText. */
export function findFixes(text: string, correctedText: string): (TextSpan & { fix: string })[] {
  const words = text.split(' ');
  const correctedWords = correctedText.split(' ');
  const fixes: (TextSpan & { fix: string })[] = [];

  while (words.length > 0 || correctedWords.length > 0) {
    const start = text.length - words.join(' ').length;
    const [removedCount, addedCount] = findSharedWord(words, correctedWords);
    const removedText = words.splice(0, removedCount).join(' ');
    const fix = correctedWords.splice(0, addedCount).join(' ');
    if (removedText || fix) fixes.push({ start, end: start + removedText.length, fix: removedText ? fix : `${fix} ` });
    words.shift();
    correctedWords.shift();
  }
  return fixes;
}
