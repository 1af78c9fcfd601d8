import { getRemainingQuota } from '@coach/contract';
import { useEntitlements } from './useEntitlements';

/** The monthly and the extra seconds together. Undefined until the plan is known. */
export function useRemainingLiveSeconds(): number | undefined {
  const entitlements = useEntitlements().data;
  return entitlements && getRemainingQuota(entitlements.quotas.liveSeconds) + entitlements.extraLiveSeconds;
}
