import { normalizeForSearch } from '@coach/spanish';
import phrases from './clarificationWords.json';

/** The longest term that a candidate asks the meaning of. */
const MAX_TERM_WORD_COUNT = 4;
const REQUEST_WORDS = new Set([...phrases.neutral, ...phrases.rephrase, ...phrases.repeat].flatMap(splitWords));

function splitWords(text: string): string[] {
  return text.split(' ').filter(Boolean);
}

function hasOnlyRequestWords(text: string): boolean {
  return splitWords(text).every((word) => REQUEST_WORDS.has(word));
}

function asksForDefinition(paddedText: string): boolean {
  return phrases.definition.some((phrase) => {
    const [prefix = '', term] = paddedText.split(` ${phrase} `);
    return term !== undefined && hasOnlyRequestWords(prefix) && splitWords(term).length <= MAX_TERM_WORD_COUNT;
  });
}

/**
 * A turn that asks to hear the question again, or in other words, is not an answer. It must say nothing else: one word
 * of content makes it an answer, as "el curso" does after "podría repetir".
 */
export function findClarificationRequest(text: string): 'repeat' | 'rephrase' | undefined {
  const normalizedText = normalizeForSearch(text);
  const paddedText = ` ${normalizedText} `;
  const containsAny = (list: string[]): boolean => list.some((phrase) => paddedText.includes(` ${phrase} `));

  if (asksForDefinition(paddedText)) return 'rephrase';
  if (!hasOnlyRequestWords(normalizedText)) return undefined;
  if (containsAny(phrases.rephrase)) return 'rephrase';
  const isInterjection = phrases.repeatWhenAlone.includes(normalizedText.replace(/ por favor$/, ''));
  return isInterjection || containsAny(phrases.repeat) ? 'repeat' : undefined;
}
