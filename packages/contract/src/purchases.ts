import { PURCHASE_KINDS } from '@coach/domain';
import * as v from 'valibot';
import { LONG_TIMEOUT_MS, type Endpoints } from './endpoint';
import { emptySchema } from './fields';

/** Has no product, price or owner: the server queries the store for those. */
const receiptSchema = v.object({
  store: v.string(),
  /** Selects the store's lookup. With the wrong kind, the store finds nothing. */
  kind: v.picklist(PURCHASE_KINDS),
  /** A signed App Store transaction, or a Google Play purchase token. */
  token: v.pipe(v.string(), v.nonEmpty(), v.maxLength(20_000)),
});

const subscriptionSchema = v.object({
  store: v.string(),
  /** A cancelled subscription lasts until renewsAt. */
  status: v.picklist(['active', 'cancelled', 'expired']),
  renewsAt: v.pipe(v.string(), v.isoTimestamp()),
});

export type Receipt = v.InferOutput<typeof receiptSchema>;
export type Subscription = v.InferOutput<typeof subscriptionSchema>;

export const purchaseEndpoints = {
  recordPurchase: {
    method: 'POST',
    path: '/purchases',
    timeoutMs: LONG_TIMEOUT_MS,
    input: receiptSchema,
    output: emptySchema,
  },
  getBillingDetails: {
    method: 'GET',
    path: '/billing',
    input: emptySchema,
    output: v.object({
      subscription: v.optional(subscriptionSchema),
      /** The stores whose purchases this server can verify. */
      stores: v.array(v.string()),
    }),
  },
} satisfies Endpoints;
