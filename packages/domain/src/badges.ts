import type { LearnerEvent } from './events';
import type { LocalDate } from './localDate';
import type { RowUpdate, Table } from './rowUpdate';

/** Stored events hold badge ids, which are built from these names and targets: never change one. */
const BADGE_TARGETS = {
  streak: [3, 7, 14, 30, 100, 365],
  lessons: [1, 25, 100],
  words: [25, 250, 1000],
  reviews: [1, 20, 100],
  chapters: [1, 10, 30],
  mistakes: [1, 5, 15],
  skills: [1, 10, 25],
  scenes: [1, 3, 8],
  exam: [40, 70, 90],
  arcade: [200, 500, 1000],
  capsule: [1, 3, 12],
};

export type BadgeMetric = keyof typeof BADGE_TARGETS;

export interface Badge {
  id: string;
  metric: BadgeMetric;
  target: number;
}

/** By badge id. A badge is kept when its metric falls again. */
export type EarnedBadges = Table<{ date: LocalDate }>;

export const BADGE_METRICS = Object.keys(BADGE_TARGETS) as BadgeMetric[];

export const BADGES: Badge[] = BADGE_METRICS.flatMap((metric) =>
  BADGE_TARGETS[metric].map((target) => ({ id: `${metric}-${target}`, metric, target })),
);

export function listBadgeUpdates(event: LearnerEvent): RowUpdate<{ date: LocalDate }>[] {
  if (event.type !== 'badgeEarned' || !BADGES.some(({ id }) => id === event.badgeId)) return [];
  const date = event.localDate;
  return [{ rowId: event.badgeId, updateRow: (row) => (row && row.date <= date ? row : { date }) }];
}
