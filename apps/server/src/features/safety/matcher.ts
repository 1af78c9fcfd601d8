import { removeAccents } from '@coach/spanish';

const LOOKALIKE_LETTERS: Record<string, string> = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', 5: 's', '@': 'a', $: 's' };
const MAX_GAP_WORD_COUNT = 4;

/** Lower-case words without accents, separated by single spaces, with "." as a word at each end of a sentence. */
export function normalizeText(text: string): string {
  return removeAccents(text.normalize('NFKC').toLowerCase())
    .replace(/['‘’\p{Cf}\p{M}]/gu, '')
    .replace(/(?<=[a-z])[01345@$]+/g, (symbols) => [...symbols].map((symbol) => LOOKALIKE_LETTERS[symbol]).join(''))
    .replace(/(?<=[a-z])\*+(?=[a-z])/g, '')
    .replace(/([a-z])\1{2,}/g, '$1')
    .replace(/[.!?]+/g, ' . ')
    .replace(/[^\p{L}\p{N}.]+/gu, ' ')
    .trim();
}

/**
 * Returns a pattern that finds any of phrases, as whole words, in the output of normalizeText.
 * A phrase is the source of a regular expression, where " ~ " allows a few words of the same sentence in between.
 */
export function compilePhrases(phrases: string[]): RegExp {
  const source = phrases.join('|').replaceAll(' ~ ', `(?: [^ .]+){0,${MAX_GAP_WORD_COUNT}} `);
  // Capturing groups would slow every match, and nothing reads them.
  return new RegExp(`(?:^| )(?:${source.replace(/\((?!\?)/g, '(?:')})(?= |$)`);
}
