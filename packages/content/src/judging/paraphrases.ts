import paraphrases from '../../data/language/paraphrases.json';
import { hasPromptWord, type SentenceKey } from './words';

const PARAPHRASES = paraphrases.map(({ english, portuguese, pattern, replacements }) => ({
  promptField: english ? ('english' as const) : ('portuguese' as const),
  promptWords: english ?? portuguese,
  pattern: new RegExp(`(?<=^| )(?:${pattern})(?= |$)`),
  replacements,
}));

/** A construction can replace another in the context that pattern names, where the prompt has one of promptWords. */
export function rewriteParaphrases(words: string[], key: SentenceKey): string[][] {
  const text = words.join(' ');
  return PARAPHRASES.filter(
    ({ promptField, promptWords, pattern }) => pattern.test(text) && hasPromptWord(key[promptField] ?? '', promptWords),
  ).flatMap(({ pattern, replacements }) => replacements.map((replacement) => [text.replace(pattern, replacement)]));
}
