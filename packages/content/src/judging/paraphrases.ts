import { memoizeWeakly } from '@coach/domain';
import paraphrases from '../../data/language/paraphrases.json';
import { hasPromptWord, type SentenceKey } from './words';

const PARAPHRASES = paraphrases.map(({ english, portuguese, pattern, replacements }) => ({
  promptField: english ? ('english' as const) : ('portuguese' as const),
  promptWords: english ?? portuguese,
  pattern: new RegExp(`(?<=^| )(?:${pattern})(?= |$)`),
  replacements,
}));

const listPromptParaphrases = memoizeWeakly((key: SentenceKey) =>
  PARAPHRASES.filter(({ promptField, promptWords }) => hasPromptWord(key[promptField] ?? '', promptWords)),
);

/** A construction can replace another in the context that pattern names, where the prompt has one of promptWords. */
export function rewriteParaphrases(words: string[], key: SentenceKey): string[][] {
  const text = words.join(' ');
  return listPromptParaphrases(key)
    .filter(({ pattern }) => pattern.test(text))
    .flatMap(({ pattern, replacements }) => replacements.map((replacement) => [text.replace(pattern, replacement)]));
}
