import paraphrases from '../../data/language/paraphrases.json';
import { hasEnglishWord, type SentenceKey } from './words';

const PARAPHRASES = paraphrases.map(({ english, pattern, replacements }) => ({
  english,
  pattern: new RegExp(`(?<=^| )(?:${pattern})(?= |$)`),
  replacements,
}));

/** A construction can replace another in the context that pattern names, where the prompt has one of the english words. */
export function rewriteParaphrases(words: string[], key: SentenceKey): string[][] {
  const text = words.join(' ');
  return PARAPHRASES.filter(({ english, pattern }) => pattern.test(text) && hasEnglishWord(key, english)).flatMap(
    ({ pattern, replacements }) => replacements.map((replacement) => [text.replace(pattern, replacement)]),
  );
}
