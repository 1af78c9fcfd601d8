import { readMap } from '../data/tables';
import { MARKERS } from '../data/wordClasses';
import { UNKNOWN_ENTRY, type Lexicon } from '../lexicon/lexicon';
import { isCapitalized, isUpperCase } from '../text/orthography';
import { tokenizeSentences, type RawToken } from '../text/tokenizer';
import { isSentenceInitial } from './boundaries';
import { isForeignText, isOnlyEnglish } from './language';
import { isIn, isPrecededBy } from './patterns';
import { canBePreposition, hasPerson, isGivenName, isUnrecognized } from './readings';
import { isForeign, isName } from './tags';
import { createToken, isWord, linkTokens, type Token } from './token';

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

const CLOSING_QUOTES = readMap('tables/quotation-marks.tsv', 'opening', 'closing');
const INNER_CAPITAL = /\p{Ll}\p{Lu}/u;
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

function markForeign(token: Token): void {
  token.tag = 'foreign';
  token.entry = UNKNOWN_ENTRY;
}

function isLikelyName(token: Token, lexicon: Lexicon): boolean {
  const { text, entry, previous, next } = token;
  if (INNER_CAPITAL.test(text)) return true;
  if (!isCapitalized(text)) return isGivenName(token) && (isUnrecognized(token) || canBePreposition(previous));
  const followsAbbreviation = isPrecededBy(token, isWord, '.');
  if (!isSentenceInitial(token) || followsAbbreviation || isGivenName(token)) return true;
  if (isIn(token, MARKERS.partyName) && hasPerson(next, '3s')) return true;

  const isPartOfName = isUnrecognized(token) && (isCapitalized(next.text) || isUpperCase(text));
  return isPartOfName || (entry.frequency !== 'core' && lexicon.isProperName(text));
}

function markNames(words: Token[], lexicon: Lexicon): void {
  const isAllCapitals = words.length > 1 && words.every((token) => token.text === token.text.toUpperCase());
  for (const token of words) {
    if (!isForeign(token) && (isAllCapitals ? isUnrecognized(token) : isLikelyName(token, lexicon))) token.tag = 'name';
  }
}

/** Marks runs of two or more English words, such as an unquoted title. */
function markEnglishPhrases(words: Token[], lexicon: Lexicon): void {
  const isEnglish = (token: Token): boolean => isOnlyEnglish(token, lexicon);
  words
    .filter((token) => !isName(token) && isEnglish(token) && (isEnglish(token.previous) || isEnglish(token.next)))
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
