import { getGradeCounts, hasActivity, type ActivityDay } from './activity';
import type { EventDraft } from './events';

const MIN_ROUND_SIZE = 20;
const MAX_ROUND_SIZE = 50;

/**
 * The number of cards that completes the day's review. A daily lesson soon makes more than MIN_ROUND_SIZE cards due
 * each day, so the round grows with the backlog: with a fixed size the backlog would never stop growing.
 */
function computeRoundSize(dueCount: number): number {
  return Math.min(dueCount, MAX_ROUND_SIZE, Math.max(MIN_ROUND_SIZE, Math.ceil((2 * dueCount) / 3)));
}

/** The cards to review next: the rest of the day's round, or a new round when none is in progress. */
export function countRoundCards(day: ActivityDay | undefined, dueCount: number): number {
  if (!day?.roundSize || hasActivity(day, 'review')) return computeRoundSize(dueCount);
  return Math.min(dueCount, day.roundSize - getGradeCounts(day).gradeCount);
}

/** Stores the size of the day's round when remainingCount more grades end it sooner than the stored size does. */
export function listRoundSizeDrafts(day: ActivityDay | undefined, remainingCount: number): EventDraft[] {
  const cardCount = getGradeCounts(day).gradeCount + remainingCount;
  return cardCount > 0 && cardCount < (day?.roundSize ?? Infinity) ? [{ type: 'reviewRoundSized', cardCount }] : [];
}
