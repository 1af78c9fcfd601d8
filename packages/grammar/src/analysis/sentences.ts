import { UNKNOWN_ENTRY, type Lexicon } from '../lexicon/lexicon';
import { getGivenNameGender } from '../lexicon/names';
import { isCapitalized, isUpperCase } from '../text/orthography';
import { tokenizeSentences, type RawToken } from '../text/tokenizer';
import { createWordMap } from '../text/wordLists';
import { isEnglishMarker, isForeignText } from './language';
import { createToken, isSentenceInitial, linkTokens, type Token } from './token';

/** A run of Spanish tokens that the rules check as a unit. */
export interface Passage {
  tokens: Token[];
  /** A Spanish quotation inside a sentence in another language. */
  isQuotation: boolean;
  /** Whether the passage opens the text or follows a full stop that ends no abbreviation. */
  followsFullStop: boolean;
}

export interface Sentence {
  tokens: Token[];
  isSpanish: boolean;
  passages: Passage[];
}

const CLOSING_QUOTES = createWordMap(`":" “:” «:» ‘:’ ':' *:*`);
/** A shorter quotation mentions words and does not use them. */
const MIN_QUOTATION_WORD_COUNT = 3;
const MAX_ABBREVIATION_LENGTH = 3;

function lookUpToken(rawToken: RawToken, lexicon: Lexicon): Token {
  if (rawToken.kind === 'word') return createToken(rawToken, lexicon.getEntry(rawToken.text.toLowerCase()), 'unknown');
  return createToken(rawToken, UNKNOWN_ENTRY, rawToken.kind === 'number' ? 'numeral' : 'punctuation');
}

/** An unclosed quotation runs to the end of the sentence. */
function splitQuotations(tokens: Token[]): { frame: Token[]; quotations: Token[][] } {
  const frame: Token[] = [];
  const quotations: Token[][] = [];
  let closingQuote: string | undefined;
  for (const token of tokens) {
    if (token.text === closingQuote) {
      closingQuote = undefined;
    } else if (closingQuote) {
      quotations.at(-1)?.push(token);
    } else {
      closingQuote = CLOSING_QUOTES.get(token.text);
      if (closingQuote) quotations.push([]);
      else frame.push(token);
    }
  }
  return { frame, quotations };
}

function isWord(token: Token): boolean {
  return token.kind === 'word';
}

function markForeign(token: Token): void {
  token.tag = 'foreign';
  token.entry = UNKNOWN_ENTRY;
}

function isName(token: Token, lexicon: Lexicon): boolean {
  if (!isCapitalized(token.text)) {
    return (
      getGivenNameGender(token.word) !== undefined &&
      (token.entry.frequency === 'unknown' || token.previous.entry.wordClass === 'preposition')
    );
  }
  const followsAbbreviation = token.previous.word === '.' && isWord(token.previous.previous);
  if (!isSentenceInitial(token) || followsAbbreviation) return true;

  const { frequency } = token.entry;
  const isPartOfName = frequency === 'unknown' && (isCapitalized(token.next.text) || isUpperCase(token.text));
  return (
    isPartOfName ||
    getGivenNameGender(token.word) !== undefined ||
    (frequency !== 'core' && lexicon.isProperName(token.text))
  );
}

function markNames(words: Token[], lexicon: Lexicon): void {
  const isAllCapitals = words.length > 1 && words.every((token) => token.text === token.text.toUpperCase());
  for (const token of words) {
    if (token.tag === 'foreign') continue;
    const isBrandName = /\p{Ll}\p{Lu}/u.test(token.text);
    if (isAllCapitals ? token.entry.frequency === 'unknown' : isBrandName || isName(token, lexicon)) token.tag = 'name';
  }
}

/** Marks runs of two or more English words, such as an unquoted title. */
function markEnglishPhrases(words: Token[], lexicon: Lexicon): void {
  const isEnglish = ({ kind, word, entry }: Token): boolean =>
    kind === 'word' && (isEnglishMarker(word) || (entry.frequency === 'unknown' && lexicon.isEnglishWord(word)));
  const isPhraseWord = (token: Token): boolean => token.tag !== 'name' && isEnglish(token);
  words
    .filter((token) => isPhraseWord(token) && (isEnglish(token.previous) || isEnglish(token.next)))
    .forEach(markForeign);
}

function createPassage(tokens: Token[], position: Omit<Passage, 'tokens'>, lexicon: Lexicon): Passage {
  const words = tokens.filter(isWord);
  linkTokens(tokens);
  markNames(words, lexicon);
  markEnglishPhrases(words, lexicon);
  return { tokens, ...position };
}

function createSentence(tokens: Token[], followsFullStop: boolean, lexicon: Lexicon): Sentence {
  const { frame, quotations } = splitQuotations(tokens);
  const hasFrame = frame.some(isWord);
  const isSpanish = !isForeignText(hasFrame ? frame : tokens, lexicon);
  const spanishQuotations: Token[][] = [];
  for (const quotation of quotations) {
    const words = quotation.filter(isWord);
    const isMention = hasFrame && words.length < MIN_QUOTATION_WORD_COUNT;
    if (isMention || isForeignText(words, lexicon)) words.forEach(markForeign);
    else spanishQuotations.push(quotation);
  }
  if (isSpanish) {
    return { tokens, isSpanish, passages: [createPassage(tokens, { isQuotation: false, followsFullStop }, lexicon)] };
  }

  frame.filter(isWord).forEach(markForeign);
  return {
    tokens,
    isSpanish,
    passages: spanishQuotations.map((quotation) =>
      createPassage(quotation, { isQuotation: true, followsFullStop: false }, lexicon),
    ),
  };
}

function endsWithFullStop(rawTokens: RawToken[]): boolean {
  return rawTokens.at(-1)?.text === '.' && (rawTokens.at(-2)?.text.length ?? 0) > MAX_ABBREVIATION_LENGTH;
}

/** Splits text into sentences and tags their punctuation, numbers, names and foreign words. */
export function parseSentences(text: string, lexicon: Lexicon): Sentence[] {
  return tokenizeSentences(text).map((rawTokens, index, sentences) => {
    const previousSentence = sentences[index - 1];
    const tokens = rawTokens.map((rawToken) => lookUpToken(rawToken, lexicon));
    return createSentence(tokens, !previousSentence || endsWithFullStop(previousSentence), lexicon);
  });
}
