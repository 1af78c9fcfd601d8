import { ADVERBS, CONJUNCTIONS } from '../data/wordClasses';
import { findNextClauseVerb } from './clauses';
import { isPlainDeterminer } from './nounPhrases';
import { findPreviousToken, findRunStart, isAnyOf, skipForward } from './patterns';
import { isAdjective, isAdverb, isClitic, isForeign, isName, isNoun, isNumeral, isUnknown, isVerb } from './tags';
import type { Token } from './token';
import { isFiniteVerb, isInfinitive } from './verbs';

function isInsideItem(token: Token): boolean {
  return isAnyOf(token, isNoun, isAdjective, isPlainDeterminer, isNumeral, isUnknown, isForeign, isName);
}

function separatesItems(token: Token): boolean {
  return isAnyOf(token, ',', 'ni', CONJUNCTIONS.listing, ADVERBS.particularizing);
}

/** Returns the start of the item before the one that opens at firstToken. An item is a noun phrase or an infinitive. */
export function findPreviousItem(firstToken: Token): Token | undefined {
  const separator = findRunStart(firstToken, separatesItems);
  if (separator === firstToken) return undefined;
  // After an adverb, the noun is the object of the infinitive: leer, especialmente novelas.
  if (isInfinitive(separator.previous)) return isAdverb(firstToken.previous) ? undefined : separator.previous;
  const itemStart = findRunStart(separator, isInsideItem);
  return itemStart === separator ? undefined : itemStart;
}

const MAX_ITEM_COUNT = 10;

/** Returns the start of the list that has an item at firstToken, or firstToken when no item precedes it. */
export function findListStart(firstToken: Token): Token {
  let listStart = firstToken;
  for (let itemCount = 0; itemCount < MAX_ITEM_COUNT; itemCount++) {
    const previousItem = findPreviousItem(listStart);
    if (!previousItem) break;
    listStart = previousItem;
  }
  return listStart;
}

/** Whether the phrase at firstToken is a later item of a list, and not a subject, a vocative or an apposition. */
export function continuesList(firstToken: Token): boolean {
  if (!findPreviousItem(firstToken) || findNextClauseVerb(firstToken)) return false;
  const itemEnd = skipForward(firstToken, isInsideItem);
  return firstToken.previous.word === ','
    ? separatesItems(itemEnd) && !isFiniteVerb(skipForward(itemEnd, separatesItems, isClitic, isAdverb))
    : itemEnd.word !== 'que';
}

/** Returns the first verb of the list of infinitives that infinitive belongs to: quiero nadar en el mar y descansar. */
export function findFirstInfinitive(infinitive: Token): Token {
  const opensList = (token: Token): boolean =>
    isVerb(token) && !(isInfinitive(token) && separatesItems(token.previous));
  const firstVerb = opensList(infinitive) ? infinitive : findPreviousToken(infinitive, opensList);
  return isInfinitive(firstVerb) ? firstVerb : infinitive;
}
