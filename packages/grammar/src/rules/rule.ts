import type { MistakePattern, UiLang } from '@coach/domain';
import type { Passage } from '../analysis/sentences';
import { listTokens, type Tag, type Token } from '../analysis/token';
import { CONTRACTIONS } from '../lexicon/functionWords';
import type { Lexicon } from '../lexicon/lexicon';
import type { Speller } from '../spelling/speller';
import type { CheckOptions } from '../types';

/** A clause that completes "Use X instead of Y: …", with no capital letter and no full stop. */
export type Reason = Record<UiLang, string>;

export interface Finding {
  pattern: MistakePattern;
  first: Token;
  /** Defaults to first. */
  last?: Token;
  /** The finding is dropped when this is undefined or empty, as when a verb lacks the required form. */
  replacement: string | undefined;
  alternatives?: string[];
  reason: Reason;
}

export interface RuleContext {
  lexicon: Lexicon;
  speller: Speller;
  passage: Passage;
  /** The few passages before passage, as the rules corrected them. */
  earlierPassages: Passage[];
  mode: CheckOptions['mode'];
}

export interface Rule {
  check(token: Token, context: RuleContext): Finding | undefined;
  /** The tags of the tokens that check is called for. Without them it is called for every token. */
  tags?: Tag[];
}

/** Returns token as it is written inside a sentence: only a name keeps its capital letter. */
export function getInlineText(token: Token): string {
  return token.tag === 'name' || token.tag === 'foreign' ? token.text : token.word;
}

export function getPhraseText(first: Token, last: Token): string {
  return listTokens(first, last).map(getInlineText).join(' ').replaceAll(' ,', ',');
}

/** Returns token preceded by preposition, contracted to al or del where Spanish requires it. */
export function prependPreposition(preposition: string, token: Token): string {
  const text = getInlineText(token);
  const contraction = text === 'el' ? CONTRACTIONS.get(preposition) : undefined;
  return contraction ?? `${preposition} ${text}`;
}

/** Replaces the preposition in token, which may be contracted with an article or come to be so. */
export function replacePreposition(token: Token, preposition: string): Pick<Finding, 'first' | 'last' | 'replacement'> {
  if (token.word === 'al' || token.word === 'del') {
    return { first: token, replacement: prependPreposition(preposition, { ...token, word: 'el' }) };
  }
  const contraction = prependPreposition(preposition, token.next);
  return contraction.includes(' ')
    ? { first: token, replacement: preposition }
    : { first: token, last: token.next, replacement: contraction };
}

/** Deletes token. The span includes the word before it, so that the replacement is never empty. */
export function deleteToken(token: Token): Pick<Finding, 'first' | 'last' | 'replacement'> {
  return { first: token.previous, last: token, replacement: getInlineText(token.previous) };
}
