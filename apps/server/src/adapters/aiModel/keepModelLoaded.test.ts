import { expect, it, onTestFinished, vi } from 'vitest';
import { createFailingModel } from '../../../test/fakes';
import { createLogger } from '../../logger';
import { keepModelLoaded, WARM_UP_INTERVAL_MS } from './keepModelLoaded';

it('requests the model at once and after each interval, also after a failure', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const aiModel = createFailingModel();

  keepModelLoaded(aiModel, createLogger('silent'));
  await vi.advanceTimersByTimeAsync(WARM_UP_INTERVAL_MS);

  expect(aiModel.requests).toHaveLength(2);
});
