import { expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { createLearner } from '../../../test/fixtures';
import { listPushTokens } from './queries';
import { notifyUsers } from './service';

const REGISTRATION = { token: 'ExpoPushToken[phone]', uiLang: 'en' };

it('deletes a token that the push service reports as unregistered', async () => {
  const server = await createTestServer({ notifier: { sendMessages: async () => [REGISTRATION.token] } });
  const learner = await createLearner(server);
  await learner.registerPushToken(REGISTRATION);

  await notifyUsers(server, [learner.userId], () => ({ title: 'Title', body: 'Body', href: '/' }));

  expect(await listPushTokens(server.database, [learner.userId])).toEqual([]);
});

it('takes a token from its account when another account registers it', async () => {
  const server = await createTestServer();
  const firstLearner = await createLearner(server);
  const secondLearner = await createLearner(server);
  await firstLearner.registerPushToken(REGISTRATION);

  await secondLearner.registerPushToken(REGISTRATION);

  expect(await listPushTokens(server.database, [firstLearner.userId])).toEqual([]);
});
