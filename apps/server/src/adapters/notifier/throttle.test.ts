import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createThrottle } from './throttle';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('releases five batches of 100 in a second at 500 a second, also after an idle minute', async () => {
  const waitForCapacity = createThrottle(500);
  const sendBatch = vi.fn();
  await vi.advanceTimersByTimeAsync(60_000);

  Array.from({ length: 20 }, () => waitForCapacity(100).then(sendBatch));
  await vi.advanceTimersByTimeAsync(999);

  expect(sendBatch).toHaveBeenCalledTimes(5);
});
