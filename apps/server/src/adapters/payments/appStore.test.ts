import { beforeEach, expect, it } from 'vitest';
import { startAppStoreStub } from '../../../test/stores/appStoreStub';
import { createAppStoreProvider } from './appStore';

const [APRIL, MAY] = [Date.parse('2027-04-01'), Date.parse('2027-05-01')];
const MINUTES = {
  transactionId: '1',
  originalTransactionId: '1',
  productId: 'live_minutes_10',
  quantity: 1,
  appAccountToken: 'account',
};
const PREMIUM = { ...MINUTES, productId: 'premium_monthly', expiresDate: APRIL };

let store;
let provider;

beforeEach(async () => {
  store = await startAppStoreStub();
  provider = createAppStoreProvider([store.environment]);
});

it('reads the product and the owner from the store', async () => {
  const token = await store.setTransaction(MINUTES);

  expect(await provider.verifyPurchase({ token })).toEqual({
    id: '1',
    productId: 'live_minutes_10',
    accountId: 'account',
    quantity: 1,
    isSandbox: false,
  });
});

it('reports a refund for a receipt that was signed before it', async () => {
  const token = await store.setTransaction(MINUTES);
  await store.setTransaction({ ...MINUTES, revocationDate: APRIL });

  expect(await provider.verifyPurchase({ token })).toMatchObject({ quantity: 0 });
});

it('keeps the id of a subscription through a renewal', async () => {
  const token = await store.setTransaction({ ...PREMIUM, transactionId: '2', expiresDate: MAY });

  expect(await provider.verifyPurchase({ token })).toMatchObject({
    id: '1',
    subscription: { renewsAt: new Date(MAY) },
  });
});

it.each([
  ['auto-renewal off', { autoRenewStatus: 0 }, 'cancelled', APRIL],
  ['a grace period', { status: 4, gracePeriodExpiresDate: MAY }, 'active', MAY],
  ['a billing retry', { status: 3 }, 'expired', APRIL],
  ['a revocation', { status: 5 }, 'expired', APRIL],
])('reports a subscription with %s', async (_, renewal, status, renewalTime) => {
  const token = await store.setTransaction(PREMIUM, renewal);

  expect((await provider.verifyPurchase({ token })).subscription).toEqual({ status, renewsAt: new Date(renewalTime) });
});

it.each([
  ['another app', () => store.setTransaction({ ...MINUTES, bundleId: 'app.other' })],
  ['an environment that is not accepted', () => store.setTransaction({ ...MINUTES, environment: 'Xcode' })],
  ['another root certificate', async () => (await startAppStoreStub()).signPayload(MINUTES)],
  ['no signer', async () => '1'],
])('declines a receipt from %s', async (_, createToken) => {
  await expect(provider.verifyPurchase({ token: await createToken() })).rejects.toMatchObject({
    code: 'payment_declined',
  });
});

it('verifies a sandbox receipt with the sandbox API', async () => {
  const sandbox = await startAppStoreStub('Sandbox');
  const token = await sandbox.setTransaction(MINUTES);

  const purchase = await createAppStoreProvider([store.environment, sandbox.environment]).verifyPurchase({ token });

  expect(purchase).toMatchObject({ quantity: 1, isSandbox: true });
});

it('reads the purchase that a notification names', async () => {
  const token = await store.signPayload(PREMIUM);
  const body = await store.signNotification('DID_RENEW', token);

  expect(await provider.readNotification({ body })).toEqual({ kind: 'subscription', token });
});

it('finds no purchase in a test notification', async () => {
  expect(await provider.readNotification({ body: await store.signNotification('TEST') })).toBeUndefined();
});

it('rejects a notification from another signer', async () => {
  const body = await (await startAppStoreStub()).signNotification('TEST');

  await expect(provider.readNotification({ body })).rejects.toThrow(AggregateError);
});
