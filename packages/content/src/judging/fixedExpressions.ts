import { memoize, type TextSpan } from '@coach/domain';
import fixedExpressions from '../../data/language/fixedExpressions.json';
import { createPhrasePattern, listPhraseSpans } from './words';

const EXPRESSION_PATTERN = createPhrasePattern(fixedExpressions.join('|'));

const listExpressionSpans = memoize((text: string): TextSpan[] => listPhraseSpans(text, EXPRESSION_PATTERN));

/** Whether the words from startIndex to endIndex hold only a part of a fixed expression, as "feliz" in "feliz cumpleaños". */
export function splitsFixedExpression(words: string[], startIndex: number, endIndex: number): boolean {
  return listExpressionSpans(words.join(' ')).some(({ start, end }) =>
    [startIndex, endIndex].some((index) => index > start && index < end),
  );
}
