import { useIsOnline } from '@/api/useApi';
import { useRemainingLiveSeconds } from '@/common/entitlements/useRemainingLiveSeconds';

/** Whether the examiner can be used now for this long. It is assumed so until the plan is known. */
export function useHasLiveSeconds(seconds = 1): boolean {
  const isOnline = useIsOnline();
  return (useRemainingLiveSeconds() ?? seconds) >= seconds && isOnline;
}
