import { ApiError } from '@coach/contract';
import type { OAuth2Client } from 'google-auth-library';
import * as v from 'valibot';
import type { PaymentProvider, PurchaseReference, SubscriptionState, VerifiedPurchase } from './paymentProvider';

export const GOOGLE_PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications';
/** The token is malformed, unknown, or expired too long ago to be looked up. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
const VOIDED_SUBSCRIPTION_TYPE = 1;
/** type 1 adds subscriptions to the default list of one-time products. */
const VOIDED_LIST_FILTER = { type: 1, includeQuantityBasedPartialRefund: true };

/** Every other state, such as paused or on hold, gives no access. */
const SUBSCRIPTION_STATUSES: Partial<Record<string, SubscriptionState['status']>> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'cancelled',
};

const productSchema = v.object({
  purchaseStateContext: v.object({ purchaseState: v.string() }),
  testPurchaseContext: v.optional(v.object({})),
  obfuscatedExternalAccountId: v.optional(v.string()),
  productLineItem: v.tuple([
    v.object({
      productId: v.string(),
      productOfferDetails: v.object({
        quantity: v.optional(v.number(), 1),
        refundableQuantity: v.optional(v.number()),
        consumptionState: v.optional(v.string()),
      }),
    }),
  ]),
});

const accountSchema = v.optional(v.object({ obfuscatedExternalAccountId: v.optional(v.string()) }));

const subscriptionSchema = v.object({
  subscriptionState: v.string(),
  acknowledgementState: v.optional(v.string()),
  testPurchase: v.optional(v.object({})),
  linkedPurchaseToken: v.optional(v.string()),
  externalAccountIdentifiers: accountSchema,
  /** Present when an expired subscription was bought again in the Play Store app. */
  outOfAppPurchaseContext: v.optional(v.object({ expiredExternalAccountIdentifiers: accountSchema })),
  lineItems: v.tuple([
    v.object({ productId: v.string(), expiryTime: v.optional(v.pipe(v.string(), v.isoTimestamp())) }),
  ]),
});

const tokenEntries = { purchaseToken: v.string() };

const notificationSchema = v.object({
  subscriptionNotification: v.optional(v.object(tokenEntries)),
  oneTimeProductNotification: v.optional(v.object(tokenEntries)),
  voidedPurchaseNotification: v.optional(v.object({ ...tokenEntries, productType: v.number() })),
});

const voidedPageSchema = v.object({
  voidedPurchases: v.optional(v.array(v.object(tokenEntries)), []),
  tokenPagination: v.optional(v.object({ nextPageToken: v.optional(v.string()) }), {}),
});

const pubSubSchema = v.object({ message: v.object({ data: v.string() }) });

interface GooglePlayOptions {
  packageName: string;
  /** Authorized for GOOGLE_PLAY_SCOPE. */
  authClient: OAuth2Client;
  /** The audience and the service account of the ID token that Pub/Sub sends with each notification. */
  pushAudience: string;
  pushEmail: string;
}

function buildPurchaseUrl({ packageName }: GooglePlayOptions, collection: string, token: string): string {
  return `${API_URL}/${packageName}/purchases/${collection}/tokens/${encodeURIComponent(token)}`;
}

/** A network error names the URL, whose purchase token must not reach the log. */
function throwRedactedError({ message }: Error): never {
  throw new Error(message.replace(/\/tokens\/\S+/g, '/tokens/REDACTED'));
}

async function fetchResource(options: GooglePlayOptions, collection: string, token: string): Promise<unknown> {
  const { status, data } = await options.authClient
    .request({
      url: buildPurchaseUrl(options, collection, token),
      validateStatus: (status) => status === 200 || UNKNOWN_TOKEN_STATUSES.includes(status),
    })
    .catch(throwRedactedError);
  if (status !== 200) throw new ApiError('payment_declined', 'Google Play does not know this purchase.');
  return data;
}

async function postAction({ authClient }: GooglePlayOptions, url: string): Promise<void> {
  await authClient.request({ method: 'POST', url }).catch(throwRedactedError);
}

