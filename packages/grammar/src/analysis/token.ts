import type { Features, Nominal } from '../lexicon/inflection';
import { UNKNOWN_ENTRY, type LexiconEntry } from '../lexicon/lexicon';
import type { RawToken } from '../text/tokenizer';
import type { PartOfSpeech } from '../types';

export type Tag = PartOfSpeech | 'punctuation' | 'boundary';

/** A correction of one word rewrites text, word and entry, so that later rules see the corrected sentence. */
export interface Token extends RawToken {
  /** text in lower case. */
  word: string;
  entry: LexiconEntry;
  tag: Tag;
  /** Beyond either end of the sentence these are BOUNDARY, so they are never undefined. */
  previous: Token;
  next: Token;
}

export function createToken({ kind, text, start, end }: RawToken, entry: LexiconEntry, tag: Tag): Token {
  return { kind, text, start, end, word: text.toLowerCase(), entry, tag, previous: BOUNDARY, next: BOUNDARY };
}

/** Has the properties of createToken in the same order, so that V8 gives every token one shape. */
function createBoundary(): Token {
  const unlinked = {} as Token;
  const boundary: Token = {
    kind: 'symbol',
    text: '',
    start: 0,
    end: 0,
    word: '',
    entry: UNKNOWN_ENTRY,
    tag: 'boundary',
    previous: unlinked,
    next: unlinked,
  };
  boundary.previous = boundary;
  boundary.next = boundary;
  return boundary;
}

export const BOUNDARY: Token = createBoundary();

export function linkTokens(tokens: Token[]): void {
  tokens.forEach((token, index) => {
    token.previous = tokens[index - 1] ?? BOUNDARY;
    token.next = tokens[index + 1] ?? BOUNDARY;
  });
}

export type TokenPredicate = (token: Token) => boolean;

/** Lists the tokens from firstToken to lastToken, both included. */
export function listTokens(firstToken: Token, lastToken: Token): Token[] {
  const tokens = [firstToken];
  for (let token = firstToken; token !== lastToken && token.next !== BOUNDARY; token = token.next)
    tokens.push(token.next);
  return tokens;
}

export function isWord(token: Token): boolean {
  return token.kind === 'word';
}

export function isDigits(token: Token): boolean {
  return token.kind === 'number';
}

/** Returns the reading that carries the gender and number of token under its tag. */
export function getNominal({ tag, entry }: Token): Nominal | undefined {
  if (tag === 'noun') return entry.noun ?? entry.adjective;
  if (tag === 'adjective') return entry.adjective;
  return tag === 'determiner' || tag === 'pronoun' ? entry.determiner : undefined;
}

/** A token with no nominal reading has no features, and so agrees with any other. */
export function getFeatures(token: Token): Features {
  return getNominal(token) ?? {};
}

export function isSingular(token: Token): boolean {
  return getNominal(token)?.number === 'singular';
}

export function isPlural(token: Token): boolean {
  return getNominal(token)?.number === 'plural';
}

export function isFeminine(token: Token): boolean {
  return getNominal(token)?.gender === 'feminine';
}

export function getLemma(token: Token): string {
  return (token.tag === 'verb' ? token.entry.verbs[0]?.infinitive : getNominal(token)?.lemma) ?? token.word;
}

export function isPersonNoun(token: Token): boolean {
  return token.tag === 'noun' && token.entry.noun?.isPerson === true;
}
