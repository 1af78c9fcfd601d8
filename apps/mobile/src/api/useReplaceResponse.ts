import type { JsonEndpoint, Output, RequestInput } from '@coach/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useTrySave } from '@/store/useTrySave';
import { getQueryKey } from './useApiQuery';
import { useDevice } from '@/device/useDevice';
import { saveResponse } from '@/store/responses';
import { useLearnerStore } from '@/store/useDocument';

/** Returns a function that updates what useApiQuery shows, online and offline, without a request. */
export function useReplaceResponse<E extends JsonEndpoint>(
  endpoint: E,
  input: RequestInput<E>,
): (body: Output<E>) => void {
  const queryClient = useQueryClient();
  const store = useLearnerStore();
  const trySave = useTrySave();
  const { clock } = useDevice();
  const queryKey = getQueryKey(endpoint, input);

  return (body) => {
    queryClient.setQueryData<unknown>(queryKey, body);
    trySave(() => saveResponse(store, JSON.stringify(queryKey), { body, receivedAt: clock.now().getTime() }));
    // A response that is on its way may be older than body, and would overwrite it.
    if (queryClient.isFetching({ queryKey })) void queryClient.invalidateQueries({ queryKey });
  };
}
