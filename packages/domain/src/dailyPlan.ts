import { hasActivity, type ActivityLog } from './activity';
import type { LocalDate } from './localDate';

export interface PlanPart {
  kind: 'review' | 'lesson' | 'story';
  isDone: boolean;
}

/** Whether each part has work left to offer: due cards, an unfinished lesson, an unlocked chapter. */
export type PlanAvailability = Record<PlanPart['kind'], { isAvailable: boolean }>;

export function buildDailyPlan(log: ActivityLog, today: LocalDate, availability: PlanAvailability): PlanPart[] {
  return (['review', 'lesson', 'story'] as const).map((kind) => ({
    kind,
    isDone: hasActivity(log, today, kind) || !availability[kind].isAvailable,
  }));
}
