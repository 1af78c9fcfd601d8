import { WordClass, type PhraseClass } from '../data/wordClasses';
import { isVerb } from './tags';
import { BOUNDARY, getLemma, type Token, type TokenPredicate } from './token';

/** Describes one token: a word, an infinitive that stands for all its forms, a word class or a predicate. */
export type TokenPattern = string | WordClass | TokenPredicate;

/** One token for each pattern. */
type MatchedTokens<Patterns extends TokenPattern[]> = { [Index in keyof Patterns]: Token };

interface PhraseMatch {
  text: string;
  lastToken: Token;
}

/** Bounds every scan, which keeps checking time linear in the length of a sentence. */
const MAX_SCAN_DISTANCE = 15;

export function isIn(token: Token, wordClass: WordClass): boolean {
  switch (wordClass.matchBy) {
    case 'form':
      return wordClass.has(token.word);
    case 'lemma':
      return wordClass.has(getLemma(token));
    case 'infinitive':
      return isVerb(token) && canBeFormOf(token, wordClass);
  }
}

/** Whether token has a reading as verbs, which is one infinitive or a class of them, whatever its tag. */
export function canBeFormOf({ entry }: Token, verbs: string | WordClass): boolean {
  return entry.verbs.some(({ infinitive }) =>
    typeof verbs === 'string' ? infinitive === verbs : verbs.has(infinitive),
  );
}

export function isFormOf(token: Token, infinitive: string): boolean {
  return isVerb(token) && canBeFormOf(token, infinitive);
}

function matchesPattern(token: Token, pattern: TokenPattern): boolean {
  if (typeof pattern === 'string') return token.word === pattern || isFormOf(token, pattern);
  return typeof pattern === 'function' ? pattern(token) : isIn(token, pattern);
}

function matchesAny(token: Token, patterns: TokenPattern[]): boolean {
  for (const pattern of patterns) {
    if (matchesPattern(token, pattern)) return true;
  }
  return false;
}

export function isAnyOf(token: Token, ...patterns: TokenPattern[]): boolean {
  return matchesAny(token, patterns);
}

export function anyOf(...patterns: TokenPattern[]): TokenPredicate {
  return (token) => matchesAny(token, patterns);
}

export function noneOf(...patterns: TokenPattern[]): TokenPredicate {
  return (token) => !matchesAny(token, patterns);
}

export const ANY_TOKEN: TokenPredicate = () => true;

/** Returns the consecutive tokens from firstToken on, when each matches its pattern. */
export function matchSequence<Patterns extends TokenPattern[]>(
  firstToken: Token,
  patterns: Patterns,
): MatchedTokens<Patterns> | undefined {
  const tokens: Token[] = [];
  let token = firstToken;
  for (const pattern of patterns) {
    if (!matchesPattern(token, pattern)) return undefined;
    tokens.push(token);
    token = token.next;
  }
  return tokens as MatchedTokens<Patterns>;
}

/** Returns the tokens right after origin when they match patterns, or else an empty array. */
export function matchAfter<Patterns extends TokenPattern[]>(
  origin: Token,
  ...patterns: Patterns
): MatchedTokens<Patterns> | [] {
  return matchSequence(origin.next, patterns) ?? [];
}

function matchSequenceEndingAt<Patterns extends TokenPattern[]>(
  lastToken: Token,
  patterns: Patterns,
): MatchedTokens<Patterns> | undefined {
  const tokens: Token[] = [];
  let token = lastToken;
  for (let index = patterns.length - 1; index >= 0; index--) {
    if (!matchesPattern(token, patterns[index] ?? ANY_TOKEN)) return undefined;
    tokens.unshift(token);
    token = token.previous;
  }
  return tokens as MatchedTokens<Patterns>;
}

/** Returns the tokens right before origin when they match patterns, or else an empty array. Both are in text order. */
export function matchBefore<Patterns extends TokenPattern[]>(
  origin: Token,
  ...patterns: Patterns
): MatchedTokens<Patterns> | [] {
  return matchSequenceEndingAt(origin.previous, patterns) ?? [];
}

export function isFollowedBy(origin: Token, ...patterns: TokenPattern[]): boolean {
  return matchSequence(origin.next, patterns) !== undefined;
}

/** patterns are in text order, so the last one describes the token next to origin. */
export function isPrecededBy(origin: Token, ...patterns: TokenPattern[]): boolean {
  return matchSequenceEndingAt(origin.previous, patterns) !== undefined;
}

/** Returns the longest of phrases that begins at firstToken. */
export function matchPhrase(firstToken: Token, phrases: PhraseClass): PhraseMatch | undefined {
  for (const words of phrases.get(firstToken.word) ?? []) {
    const lastToken = matchSequence(firstToken, words)?.at(-1);
    if (lastToken) return { text: words.join(' '), lastToken };
  }
  return undefined;
}

/** Whether one of phrases ends at lastToken. */
export function endsPhraseOf(lastToken: Token, phrases: PhraseClass): boolean {
  const startsPhrase = (token: Token): boolean => matchPhrase(token, phrases)?.lastToken === lastToken;
  return startsPhrase(lastToken) || hasPreviousToken(lastToken, startsPhrase);
}

function scanTokens(origin: Token, direction: 'previous' | 'next', pattern: TokenPattern, maxDistance: number): Token {
  let token = origin[direction];
  for (let distance = 0; distance < maxDistance && token !== BOUNDARY; distance++) {
    if (matchesPattern(token, pattern)) return token;
    token = token[direction];
  }
  return BOUNDARY;
}

/** Returns the nearest token before origin that matches pattern, or BOUNDARY. */
export function findPreviousToken(origin: Token, pattern: TokenPattern, maxDistance = MAX_SCAN_DISTANCE): Token {
  return scanTokens(origin, 'previous', pattern, maxDistance);
}

/** Returns the nearest token after origin that matches pattern, or BOUNDARY. */
export function findNextToken(origin: Token, pattern: TokenPattern, maxDistance = MAX_SCAN_DISTANCE): Token {
  return scanTokens(origin, 'next', pattern, maxDistance);
}

export function hasPreviousToken(origin: Token, pattern: TokenPattern, maxDistance?: number): boolean {
  return findPreviousToken(origin, pattern, maxDistance) !== BOUNDARY;
}

export function hasNextToken(origin: Token, pattern: TokenPattern, maxDistance?: number): boolean {
  return findNextToken(origin, pattern, maxDistance) !== BOUNDARY;
}

/** Returns the nearest token after origin that matches none of skippedPatterns. */
export function skipForward(origin: Token, ...skippedPatterns: TokenPattern[]): Token {
  return findNextToken(origin, noneOf(...skippedPatterns));
}

/** Returns the nearest token before origin that matches none of skippedPatterns. */
export function skipBackward(origin: Token, ...skippedPatterns: TokenPattern[]): Token {
  return findPreviousToken(origin, noneOf(...skippedPatterns));
}

/** Returns the first of the consecutive tokens that match pattern right before origin, or origin when none does. */
export function findRunStart(origin: Token, pattern: TokenPattern): Token {
  if (!matchesPattern(origin.previous, pattern)) return origin;
  return findPreviousToken(origin, (token) => !matchesPattern(token.previous, pattern));
}
