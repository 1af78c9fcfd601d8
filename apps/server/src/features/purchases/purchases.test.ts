import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { countOutcomes } from '../../../test/client';
import { startPooledServer } from '../../../test/createTestServer';
import { createLearner } from '../../../test/fixtures';
import { renewSubscriptionsJob } from './renewalJob';
import { reconcilePurchase } from './service';
import { reconcileVoidedPurchasesJob } from './voidedPurchasesJob';

const [APRIL, MAY] = [new Date('2027-04-01'), new Date('2027-05-01')];
const MINUTES = { productId: 'live_minutes_10' };
const PREMIUM = { productId: 'premium_monthly', subscription: { status: 'active', renewsAt: APRIL } };

const purchasesByToken = new Map();
const provider = {
  verifyPurchase: async ({ token }) => purchasesByToken.get(token) ?? Promise.reject(new Error('The store is down')),
  readNotification: async ({ body }) => (body.token ? body : Promise.reject(new Error('Not signed'))),
  listVoidedPurchaseIds: async () => ['unknown', receipt.token],
};
const server = await startPooledServer({
  settings: { secret: 'test-secret', reviewEmail: 'review@example.com', sandboxEmails: ['tester@example.com'] },
  paymentProviders: new Map([['store', provider]]),
});
afterAll(server.stop);

let learner;
let receipt;

beforeEach(async () => {
  learner = await createLearner(server);
  receipt = { store: 'store', kind: 'consumable', token: randomUUID() };
});

function setPurchase(purchase) {
  purchasesByToken.set(receipt.token, { id: receipt.token, accountId: learner.userId, quantity: 1, ...purchase });
}

async function buyProduct(purchase) {
  setPurchase(purchase);
  await learner.recordPurchase(receipt);
}

const sendNotification = (body = receipt) =>
  server.inject({ method: 'POST', url: '/purchases/notifications/store', body });
const runRenewalJob = (time) => renewSubscriptionsJob.run({ ...server, clock: { now: () => time } });
const findSubscription = () =>
  server.database
    .selectFrom('subscriptions')
    .select(['status', 'renewsAt'])
    .where('userId', '=', learner.userId)
    .executeTakeFirst();

describe('extra minutes', () => {
  it('credits a purchase that is sent 20 times at once only once', async () => {
    setPurchase(MINUTES);

    expect(await countOutcomes(20, () => learner.recordPurchase(receipt))).toEqual({ ok: 20 });
    expect(await learner.getEntitlements()).toMatchObject({ extraLiveSeconds: 600 });
  });

  it('credits only the buyer when a second account sends the purchase too', async () => {
    const otherLearner = await createLearner(server);
    setPurchase(MINUTES);

    const outcomes = await countOutcomes(20, (index) => [otherLearner, learner][index % 2].recordPurchase(receipt));

    expect(outcomes).toEqual({ ok: 10, purchase_not_owned: 10 });
    expect(await learner.getEntitlements()).toMatchObject({ extraLiveSeconds: 600 });
    expect(await otherLearner.getEntitlements()).toMatchObject({ extraLiveSeconds: 0 });
  });

  it('does not credit the receipt of a deleted account again', async () => {
    await buyProduct(MINUTES);
    await learner.deleteAccount();

    await expect((await createLearner(server)).recordPurchase(receipt)).rejects.toThrow('purchase_not_owned');
  });

  it('credits a purchase that only the store reports', async () => {
    setPurchase({ ...MINUTES, quantity: 2 });

    await sendNotification();

    expect(await learner.getEntitlements()).toMatchObject({ extraLiveSeconds: 1200 });
  });

  it.each([
    [1000, 400],
    [200, 0],
  ])('deducts a refund, notified twice, from %i seconds and leaves %i', async (extraLiveSeconds, expected) => {
    await buyProduct(MINUTES);
    await server.database.updateTable('users').set({ extraLiveSeconds }).where('id', '=', learner.userId).execute();
    setPurchase({ ...MINUTES, quantity: 0 });

    await Promise.all([sendNotification(), sendNotification()]);

    expect(await learner.getEntitlements()).toMatchObject({ extraLiveSeconds: expected });
  });

  it('ignores a store response that is older than the stored one', async () => {
    await buyProduct({ ...MINUTES, quantity: 0 });
    setPurchase(MINUTES);

    await reconcilePurchase({ ...server, clock: { now: () => new Date('2027-02-01') } }, receipt);

    expect(await learner.getEntitlements()).toMatchObject({ extraLiveSeconds: 0 });
  });

  it('rejects an unknown productId', async () => {
    await expect(buyProduct({ productId: 'constructor' })).rejects.toThrow('not_found');
  });
});

