import type { TextSpan } from '@coach/domain';

/** A line break, or the space between final punctuation and a word that does not start in lower case. */
const SENTENCE_BOUNDARY = /\s*\n\s*|(?<=[.!?…]["»”]?)(?<!\b(?:Sra?|Dra?)\.)\s+(?![—\s]*\p{Ll})/u;

export function findSentences(text: string): (TextSpan & { text: string })[] {
  let end = 0;
  return text
    .trim()
    .split(SENTENCE_BOUNDARY)
    .filter(Boolean)
    .map((sentence) => {
      const start = text.indexOf(sentence, end);
      end = start + sentence.length;
      return { text: sentence, start, end };
    });
}
