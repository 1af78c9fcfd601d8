import type { Completion, Completions } from './activity';
import type { ActivityKind, LearnerEvent } from './events';
import type { LocalDate } from './localDate';
import { isMistakeResolved, listMistakes } from './mistakes';
import type { Progress } from './progress';
import { computeLongestStreak } from './streak';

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
type BadgeMetrics = Record<BadgeMetric, number>;

export interface Badge {
  id: string;
  metric: BadgeMetric;
  target: number;
}

/** The date on which each badge was earned, by badge id. A badge is kept when its metric falls again. */
export type BadgeDates = Partial<Record<string, LocalDate>>;

export const BADGE_METRICS = Object.keys(BADGE_TARGETS) as BadgeMetric[];

export const BADGES: Badge[] = BADGE_METRICS.flatMap((metric) =>
  BADGE_TARGETS[metric].map((target) => ({ id: `${metric}-${target}`, metric, target })),
);

export function applyBadgeEvent(dates: BadgeDates, event: LearnerEvent): BadgeDates {
  if (event.type !== 'badgeEarned' || !BADGES.some(({ id }) => id === event.badgeId)) return dates;
  const earnedDate = dates[event.badgeId];
  return earnedDate && earnedDate <= event.localDate ? dates : { ...dates, [event.badgeId]: event.localDate };
}

function listFinished(completions: Completions, kind: ActivityKind): Completion[] {
  return Object.entries(completions).flatMap(([key, completion]) =>
    key.startsWith(`${kind}:`) && completion && !completion.isSkipped ? completion : [],
  );
}

export function computeBadgeMetrics(
  progress: Pick<Progress, 'activityLog' | 'completions' | 'mistakes' | 'capsuleEntries'>,
  knownWordCount: number,
): BadgeMetrics {
  const { activityLog, completions, mistakes, capsuleEntries } = progress;
  return {
    streak: computeLongestStreak(activityLog),
    lessons: listFinished(completions, 'lesson').length,
    words: knownWordCount,
    reviews: Object.values(activityLog).filter((kinds) => kinds?.includes('review')).length,
    chapters: listFinished(completions, 'story').length,
    mistakes: listMistakes(mistakes).filter(isMistakeResolved).length,
    skills: listFinished(completions, 'skill').length,
    scenes: listFinished(completions, 'live').length,
    exam: Math.max(0, ...listFinished(completions, 'exam').map(({ bestScore }) => bestScore)),
    arcade: Math.max(0, ...listFinished(completions, 'arcade').map(({ bestPoints }) => bestPoints)),
    capsule: capsuleEntries.length,
  };
}

export function listNewBadges(metrics: BadgeMetrics, dates: BadgeDates): Badge[] {
  return BADGES.filter(({ id, metric, target }) => !dates[id] && metrics[metric] >= target);
}
