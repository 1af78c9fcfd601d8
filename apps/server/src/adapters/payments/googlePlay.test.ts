import { expect, it } from 'vitest';
import { signPushToken, startGooglePlayStub } from '../../../test/stores/googlePlayStub';
import { createGooglePlayProvider } from './googlePlay';

async function verifyConsumable(purchaseState, refundableQuantity, fields = {}) {
  const provider = await startGooglePlayStub({
    'productsv2/tokens/a%2Fb': {
      purchaseStateContext: { purchaseState },
      obfuscatedExternalAccountId: 'account',
      productLineItem: [{ productId: 'live_minutes_10', productOfferDetails: { quantity: 2, refundableQuantity } }],
      ...fields,
    },
  });
  return provider.verifyPurchase({ kind: 'consumable', token: 'a/b' });
}

async function verifySubscription(fields) {
  const provider = await startGooglePlayStub({
    'subscriptionsv2/tokens/a': {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      lineItems: [{ productId: 'premium_monthly', expiryTime: '2027-04-01T10:00:00.123456789Z' }],
      ...fields,
    },
  });
  return { provider, purchase: await provider.verifyPurchase({ kind: 'subscription', token: 'a' }) };
}

async function readNotification(notification, claims?) {
  const body = { message: { data: btoa(JSON.stringify(notification)) } };
  return (await startGooglePlayStub()).readNotification({
    body,
    authorization: `Bearer ${await signPushToken(claims)}`,
  });
}

it('reads the product and the owner from the store', async () => {
  expect(await verifyConsumable('PURCHASED', 2)).toEqual({
    id: 'a/b',
    productId: 'live_minutes_10',
    accountId: 'account',
    quantity: 2,
    isSandbox: false,
  });
});

it("marks a licence tester's consumable as sandbox", async () => {
  const purchase = await verifyConsumable('PURCHASED', 2, { testPurchaseContext: { fopType: 'TEST' } });

  expect(purchase.isSandbox).toBe(true);
});

it("marks a licence tester's subscription as sandbox", async () => {
  expect((await verifySubscription({ testPurchase: {} })).purchase.isSandbox).toBe(true);
});

it('lists voided purchases from every page', async () => {
  const path = 'voidedpurchases?type=1&includeQuantityBasedPartialRefund=true';
  const provider = await startGooglePlayStub({
    [path]: { voidedPurchases: [{ purchaseToken: 'a' }], tokenPagination: { nextPageToken: 'next' } },
    [`${path}&token=next`]: { voidedPurchases: [{ purchaseToken: 'b' }] },
  });

  expect(await provider.listVoidedPurchaseIds()).toEqual(['a', 'b']);
});

it.each([
  ['a partial refund', 'PURCHASED', 1, 1],
  ['a cancellation', 'CANCELLED', undefined, 0],
])('counts the paid units after %s', async (_, state, refundableQuantity, quantity) => {
  expect(await verifyConsumable(state, refundableQuantity)).toMatchObject({ quantity });
});

it('reports a payment that is pending', async () => {
  await expect(verifyConsumable('PENDING', 2)).rejects.toMatchObject({ code: 'payment_pending' });
});

it.each([
  ['ACTIVE', 'active'],
  ['IN_GRACE_PERIOD', 'active'],
  ['CANCELED', 'cancelled'],
  ['ON_HOLD', 'expired'],
  ['EXPIRED', 'expired'],
])('reports a subscription in state %s as %s', async (state, status) => {
  const { purchase } = await verifySubscription({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

  expect(purchase.subscription).toEqual({ status, renewsAt: new Date('2027-04-01T10:00:00.123Z') });
});

it.each([
  ['ACTIVE', 'earlier'],
  ['PENDING_PURCHASE_CANCELED', undefined],
])('gives a linked subscription in state %s the replacedId %s', async (state, expected) => {
  const { purchase } = await verifySubscription({
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    linkedPurchaseToken: 'earlier',
  });

  expect(purchase.replacedId).toBe(expected);
});

it('reads the owner of a subscription that was bought again in the Play Store app', async () => {
  const { purchase } = await verifySubscription({
    outOfAppPurchaseContext: { expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: 'account' } },
  });

  expect(purchase.accountId).toBe('account');
});

it('acknowledges a new subscription', async () => {
  const { provider, purchase } = await verifySubscription({ acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' });

  await purchase.acknowledgePurchase();

  expect(provider.postedPaths).toEqual(['subscriptions/premium_monthly/tokens/a:acknowledge']);
});

it('does not acknowledge a subscription twice', async () => {
  const { purchase } = await verifySubscription({ acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED' });

  expect(purchase.acknowledgePurchase).toBeUndefined();
});

it('acknowledges minutes by consuming them', async () => {
  const productOfferDetails = { consumptionState: 'CONSUMPTION_STATE_YET_TO_BE_CONSUMED' };
  const provider = await startGooglePlayStub({
    'productsv2/tokens/a': {
      purchaseStateContext: { purchaseState: 'PURCHASED' },
      productLineItem: [{ productId: 'live_minutes_10', productOfferDetails }],
    },
  });
  const purchase = await provider.verifyPurchase({ kind: 'consumable', token: 'a' });

  await purchase.acknowledgePurchase();

  expect(provider.postedPaths).toEqual(['products/live_minutes_10/tokens/a:consume']);
});

it.each([
  ['declines an unknown token', 404, { code: 'payment_declined' }],
  ['does not decline during an outage', 503, { message: expect.stringContaining('503') }],
])('%s', async (_, status, expected) => {
  const provider = await startGooglePlayStub({}, status);

  await expect(provider.verifyPurchase({ kind: 'consumable', token: 'a' })).rejects.toMatchObject(expected);
});

it.each([
  [{ subscriptionNotification: { purchaseToken: 'a' } }, { kind: 'subscription', token: 'a' }],
  [{ oneTimeProductNotification: { purchaseToken: 'a' } }, { kind: 'consumable', token: 'a' }],
  [{ voidedPurchaseNotification: { purchaseToken: 'a', productType: 1 } }, { kind: 'subscription', token: 'a' }],
  [{ voidedPurchaseNotification: { purchaseToken: 'a', productType: 2 } }, { kind: 'consumable', token: 'a' }],
  [{ testNotification: {} }, undefined],
])('reads the notification %j', async (notification, expected) => {
  expect(await readNotification(notification)).toEqual(expected);
});

it.each([
  [{ aud: 'other' }, 'audience'],
  [{ email: 'other@example.com' }, 'pushEmail'],
])('rejects a notification with the claims %j', async (claims, message) => {
  await expect(readNotification({ testNotification: {} }, claims)).rejects.toThrow(message);
});

it('redacts the purchase token in a network error', async () => {
  const authClient = { request: ({ url }) => Promise.reject(new Error(`request to ${url} failed`)) };
  const provider = createGooglePlayProvider({ packageName: 'app.example', authClient });

  await expect(provider.verifyPurchase({ kind: 'consumable', token: 'a' })).rejects.toThrow('/tokens/REDACTED failed');
});
