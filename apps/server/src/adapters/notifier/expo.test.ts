import { expect, it, vi } from 'vitest';
import { FAILING_RESPONDERS, respondWithJson, startHttpStub, timeOutAfterResponse } from '../../../test/httpStub';
import { createLogger } from '../../logger';
import { createExpoNotifier } from './expo';

const createMessages = (count) =>
  Array.from({ length: count }, (_, index) => ({ token: `token-${index}`, title: 'Title', body: 'Body', href: '/' }));
const UNREGISTERED_RESULT = { status: 'error', details: { error: 'DeviceNotRegistered' } };
const logger = createLogger('silent');

it('sends at most 100 messages a request', async () => {
  const { url, requests } = await startHttpStub(respondWithJson({ data: [] }));

  await createExpoNotifier({ url, logger }).sendMessages(createMessages(250));

  expect(requests.map(({ body }) => JSON.parse(body).length).sort()).toEqual([100, 100, 50]);
});

it("requests high priority, a sound and the app's Android channel", async () => {
  const { url, requests } = await startHttpStub(respondWithJson({ data: [] }));

  await createExpoNotifier({ url, logger }).sendMessages(createMessages(1));

  expect(JSON.parse(requests[0].body)).toMatchObject([{ priority: 'high', sound: 'default', channelId: 'default' }]);
});

it('truncates a long body at a code point boundary', async () => {
  const { url, requests } = await startHttpStub(respondWithJson({ data: [] }));
  const message = { token: 'token', title: 'Title', body: `a${'🎉'.repeat(999)}`, href: '/' };

  await createExpoNotifier({ url, logger }).sendMessages([message]);

  expect(JSON.parse(requests[0].body)).toMatchObject([{ body: `a${'🎉'.repeat(299)}` }]);
});

it('logs a ticket that reports missing credentials', async () => {
  const { url } = await startHttpStub(
    respondWithJson({ data: [{ status: 'error', details: { error: 'InvalidCredentials' } }] }),
  );
  const warn = vi.fn();

  await createExpoNotifier({ url, logger: { warn } }).sendMessages(createMessages(1));

  expect(warn).toHaveBeenCalledWith({ errorCode: 'InvalidCredentials' }, 'push messages refused');
});

it('returns a ticket for each message', async () => {
  const { url } = await startHttpStub(
    respondWithJson({ data: [{ status: 'ok', id: 'receipt' }, UNREGISTERED_RESULT] }),
  );

  expect(await createExpoNotifier({ url, logger }).sendMessages(createMessages(2))).toEqual([
    { token: 'token-0', receiptId: 'receipt', isUnregistered: false },
    { token: 'token-1', isUnregistered: true },
  ]);
});

it('lists the receipts of devices that are not registered', async () => {
  const { url, requests } = await startHttpStub(
    respondWithJson({ data: { a: { status: 'ok' }, b: UNREGISTERED_RESULT } }),
  );

  expect(await createExpoNotifier({ url, logger }).listUnregisteredReceiptIds(['a', 'b', 'c'])).toEqual(['b']);
  expect(requests).toMatchObject([{ url: '/getReceipts', body: '{"ids":["a","b","c"]}' }]);
});

it.each(FAILING_RESPONDERS)('drops the messages without a retry on %s', async (_, respond) => {
  const { url, requests } = await startHttpStub(timeOutAfterResponse(respond));

  await createExpoNotifier({ url, logger }).sendMessages(createMessages(1));

  expect(requests).toHaveLength(1);
});
