import type { ActivityKind, LearnerEvent } from './events';
import type { LocalDate } from './localDate';
import type { RowUpdate, Table } from './rowUpdate';

export interface Completion {
  /** The first date on which it was finished or, while isSkipped, skipped. */
  firstDate: LocalDate;
  /** True when a lesson was skipped and never finished. */
  isSkipped: boolean;
  bestScore: number;
  bestPoints: number;
}

type CompletionId = `${ActivityKind}:${string}`;

export type Completions = Table<Completion, CompletionId>;

function mergeCompletions(a: Completion, b: Completion): Completion {
  if (a.isSkipped !== b.isSkipped) return a.isSkipped ? b : a;
  return {
    firstDate: a.firstDate < b.firstDate ? a.firstDate : b.firstDate,
    isSkipped: a.isSkipped,
    bestScore: Math.max(a.bestScore, b.bestScore),
    bestPoints: Math.max(a.bestPoints, b.bestPoints),
  };
}

function createCompletionUpdate(rowId: CompletionId, completion: Completion): RowUpdate<Completion> {
  return { rowId, updateRow: (storedCompletion = completion) => mergeCompletions(storedCompletion, completion) };
}

export function listCompletionUpdates(event: LearnerEvent): RowUpdate<Completion>[] {
  const firstDate = event.localDate;
  if (event.type === 'lessonSkipped') {
    const completion = { firstDate, isSkipped: true, bestScore: 0, bestPoints: 0 };
    return [createCompletionUpdate(`lesson:${event.contentId}`, completion)];
  }
  if (event.type === 'activityFinished' && event.contentId) {
    const completion = { firstDate, isSkipped: false, bestScore: event.score ?? 0, bestPoints: event.points ?? 0 };
    return [createCompletionUpdate(`${event.kind}:${event.contentId}`, completion)];
  }
  return [];
}

/** The completions of one kind, without skipped lessons. */
export function listCompletions(completions: Completions, kind: ActivityKind): (Completion & { contentId: string })[] {
  const prefix = `${kind}:`;
  return Object.entries(completions).flatMap(([rowId, completion]) =>
    rowId.startsWith(prefix) && completion && !completion.isSkipped
      ? { ...completion, contentId: rowId.slice(prefix.length) }
      : [],
  );
}

/** The id of a lesson or chapter that was finished for the first time on date. */
export function findNewContentId(completions: Completions, kind: ActivityKind, date: LocalDate): string | undefined {
  return listCompletions(completions, kind).find(({ firstDate }) => firstDate === date)?.contentId;
}
