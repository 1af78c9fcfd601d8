import type { MistakePattern } from '@coach/domain';
import {
  findNextToken,
  findPreviousToken,
  getLemma,
  hasPreviousToken,
  isAnyOf,
  isCourseName,
  isIn,
  listTokens,
  type Token,
} from '../analysis';
import { ADJECTIVES, CONJUNCTIONS } from '../data/wordClasses';

const MIN_ITEM_COUNT = 3;
/** One school subject never modifies another, so two of them already make a list. */
const MIN_COURSE_NAME_COUNT = 2;

/** Whether token can name a thing with no determiner. A colour does so only after the noun "color". */
function canBeListItem(token: Token): boolean {
  const { isListed, noun, adjective } = token.entry;
  if (isIn(token, ADJECTIVES.color)) return hasPreviousToken(token, (candidate) => getLemma(candidate) === 'color');
  return isCourseName(token) || (isListed && noun !== undefined && !adjective);
}

function findListEdge(item: Token, direction: 'previous' | 'next'): Token {
  const isEdge = (token: Token): boolean => !isAnyOf(token[direction], canBeListItem, CONJUNCTIONS.listing);
  if (isEdge(item)) return item;
  return direction === 'previous' ? findPreviousToken(item, isEdge) : findNextToken(item, isEdge);
}

function isListItem(token: Token): boolean {
  if (!canBeListItem(token)) return false;
  const items = listTokens(findListEdge(token, 'previous'), findListEdge(token, 'next')).filter(canBeListItem);
  return items.length >= MIN_ITEM_COUNT || items.filter(isCourseName).length >= MIN_COURSE_NAME_COUNT;
}

/** Whether an agreement finding takes an item of a list, which has no commas in a transcript, for a modifier. */
export function isMisreadList(pattern: MistakePattern, tokens: Token[]): boolean {
  return (pattern === 'agreement.gender' || pattern === 'agreement.number') && tokens.some(isListItem);
}
