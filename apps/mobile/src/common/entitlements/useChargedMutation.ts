import { hasErrorCode } from '@coach/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useRefreshAccount } from './useRefreshAccount';

/** A request that draws on a quota. It opens Plans when the quota is used up, and refreshes quotas and events after. */
export function useChargedMutation<Result, Input = void>(
  sendRequest: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const refreshAccount = useRefreshAccount();
  return useMutation({
    mutationFn: sendRequest,
    onError(error) {
      if (hasErrorCode(error, 'quota_exceeded')) router.navigate('/plans');
    },
    onSettled: refreshAccount,
  });
}
