import { ApiError } from '@coach/contract';
import PQueue from 'p-queue';

/** Far enough apart that no user's task count moves a task into the level below. */
const PRIORITY_RANKS = { live: 2_000_000, interactive: 1_000_000, background: 0 };
/** The weight of the latest duration in the moving average. */
const DURATION_SMOOTHING = 0.1;

export type Priority = keyof typeof PRIORITY_RANKS;

interface TaskOptions {
  /** Tasks of one kind take about equally long. */
  kind: string;
  priority?: Priority;
  userId?: string;
  /** Drops the task while it waits. A running task holds its slot until it settles. */
  signal?: AbortSignal;
}

interface Task extends Pick<TaskOptions, 'kind' | 'userId'> {
  rank: number;
  isRunning: boolean;
}

interface WorkQueueOptions {
  concurrency: number;
  maxWaitMs: number;
  /** The duration assumed for a kind of task that has not yet run. */
  initialDurationMs: number;
}

/** Runs tasks by priority, and in one priority by how few other tasks their user has, so that each gets a share. */
export class WorkQueue {
  private readonly queue: PQueue;
  private readonly tasks = new Set<Task>();
  private readonly durationsMsByKind = new Map<string, number>();

  constructor(private readonly options: WorkQueueOptions) {
    this.queue = new PQueue({ concurrency: options.concurrency });
  }

  hasFreeSlot(): boolean {
    return this.tasks.size < this.options.concurrency;
  }

  hasBacklog(): boolean {
    return this.tasks.size > this.options.concurrency;
  }

  /** Throws coach_busy at once when the estimated wait exceeds maxWaitMs, and later when the actual wait does. */
  async runTask<Result>(
    operation: () => Promise<Result>,
    { kind, priority = 'interactive', userId, signal }: TaskOptions,
  ): Promise<Result> {
    signal?.throwIfAborted();
    const { maxWaitMs } = this.options;
    const rank = PRIORITY_RANKS[priority] - [...this.tasks].filter((task) => task.userId === userId).length;
    const createBusyError = (): ApiError => new ApiError('coach_busy', `The wait for ${kind} exceeds ${maxWaitMs} ms`);
    if (this.estimateWaitMs(rank) > maxWaitMs) throw createBusyError();

    const waitController = new AbortController();
    const abortWait = (): void => waitController.abort(signal?.reason);
    const waitTimer = setTimeout(() => waitController.abort(createBusyError()), maxWaitMs);
    signal?.addEventListener('abort', abortWait);
    const endWait = (): void => {
      clearTimeout(waitTimer);
      signal?.removeEventListener('abort', abortWait);
    };

    const task = { kind, userId, rank, isRunning: false };
    const startTask = (): Promise<Result> => {
      endWait();
      task.isRunning = true;
      return this.measureOperation(kind, operation);
    };
    this.tasks.add(task);
    try {
      return await this.queue.add(startTask, { priority: rank, signal: waitController.signal });
    } finally {
      endWait();
      this.tasks.delete(task);
    }
  }

  private getDurationMs(kind: string): number {
    return this.durationsMsByKind.get(kind) ?? this.options.initialDurationMs;
  }

  private estimateWaitMs(rank: number): number {
    const earlierTasks = [...this.tasks].filter((task) => task.isRunning || task.rank >= rank);
    return earlierTasks.reduce((sum, { kind }) => sum + this.getDurationMs(kind), 0) / this.options.concurrency;
  }

  private async measureOperation<Result>(kind: string, operation: () => Promise<Result>): Promise<Result> {
    const startTime = performance.now();
    const result = await operation();
    const averageMs = this.getDurationMs(kind);
    this.durationsMsByKind.set(kind, averageMs + DURATION_SMOOTHING * (performance.now() - startTime - averageMs));
    return result;
  }
}
