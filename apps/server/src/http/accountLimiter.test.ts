import { PassThrough } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { createAccountLimiter, MAX_WAITING_COUNT } from './accountLimiter';

function startRequests(requestCount) {
  const acquireSlot = createAccountLimiter();
  const responses = Array.from({ length: requestCount }, () => new PassThrough());
  const onStart = vi.fn();
  responses.forEach((response) => acquireSlot('busy', response).then(onStart));
  return { acquireSlot, responses, onStart };
}

it("runs two of an account's requests at a time", async () => {
  const { onStart } = startRequests(5);

  await setImmediate();

  expect(onStart).toHaveBeenCalledTimes(2);
});

it('starts the next request when a client disconnects', async () => {
  const { responses, onStart } = startRequests(5);

  responses[0].destroy();
  await setImmediate();

  expect(onStart).toHaveBeenCalledTimes(3);
});

it('refuses a request past the limit of waiting requests', async () => {
  const { acquireSlot } = startRequests(2 + MAX_WAITING_COUNT);

  await expect(acquireSlot('busy', new PassThrough())).rejects.toMatchObject({ code: 'rate_limited' });
});

it('does not limit another account', async () => {
  const { acquireSlot } = startRequests(2 + MAX_WAITING_COUNT);

  await expect(acquireSlot('idle', new PassThrough())).resolves.toBeUndefined();
});