describe('Premium', () => {
  it.each([
    ['active', 'premium'],
    ['cancelled', 'premium'],
    ['expired', 'free'],
  ])('gives a subscription that becomes %s mid-period the %s plan', async (status, plan) => {
    await buyProduct(PREMIUM);
    setPurchase({ ...PREMIUM, subscription: { status, renewsAt: APRIL } });

    await sendNotification();

    expect(await learner.getEntitlements()).toMatchObject({ plan });
  });

  it('stays with its first claimant when the store names no account', async () => {
    await buyProduct({ ...PREMIUM, accountId: undefined });

    await expect((await createLearner(server)).recordPurchase(receipt)).rejects.toThrow('purchase_not_owned');
  });

  it('is restored to a new account after the buyer has deleted theirs', async () => {
    await buyProduct(PREMIUM);
    await learner.deleteAccount();
    const newLearner = await createLearner(server);

    await newLearner.recordPurchase(receipt);

    expect(await newLearner.getEntitlements()).toMatchObject({ plan: 'premium' });
  });

  it('ends for the first account when the store reports another accountId', async () => {
    await buyProduct(PREMIUM);
    setPurchase({ ...PREMIUM, accountId: (await createLearner(server)).userId });

    await sendNotification();

    expect(await learner.getEntitlements()).toMatchObject({ plan: 'free' });
  });

  it('ends for the first account when another account buys its replacement', async () => {
    await buyProduct(PREMIUM);
    const replacedId = receipt.token;
    receipt = { ...receipt, token: randomUUID() };
    setPurchase({ ...PREMIUM, replacedId, accountId: (await createLearner(server)).userId });

    await sendNotification();

    expect(await learner.getEntitlements()).toMatchObject({ plan: 'free' });
  });

  it('stays active after the refund of a second subscription', async () => {
    await buyProduct(PREMIUM);
    receipt = { ...receipt, token: randomUUID() };

    await buyProduct({ ...PREMIUM, subscription: { status: 'expired', renewsAt: MAY } });

    expect(await findSubscription()).toEqual({ status: 'active', renewsAt: APRIL });
  });
});

describe('a sandbox purchase', () => {
  it.each([
    ['review@example.com', 'ok', 'premium'],
    ['tester@example.com', 'ok', 'premium'],
    ['learner@example.com', 'payment_declined', 'free'],
  ])('by %s gives %s and the %s plan', async (email, outcome, plan) => {
    learner = await createLearner(server, email);

    expect(await countOutcomes(1, () => buyProduct({ ...PREMIUM, isSandbox: true }))).toEqual({ [outcome]: 1 });
    expect(await learner.getEntitlements()).toMatchObject({ plan });
  });

  it('is not credited through a notification', async () => {
    setPurchase({ ...MINUTES, isSandbox: true });

    await sendNotification();

    expect(await learner.getEntitlements()).toMatchObject({ extraLiveSeconds: 0 });
  });
});

it.each([
  [MINUTES, { quantity: 0 }],
  [PREMIUM, { subscription: { status: 'expired', renewsAt: APRIL } }],
])('revokes a voided $productId that had no notification', async (purchase, voidedState) => {
  await buyProduct(purchase);
  setPurchase({ ...purchase, ...voidedState });

  await reconcileVoidedPurchasesJob.run(server);

  expect(await learner.getEntitlements()).toMatchObject({ plan: 'free', extraLiveSeconds: 0 });
});

describe('the acknowledgement', () => {
  it('follows the credit, also when only the store reports the purchase', async () => {
    const acknowledgePurchase = vi.fn(() => learner.getEntitlements());
    setPurchase({ ...MINUTES, acknowledgePurchase });

    await sendNotification();

    expect(acknowledgePurchase).toHaveResolvedWith(expect.objectContaining({ extraLiveSeconds: 600 }));
  });

  it('is not sent for a purchase that no account owns', async () => {
    const acknowledgePurchase = vi.fn(async () => undefined);
    setPurchase({ ...MINUTES, accountId: randomUUID(), acknowledgePurchase });

    await sendNotification();

    expect(acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('can fail without failing the purchase', async () => {
    await buyProduct({ ...MINUTES, acknowledgePurchase: () => Promise.reject(new Error('The store is down')) });

    expect(await learner.getEntitlements()).toMatchObject({ extraLiveSeconds: 600 });
  });
});

describe('the renewal job', () => {
  it('expires a lapsed subscription', async () => {
    await buyProduct(PREMIUM);
    setPurchase({ ...PREMIUM, subscription: { status: 'expired', renewsAt: APRIL } });

    await runRenewalJob(APRIL);

    expect(await findSubscription()).toMatchObject({ status: 'expired' });
  });

  it('finds a renewal that had no notification, after an outage of the store', async () => {
    await buyProduct(PREMIUM);
    purchasesByToken.clear();
    await runRenewalJob(APRIL);
    setPurchase({ ...PREMIUM, subscription: { status: 'active', renewsAt: MAY } });

    await runRenewalJob(APRIL);

    expect(await findSubscription()).toEqual({ status: 'active', renewsAt: MAY });
  });
});

describe('a notification', () => {
  it('is refused when it is not from the store', async () => {
    expect((await sendNotification({})).statusCode).toBe(403);
  });

  it('gets a status that the store retries while the lookup fails', async () => {
    expect((await sendNotification()).statusCode).toBe(503);
  });
});
