/** A range of UTF-16 code units; end is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}

interface TextSegment<Span> {
  text: string;
  start: number;
  span?: Span;
}

/** Splits text into the parts inside and between spans, which must be sorted and must not overlap. */
export function splitBySpans<Span extends TextSpan>(text: string, spans: Span[]): TextSegment<Span>[] {
  const segments: TextSegment<Span>[] = [];
  let offset = 0;
  for (const span of spans) {
    if (span.start > offset) segments.push({ text: text.slice(offset, span.start), start: offset });
    segments.push({ text: text.slice(span.start, span.end), start: span.start, span });
    offset = span.end;
  }
  if (offset < text.length) segments.push({ text: text.slice(offset), start: offset });
  return segments;
}

export function applyFixes(text: string, fixes: (TextSpan & { fix: string })[]): string {
  return splitBySpans(text, fixes)
    .map((segment) => segment.span?.fix ?? segment.text)
    .join('');
}

const SENTENCE_TERMINATORS = '.!?\n';
const MAX_CONTEXT_LENGTH = 200;

/** The sentence that holds span. In text with no punctuation it extends about MAX_CONTEXT_LENGTH each way. */
export function findSentenceSpan(text: string, span: TextSpan): TextSpan {
  const isBoundary = (index: number, distance: number): boolean =>
    SENTENCE_TERMINATORS.includes(text.charAt(index)) ||
    (distance >= MAX_CONTEXT_LENGTH && text.charAt(index) === ' ') ||
    distance >= 2 * MAX_CONTEXT_LENGTH;

  let { start, end } = span;
  while (start > 0 && !isBoundary(start - 1, span.start - start)) start--;
  while (end < text.length && !isBoundary(end, end - span.end)) end++;
  return { start, end: Math.min(end + 1, text.length) };
}

/** The sentence that holds span, as written and with every fix inside it applied. */
export function getCorrectedSentence(
  text: string,
  fixes: (TextSpan & { fix: string })[],
  span: TextSpan,
): { text: string; correctedText: string } {
  const { start, end } = findSentenceSpan(text, span);
  const sentence = text.slice(start, end);
  const sentenceFixes = fixes
    .filter((fix) => start <= fix.start && fix.end <= end)
    .map((fix) => ({ ...fix, start: fix.start - start, end: fix.end - start }));
  return { text: sentence.trim(), correctedText: applyFixes(sentence, sentenceFixes).trim() };
}
