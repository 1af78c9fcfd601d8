import { hasActivity, type ActivityLog } from './activity';
import type { LocalDate } from './localDate';

export interface PlanPart {
  kind: 'review' | 'lesson' | 'story';
  /** A part is empty when the learner has not done it and it has nothing to offer. */
  status: 'open' | 'done' | 'empty';
}

/** Whether each part has work left to offer: due cards, an unfinished lesson, an unlocked chapter. */
export type PlanAvailability = Record<PlanPart['kind'], { isAvailable: boolean }>;

export function buildDailyPlan(log: ActivityLog, today: LocalDate, availability: PlanAvailability): PlanPart[] {
  return (['review', 'lesson', 'story'] as const).map((kind) => {
    if (hasActivity(log, today, kind)) return { kind, status: 'done' };
    return { kind, status: availability[kind].isAvailable ? 'open' : 'empty' };
  });
}

const MIN_ROUND_SIZE = 20;
const MAX_ROUND_SIZE = 50;

/**
 * The number of cards that completes the day's review. A daily lesson soon makes more than MIN_ROUND_SIZE cards due
 * each day, so the round grows with the backlog: with a fixed size the backlog would never stop growing.
 */
export function computeRoundSize(dueCount: number): number {
  return Math.min(dueCount, MAX_ROUND_SIZE, Math.max(MIN_ROUND_SIZE, Math.ceil((2 * dueCount) / 3)));
}
