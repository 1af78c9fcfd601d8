import { ApiError } from '@coach/contract';
import type { OAuth2Client } from 'google-auth-library';
import * as v from 'valibot';
import type { PaymentProvider, PurchaseReference, SubscriptionState, VerifiedPurchase } from './paymentProvider';

export const GOOGLE_PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications';
/** The token is malformed, unknown, or expired too long ago to be looked up. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
const VOIDED_SUBSCRIPTION_TYPE = 1;

/** Every other state, such as paused or on hold, gives no access. */
const SUBSCRIPTION_STATUSES: Partial<Record<string, SubscriptionState['status']>> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'cancelled',
};

const productSchema = v.object({
  purchaseStateContext: v.object({ purchaseState: v.string() }),
  obfuscatedExternalAccountId: v.optional(v.string()),
  productLineItem: v.tuple([
    v.object({
      productId: v.string(),
      productOfferDetails: v.object({
        quantity: v.optional(v.number(), 1),
        refundableQuantity: v.optional(v.number()),
      }),
    }),
  ]),
});

const subscriptionSchema = v.object({
  subscriptionState: v.string(),
  externalAccountIdentifiers: v.optional(v.object({ obfuscatedExternalAccountId: v.optional(v.string()) })),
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

const pubSubSchema = v.object({ message: v.object({ data: v.string() }) });

interface GooglePlayOptions {
  packageName: string;
  /** Authorized for GOOGLE_PLAY_SCOPE. */
  authClient: OAuth2Client;
  /** The audience and the service account of the ID token that Pub/Sub sends with each notification. */
  pushAudience: string;
  pushEmail: string;
}

function parseConsumable(token: string, resource: unknown): VerifiedPurchase {
  const { purchaseStateContext, obfuscatedExternalAccountId, productLineItem } = v.parse(productSchema, resource);
  const { purchaseState } = purchaseStateContext;
  if (purchaseState === 'PENDING') throw new ApiError('payment_pending');
  const [{ productId, productOfferDetails }] = productLineItem;
  const paidQuantity = productOfferDetails.refundableQuantity ?? productOfferDetails.quantity;
  return {
    id: token,
    productId,
    accountId: obfuscatedExternalAccountId,
    quantity: purchaseState === 'PURCHASED' ? paidQuantity : 0,
  };
}

function parseSubscription(token: string, resource: unknown): VerifiedPurchase {
  const { subscriptionState, externalAccountIdentifiers, lineItems } = v.parse(subscriptionSchema, resource);
  if (subscriptionState === 'SUBSCRIPTION_STATE_PENDING') throw new ApiError('payment_pending');
  const [{ productId, expiryTime }] = lineItems;
  return {
    id: token,
    productId,
    accountId: externalAccountIdentifiers?.obfuscatedExternalAccountId,
    quantity: 1,
    subscription: {
      status: SUBSCRIPTION_STATUSES[subscriptionState] ?? 'expired',
      renewsAt: new Date(expiryTime ?? 0),
    },
  };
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
  const { packageName, authClient, pushAudience, pushEmail } = options;

  async function fetchResource(collection: string, token: string): Promise<unknown> {
    const { status, data } = await authClient.request({
      url: `${API_URL}/${packageName}/purchases/${collection}/tokens/${encodeURIComponent(token)}`,
      validateStatus: (status) => status === 200 || UNKNOWN_TOKEN_STATUSES.includes(status),
    });
    if (status !== 200) throw new ApiError('payment_declined', 'Google Play does not know this purchase.');
    return data;
  }

  return {
    verifyPurchase: async ({ kind, token }) =>
      kind === 'subscription'
        ? parseSubscription(token, await fetchResource('subscriptionsv2', token))
        : parseConsumable(token, await fetchResource('productsv2', token)),
    async readNotification({ body, authorization = '' }) {
      const idToken = authorization.replace(/^Bearer /i, '');
      const claims = (await authClient.verifyIdToken({ idToken, audience: pushAudience })).getPayload();
      if (claims?.email !== pushEmail || !claims.email_verified) throw new Error('The ID token is not from pushEmail');
      return parseNotification(body);
    },
  };
}
