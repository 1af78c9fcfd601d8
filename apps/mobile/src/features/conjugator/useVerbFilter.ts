import { getVerb } from '@coach/spanish';
import { useEntitlements } from '@/common/entitlements/useEntitlements';

/** Returns a predicate that is false for a vulgar verb in school mode. */
export function useVerbFilter(): (infinitive: string) => boolean {
  const schoolMode = useEntitlements().data?.schoolMode;
  return (infinitive) => !(schoolMode && getVerb(infinitive)?.isVulgar);
}
