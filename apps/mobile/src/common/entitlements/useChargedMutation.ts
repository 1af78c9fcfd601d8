import { hasErrorCode } from '@coach/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useRefreshAccount } from './useRefreshAccount';

const MAX_RETRY_COUNT = 60;
const RETRY_DELAY_MS = 1000;

/** A request that consumes quota. It opens Plans on quota_exceeded, and refreshes quotas and events when settled. */
export function useChargedMutation<Result, Input = void>(
  sendRequest: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const refreshAccount = useRefreshAccount();
  return useMutation({
    mutationFn: sendRequest,
    // An earlier delivery of this request is still running. A repeat returns its result once that is stored.
    retry: (failureCount, error) => hasErrorCode(error, 'request_in_progress') && failureCount < MAX_RETRY_COUNT,
    retryDelay: RETRY_DELAY_MS,
    onError(error) {
      if (hasErrorCode(error, 'quota_exceeded')) router.navigate('/plans');
    },
    onSettled: refreshAccount,
  });
}
