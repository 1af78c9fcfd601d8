import { useEntitlements } from './useEntitlements';

/** True in school mode, and until the phone knows that the account is not in it. */
export function useHidesVulgarWords(): boolean {
  return useEntitlements().data?.schoolMode !== false;
}
