import { findGlosses, findWordSpans } from '@coach/content';

const MIN_LENGTH_SHARE = 0.75;
const MIN_SPANISH_SHARE = 0.6;
const SAMPLE_WORD_COUNT = 40;

export type WritingWarning = 'notSpanish' | 'tooShort';

/** Why text would get a low mark whatever its quality. */
export function findWritingWarning(text: string, targetWordCount: number): WritingWarning | undefined {
  const words = findWordSpans(text).map(({ start, end }) => text.slice(start, end));
  const sampleWords = words.slice(0, SAMPLE_WORD_COUNT);
  const spanishWordCount = sampleWords.filter((word) => findGlosses(word).length > 0).length;
  if (spanishWordCount < MIN_SPANISH_SHARE * sampleWords.length) return 'notSpanish';
  return words.length < MIN_LENGTH_SHARE * targetWordCount ? 'tooShort' : undefined;
}