async function fetchConsumable(options: GooglePlayOptions, token: string): Promise<VerifiedPurchase> {
  const resource = v.parse(productSchema, await fetchResource(options, 'productsv2', token));
  const { purchaseState } = resource.purchaseStateContext;
  if (purchaseState === 'PENDING') throw new ApiError('payment_pending');

  const [{ productId, productOfferDetails: offer }] = resource.productLineItem;
  const quantity = purchaseState === 'PURCHASED' ? (offer.refundableQuantity ?? offer.quantity) : 0;
  const isUnconsumed = quantity > 0 && offer.consumptionState === 'CONSUMPTION_STATE_YET_TO_BE_CONSUMED';
  const consumeUrl = `${buildPurchaseUrl(options, `products/${productId}`, token)}:consume`;
  return {
    id: token,
    productId,
    accountId: resource.obfuscatedExternalAccountId,
    quantity,
    isSandbox: resource.testPurchaseContext !== undefined,
    acknowledgePurchase: isUnconsumed ? () => postAction(options, consumeUrl) : undefined,
  };
}

async function fetchSubscription(options: GooglePlayOptions, token: string): Promise<VerifiedPurchase> {
  const resource = v.parse(subscriptionSchema, await fetchResource(options, 'subscriptionsv2', token));
  if (resource.subscriptionState === 'SUBSCRIPTION_STATE_PENDING') throw new ApiError('payment_pending');

  const [{ productId, expiryTime }] = resource.lineItems;
  const status = SUBSCRIPTION_STATUSES[resource.subscriptionState] ?? 'expired';
  const account =
    resource.externalAccountIdentifiers ?? resource.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  const purchase = {
    id: token,
    productId,
    accountId: account?.obfuscatedExternalAccountId,
    quantity: 1,
    isSandbox: resource.testPurchase !== undefined,
    subscription: { status, renewsAt: new Date(expiryTime ?? 0) },
  };
  // A pending purchase that was cancelled also has a linkedPurchaseToken, and that subscription continues.
  if (status === 'expired') return purchase;

  const isUnacknowledged = resource.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
  const acknowledgeUrl = `${buildPurchaseUrl(options, `subscriptions/${productId}`, token)}:acknowledge`;
  return {
    ...purchase,
    replacedId: resource.linkedPurchaseToken,
    acknowledgePurchase: isUnacknowledged ? () => postAction(options, acknowledgeUrl) : undefined,
  };
}

/** With no startTime, the API lists the last 30 days. */
async function listVoidedTokens(options: GooglePlayOptions, pageToken?: string): Promise<string[]> {
  const { data } = await options.authClient.request({
    url: `${API_URL}/${options.packageName}/purchases/voidedpurchases`,
    params: { ...VOIDED_LIST_FILTER, ...(pageToken && { token: pageToken }) },
  });
  const { voidedPurchases, tokenPagination } = v.parse(voidedPageSchema, data);
  const tokens = voidedPurchases.map(({ purchaseToken }) => purchaseToken);
  const { nextPageToken } = tokenPagination;
  return nextPageToken ? [...tokens, ...(await listVoidedTokens(options, nextPageToken))] : tokens;
}

function parseNotification(body: unknown): PurchaseReference | undefined {
  const json = Buffer.from(v.parse(pubSubSchema, body).message.data, 'base64').toString();
  const {
    subscriptionNotification: subscription,
    oneTimeProductNotification: consumable,
    voidedPurchaseNotification: voided,
  } = v.parse(notificationSchema, JSON.parse(json));
  const token = (subscription ?? consumable ?? voided)?.purchaseToken;
  if (!token) return undefined;
  return {
    kind: subscription || voided?.productType === VOIDED_SUBSCRIPTION_TYPE ? 'subscription' : 'consumable',
    token,
  };
}

export function createGooglePlayProvider(options: GooglePlayOptions): PaymentProvider {
  const { authClient, pushAudience, pushEmail } = options;
  return {
    verifyPurchase: ({ kind, token }) =>
      kind === 'subscription' ? fetchSubscription(options, token) : fetchConsumable(options, token),
    listVoidedPurchaseIds: () => listVoidedTokens(options),
    async readNotification({ body, authorization = '' }) {
      const idToken = authorization.replace(/^Bearer /i, '');
      const claims = (await authClient.verifyIdToken({ idToken, audience: pushAudience })).getPayload();
      if (claims?.email !== pushEmail || !claims.email_verified) throw new Error('The ID token is not from pushEmail');
      return parseNotification(body);
    },
  };
}
