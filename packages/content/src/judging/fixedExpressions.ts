import { memoize, type TextSpan } from '@coach/domain';
import fixedExpressions from '../../data/language/fixedExpressions.json';

const EXPRESSION_PATTERN = new RegExp(`(?<=^| )(?:${fixedExpressions.join('|')})(?= |$)`, 'g');

/** The spans are of word indexes. */
const listExpressionSpans = memoize((text: string): TextSpan[] =>
  [...text.matchAll(EXPRESSION_PATTERN)].map(({ 0: expression, index }) => {
    const start = text.slice(0, index).split(' ').length - 1;
    return { start, end: start + expression.split(' ').length };
  }),
);

/** Whether the words from startIndex to endIndex hold only a part of a fixed expression, as "feliz" in "feliz cumpleaños". */
export function splitsFixedExpression(words: string[], startIndex: number, endIndex: number): boolean {
  return listExpressionSpans(words.join(' ')).some(({ start, end }) =>
    [startIndex, endIndex].some((index) => index > start && index < end),
  );
}
