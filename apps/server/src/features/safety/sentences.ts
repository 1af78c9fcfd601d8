import { readLines } from '../../readLines';

const ABBREVIATIONS = readLines(new URL('data/abbreviations.txt', import.meta.url));
/** An abbreviation, an initial, or the number of a list item, with its full stop. */
const INNER_STOP_PATTERN = new RegExp(`(?:(?<![\\p{L}.-])(?:${ABBREVIATIONS.join('|')}|\\p{L})|^\\s*\\d+)\\.$`, 'iu');
/** A terminator counts only once the next word has begun, since the stream may have stopped inside "3.50". */
const SENTENCE_END_PATTERN = /[.!?…]["»”)]*(?=\s+[^\s\p{Ll}])|\S(?=[^\S\n]*\n\s*\S)/gu;

function findSentenceEndIndex(text: string): number | undefined {
  return [...text.matchAll(SENTENCE_END_PATTERN)]
    .map((match) => match.index + match[0].length)
    .find((endIndex) => !INNER_STOP_PATTERN.test(text.slice(0, endIndex)));
}

/** Regroups a stream of text into sentences, which join to the same text. */
export async function* splitSentences(deltas: AsyncIterable<string>): AsyncGenerator<string> {
  let pendingText = '';
  for await (const delta of deltas) {
    pendingText += delta;
    for (let endIndex = findSentenceEndIndex(pendingText); endIndex; endIndex = findSentenceEndIndex(pendingText)) {
      yield pendingText.slice(0, endIndex);
      pendingText = pendingText.slice(endIndex);
    }
  }
  if (pendingText) yield pendingText;
}
