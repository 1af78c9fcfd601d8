import { expect, it, vi } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { createLearner } from '../../../test/fixtures';
import { listPushTokens } from './queries';
import { readPushReceiptsJob } from './receiptJob';
import { notifyUsers } from './service';

const REGISTRATION = { token: 'ExpoPushToken[phone]', uiLang: 'en', timeZone: 'Europe/Dublin' };

/** Sends one message. Unless a test says otherwise, its receipt reports an unregistered device. */
async function sendMessage(ticket = { receiptId: 'receipt' }) {
  const notifier = {
    sendMessages: async () => [{ token: REGISTRATION.token, ...ticket }],
    listUnregisteredReceiptIds: vi.fn(async (receiptIds) => receiptIds),
  };
  const server = await createTestServer({ notifier });
  const learner = await createLearner(server);
  await learner.registerPushToken(REGISTRATION);
  await notifyUsers(server, [learner.userId], () => ({ title: 'Title', body: 'Body', href: '/' }));

  async function countTokensAfter(minuteCount) {
    server.clock.advanceMinutes(minuteCount);
    await readPushReceiptsJob.run(server);
    return (await listPushTokens(server.database, [learner.userId])).length;
  }
  return { learner, notifier, countTokensAfter };
}

it('deletes a token whose ticket reports an unregistered device', async () => {
  const { countTokensAfter } = await sendMessage({ isUnregistered: true });

  expect(await countTokensAfter(0)).toBe(0);
});

it.each([
  [14, 1],
  [15, 0],
])('after %i minutes leaves %i tokens whose receipt reports an unregistered device', async (minuteCount, expected) => {
  const { countTokensAfter } = await sendMessage();

  expect(await countTokensAfter(minuteCount)).toBe(expected);
});

it('keeps a token whose receipt reports delivery, and reads that receipt once', async () => {
  const { notifier, countTokensAfter } = await sendMessage();
  notifier.listUnregisteredReceiptIds.mockResolvedValueOnce([]);

  expect([await countTokensAfter(15), await countTokensAfter(15)]).toEqual([1, 1]);
});

it('reads a receipt again after the push service fails', async () => {
  const { notifier, countTokensAfter } = await sendMessage();
  notifier.listUnregisteredReceiptIds.mockRejectedValueOnce(new Error('timeout'));
  await expect(countTokensAfter(15)).rejects.toThrow('timeout');

  expect(await countTokensAfter(15)).toBe(0);
});

it('keeps a token that was registered again after the message', async () => {
  const { learner, countTokensAfter } = await sendMessage();

  await learner.registerPushToken(REGISTRATION);

  expect(await countTokensAfter(15)).toBe(1);
});

it('removes a token from its account when another account registers it', async () => {
  const server = await createTestServer();
  const firstLearner = await createLearner(server);
  const secondLearner = await createLearner(server);
  await firstLearner.registerPushToken(REGISTRATION);

  await secondLearner.registerPushToken(REGISTRATION);

  expect(await listPushTokens(server.database, [firstLearner.userId])).toEqual([]);
});
