import { memoize, type TextSpan } from '@coach/domain';
import adverbials from '../../data/language/adverbials.json';
import { createPhrasePattern, listPhraseSpans } from './words';

const ADVERBIAL_PATTERNS = adverbials.map(createPhrasePattern);

/** The word indexes of the adverbials in text that can move within their clause. */
export const listAdverbialSpans = memoize((text: string): TextSpan[] =>
  ADVERBIAL_PATTERNS.flatMap((pattern) => listPhraseSpans(text, pattern)),
);

export function startsAdverbial(words: string[], index: number): boolean {
  return listAdverbialSpans(words.join(' ')).some(({ start }) => start === index);
}
