import { setImmediate } from 'node:timers/promises';
import { expect, it, onTestFinished, vi } from 'vitest';
import { occupySlot } from '../test/fakes';
import { WorkQueue } from './workQueue';

/** A queue whose one slot is taken. addTask resolves to the position at which its task ran. */
function createBusyQueue(maxWaitMs = 10_000) {
  const queue = new WorkQueue({ concurrency: 1, maxWaitMs, initialDurationMs: 1000 });
  let runCount = 0;
  return {
    queue,
    releaseSlot: occupySlot(queue, { userId: 'holder' }),
    addTask: (options = {}) => queue.runTask(async () => ++runCount, { kind: 'task', ...options }),
  };
}

it('runs live, then interactive, then background tasks', async () => {
  const { addTask, releaseSlot } = createBusyQueue();
  const positions = [addTask({ priority: 'background' }), addTask(), addTask({ priority: 'live' })];

  releaseSlot();

  expect(await Promise.all(positions)).toEqual([3, 2, 1]);
});

it("runs a user's first task before another user's second", async () => {
  const { addTask, releaseSlot } = createBusyQueue();
  const positions = [addTask({ userId: 'a' }), addTask({ userId: 'a' }), addTask({ userId: 'b' })];

  releaseSlot();

  expect(await Promise.all(positions)).toEqual([1, 3, 2]);
});

it('refuses a task at once when its estimated wait exceeds the limit', async () => {
  const { addTask, releaseSlot } = createBusyQueue(1500);
  onTestFinished(releaseSlot);
  void addTask();

  await expect(addTask()).rejects.toMatchObject({ code: 'coach_busy' });
});

it('leaves tasks of lower priority out of the estimated wait', async () => {
  const { addTask, releaseSlot } = createBusyQueue(1500);
  void addTask();
  const position = addTask({ priority: 'live' });

  releaseSlot();

  expect(await position).toBe(1);
});

it('refuses a task whose actual wait reaches the limit', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const position = createBusyQueue().addTask();

  vi.advanceTimersByTime(10_000);

  await expect(position).rejects.toMatchObject({ code: 'coach_busy' });
});

it('drops a waiting task whose signal aborts', async () => {
  const { queue, addTask } = createBusyQueue();
  const controller = new AbortController();
  const position = addTask({ signal: controller.signal });

  controller.abort();

  await expect(position).rejects.toThrow('aborted');
  expect(queue.hasBacklog()).toBe(false);
});

it('lets a running task finish when its signal aborts', async () => {
  const queue = new WorkQueue({ concurrency: 1, maxWaitMs: 10_000, initialDurationMs: 1000 });
  const controller = new AbortController();

  const completion = queue.runTask(() => setImmediate('result'), { kind: 'task', signal: controller.signal });
  controller.abort();

  expect(await completion).toBe('result');
});
