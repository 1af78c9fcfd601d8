import { normalizeForSearch } from '@coach/spanish';
import { distance } from 'fastest-levenshtein';

/** From this similarity on, a learner can see that two words are related. */
const MIN_VISIBLE_SIMILARITY = 0.4;
const MIN_CONTENT_WORD_LENGTH = 4;

/** The longer words of text, or all of them when it has no long one. */
function listContentWords(text: string): string[] {
  const words = normalizeForSearch(text).split(' ');
  const longWords = words.filter(({ length }) => length >= MIN_CONTENT_WORD_LENGTH);
  return longWords.length > 0 ? longWords : words.slice(-1);
}

/** From 0 to 1: how much the words of option look like words of prompt. */
export function measureSimilarity(option: string, prompt: string): number {
  const promptWords = normalizeForSearch(prompt).split(' ');
  const measureWord = (word: string): number =>
    Math.max(
      ...promptWords.map((promptWord) => 1 - distance(word, promptWord) / Math.max(word.length, promptWord.length, 1)),
    );
  return Math.max(...listContentWords(option).map(measureWord));
}

/** Whether picking the option that looks most like prompt gives answer. */
export function isGuessable({ answer, options }: { answer: string; options: string[] }, prompt: string): boolean {
  const answerSimilarity = measureSimilarity(answer, prompt);
  return (
    answerSimilarity >= MIN_VISIBLE_SIMILARITY &&
    options.every((option) => option === answer || measureSimilarity(option, prompt) < answerSimilarity)
  );
}
