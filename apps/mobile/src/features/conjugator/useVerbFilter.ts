import { getVerb } from '@coach/spanish';
import { useHidesVulgarWords } from '@/common/entitlements/useHidesVulgarWords';

/** Returns a predicate that is false for a vulgar verb in school mode. */
export function useVerbFilter(): (infinitive: string) => boolean {
  const hidesVulgarWords = useHidesVulgarWords();
  return (infinitive) => !(hidesVulgarWords && getVerb(infinitive)?.isVulgar);
}
