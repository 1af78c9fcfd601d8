import { MARKERS, PUNCTUATION } from '../data/wordClasses';

export interface RawToken {
  kind: 'word' | 'number' | 'symbol';
  /** The token in Unicode NFC. start and end are UTF-16 offsets into the text as it was passed. */
  text: string;
  start: number;
  end: number;
}

// The quantifiers of the address patterns are bounded so that a long run of letters is scanned in linear time.
const ADDRESS = String.raw`(?:https?://|www\.|[@#])\S+|[\w.+-]{1,64}@[\w.-]+\w|[\w-]{1,64}\.(?:com|org|net|edu)\b`;
const NUMBER = String.raw`\p{N}+(?:[.,:/]\p{N}+)*[\p{L}\p{N}]*`;
const WORD = String.raw`\p{L}[\p{L}\p{M}\p{N}\u00ad]*(?:['’@]\p{L}[\p{L}\p{M}]*)*`;
const TOKEN_PATTERN = new RegExp(`${ADDRESS}|(${NUMBER})|(${WORD})|[^\\s\\u200b]`, 'gu');

const LINE_BREAK = /[\r\n]/;

function isAbbreviation(token: RawToken | undefined): boolean {
  return token?.kind === 'word' && (token.text.length === 1 || MARKERS.abbreviation.has(token.text.toLowerCase()));
}

function createRawToken(match: RegExpExecArray): RawToken {
  const [source, number, word] = match;
  const kind = word ? 'word' : number ? 'number' : 'symbol';
  const text = word ? source.replaceAll('\u00ad', '').normalize('NFC') : source;
  return { kind, text, start: match.index, end: match.index + source.length };
}

/** Splits text into sentences of tokens. A sentence ends at a line break or after its closing punctuation. */
export function tokenizeSentences(text: string): RawToken[][] {
  const sentences: RawToken[][] = [];
  let sentence: RawToken[] = [];
  let isTerminated = false;

  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const token = createRawToken(match);
    const previousToken = sentence.at(-1);
    const gap = text.slice(previousToken?.end ?? token.start, token.start);
    const closesSentence = gap === '' && PUNCTUATION.trailing.has(token.text);
    if (LINE_BREAK.test(gap) || (isTerminated && !closesSentence)) {
      sentences.push(sentence);
      sentence = [];
      isTerminated = false;
    }
    sentence.push(token);
    if (PUNCTUATION.terminalOrEllipsis.has(token.text))
      isTerminated = token.text !== '.' || !isAbbreviation(previousToken);
    if (token.text === ',') isTerminated = false;
  }
  return sentence.length > 0 ? [...sentences, sentence] : sentences;
}
