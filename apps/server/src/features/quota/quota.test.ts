import { expect, it } from 'vitest';
import { signIn } from '../../../test/client';
import { createTestServer } from '../../../test/createTestServer';
import { insertCharge, insertSubscription } from '../../../test/fixtures';
import { reserveQuota } from './reservations';

it('gives a new account the free allowance', async () => {
  const client = await signIn(await createTestServer());

  expect(await client.getEntitlements()).toMatchObject({
    plan: 'free',
    quotas: {
      interactions: { used: 0, limit: 30, resetDate: '2027-04-01' },
      liveSeconds: { used: 0, limit: 180, resetDate: '2027-04-01' },
      images: { used: 0, limit: 3, resetDate: '2027-04-01' },
      skillTasks: { used: 0, limit: 3, resetDate: '2027-03-08' },
    },
  });
});

it('resets usage a month after the period started', async () => {
  const server = await createTestServer();
  const client = await signIn(server);
  await insertCharge(server, client.userId, 'interactions', 30);

  server.clock.advanceDays(31);

  expect((await client.getEntitlements()).quotas.interactions).toEqual({ used: 0, limit: 30, resetDate: '2027-05-01' });
});

it('keeps usage when the learner upgrades', async () => {
  const server = await createTestServer();
  const client = await signIn(server);
  await insertCharge(server, client.userId, 'interactions', 30);

  await insertSubscription(server, client.userId);

  expect((await client.getEntitlements()).quotas.interactions).toMatchObject({ used: 30, limit: 500 });
});

it('does not charge a reservation that a dead process left behind', async () => {
  const server = await createTestServer();
  const client = await signIn(server);
  await reserveQuota(server, { userId: client.userId, kind: 'interactions', idempotencyKey: 'abandoned' });

  server.clock.advanceMinutes(4);

  expect((await client.getEntitlements()).quotas.interactions.used).toBe(0);
});
