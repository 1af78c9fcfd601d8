import { endpoints, hasErrorCode } from '@coach/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useInvalidateQuery } from '@/api/useApiQuery';
import { useRequestSync } from '@/store/useSync';

/** A request that draws on a quota. It opens Plans when the quota is used up, and refreshes quotas and events after. */
export function useChargedMutation<Result, Input = void>(
  sendRequest: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const invalidateQuery = useInvalidateQuery();
  const requestSync = useRequestSync();
  return useMutation({
    mutationFn: sendRequest,
    onError(error) {
      if (hasErrorCode(error, 'quota_exceeded')) router.push('/plans');
    },
    onSettled() {
      requestSync();
      void invalidateQuery(endpoints.getEntitlements);
    },
  });
}
