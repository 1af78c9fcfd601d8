import { isForeign, isIn, isName, isWord, listTokens, substituteVerb, type Token } from '../analysis';
import { DETERMINERS } from '../data/wordClasses';
import { CONTRACTIONS } from '../lexicon/functionWords';

/** Replaces the tokens from firstToken to lastToken, both included. */
export interface Edit {
  firstToken: Token;
  lastToken: Token;
  replacement: string | undefined;
  alternatives?: string[];
  /** The same insertion, made from the neighbouring token. It is used when firstToken has an error of its own. */
  fallback?: Edit;
}

/** Returns token as it is written inside a sentence: only a name keeps its capital letter. */
export function getInlineText(token: Token): string {
  return isName(token) || isForeign(token) ? token.text : token.word;
}

export function getPhraseText(firstToken: Token, lastToken: Token): string {
  return listTokens(firstToken, lastToken).map(getInlineText).join(' ').replaceAll(' ,', ',');
}

export function replaceTokens(
  firstToken: Token,
  lastToken: Token,
  replacement: string | undefined,
  alternatives?: string[],
): Edit {
  return { firstToken, lastToken, replacement, alternatives };
}

export function replaceToken(token: Token, replacement: string | undefined, alternatives?: string[]): Edit {
  return replaceTokens(token, token, replacement, alternatives);
}

/** Replaces verb with the same tense and person of infinitive. */
export function replaceVerb(verb: Token, infinitive: string): Edit {
  return replaceToken(verb, substituteVerb(verb, infinitive));
}

function findContraction(word: string, nextToken: Token): string | undefined {
  return getInlineText(nextToken) === 'el' ? CONTRACTIONS.get(word) : undefined;
}

/** Inserts word before token, contracted to "al" or "del" where Spanish requires it. */
export function prependWord(word: string | undefined, token: Token): Edit {
  const contraction = word && findContraction(word, token);
  if (!word || contraction) return replaceToken(token, contraction);
  const fallback = isWord(token.previous) ? appendWord(token.previous, word) : undefined;
  return { ...replaceToken(token, `${word} ${getInlineText(token)}`), fallback };
}

export function appendWord(token: Token, word: string): Edit {
  return replaceToken(token, `${getInlineText(token)} ${word}`);
}

/** Replaces the preposition in token, which may be contracted with an article before or after the edit. */
export function replacePreposition(token: Token, preposition: string): Edit {
  if (isIn(token, DETERMINERS.contracted))
    return replaceToken(token, CONTRACTIONS.get(preposition) ?? `${preposition} el`);
  const contraction = findContraction(preposition, token.next);
  return contraction ? replaceTokens(token, token.next, contraction) : replaceToken(token, preposition);
}

/** The span includes the word before token, so that the replacement is never empty. */
export function deleteToken(token: Token): Edit {
  return replaceTokens(token.previous, token, getInlineText(token.previous));
}

/** Deletes token where no word may precede it. The span includes the word after it instead. */
export function deleteLeadingToken(token: Token): Edit {
  return replaceTokens(token, token.next, token.next.word);
}
