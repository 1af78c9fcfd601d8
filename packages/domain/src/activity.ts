import type { ActivityKind, LearnerEvent } from './events';
import type { LocalDate } from './localDate';

/** The kinds of activity finished on each date. */
export type ActivityLog = Partial<Record<LocalDate, ActivityKind[]>>;

export interface Completion {
  firstDate: LocalDate;
  /** True when a lesson was skipped and never finished. */
  isSkipped: boolean;
  bestScore: number;
  bestPoints: number;
}

export type Completions = Partial<Record<`${ActivityKind}:${string}`, Completion>>;

export function applyActivityEvent(log: ActivityLog, event: LearnerEvent): ActivityLog {
  if (event.type !== 'activityFinished' || hasActivity(log, event.localDate, event.kind)) return log;
  return { ...log, [event.localDate]: [...(log[event.localDate] ?? []), event.kind].sort() };
}

export function hasActivity(log: ActivityLog, date: LocalDate, kind: ActivityKind): boolean {
  return log[date]?.includes(kind) ?? false;
}

function mergeCompletion(completions: Completions, key: keyof Completions, completion: Completion): Completions {
  const previous = completions[key] ?? completion;
  return {
    ...completions,
    [key]: {
      firstDate: previous.firstDate < completion.firstDate ? previous.firstDate : completion.firstDate,
      isSkipped: previous.isSkipped && completion.isSkipped,
      bestScore: Math.max(previous.bestScore, completion.bestScore),
      bestPoints: Math.max(previous.bestPoints, completion.bestPoints),
    },
  };
}

export function applyCompletionEvent(completions: Completions, event: LearnerEvent): Completions {
  const firstDate = event.localDate;
  if (event.type === 'lessonSkipped') {
    const completion = { firstDate, isSkipped: true, bestScore: 0, bestPoints: 0 };
    return mergeCompletion(completions, `lesson:${event.contentId}`, completion);
  }
  if (event.type === 'activityFinished' && event.contentId) {
    const completion = { firstDate, isSkipped: false, bestScore: event.score ?? 0, bestPoints: event.points ?? 0 };
    return mergeCompletion(completions, `${event.kind}:${event.contentId}`, completion);
  }
  return completions;
}
