import { CONJUNCTIONS, PUNCTUATION } from '../data/wordClasses';
import { isIn } from './patterns';
import { isBoundary, isConjunction } from './tags';
import type { Token } from './token';

/** Whether token is punctuation or lies beyond the sentence. */
export function isDelimiter(token: Token): boolean {
  return token.kind === 'symbol';
}

export function isClauseBoundary(token: Token): boolean {
  return isDelimiter(token) || isConjunction(token);
}

export function isSentenceEnd(token: Token): boolean {
  return isBoundary(token) || isIn(token, PUNCTUATION.terminal);
}

export function isCoordinator(token: Token): boolean {
  return isIn(token, CONJUNCTIONS.coordinating);
}

export function isListSeparator(token: Token): boolean {
  return token.word === ',' || isCoordinator(token);
}

export function isFirstToken(token: Token): boolean {
  return isBoundary(token.previous);
}

/** Whether a capital letter on token is explained by its position. */
export function isSentenceInitial({ previous }: Token): boolean {
  if (previous.word === '(') return isFirstToken(previous);
  return isDelimiter(previous) && !isIn(previous, PUNCTUATION.internal);
}
