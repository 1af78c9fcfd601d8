import { localDateSchema, PLANS, QUOTA_KINDS } from '@coach/domain';
import * as v from 'valibot';
import type { Endpoints } from './endpoint';
import { countSchema, emptySchema } from './fields';

/** A null limit is unlimited. */
const quotaSchema = v.object({ used: countSchema, limit: v.nullable(countSchema), resetDate: localDateSchema });

const entitlementsSchema = v.object({
  plan: v.picklist(PLANS),
  schoolMode: v.boolean(),
  extraLiveSeconds: countSchema,
  quotas: v.object(v.entriesFromList(QUOTA_KINDS, quotaSchema)),
});

export type Quota = v.InferOutput<typeof quotaSchema>;
export type Entitlements = v.InferOutput<typeof entitlementsSchema>;

export function getRemainingQuota({ used, limit }: Quota): number {
  return limit === null ? Infinity : Math.max(limit - used, 0);
}

export const entitlementEndpoints = {
  getEntitlements: { method: 'GET', path: '/entitlements', input: emptySchema, output: entitlementsSchema },
} satisfies Endpoints;
