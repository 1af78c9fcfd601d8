import type { ApiClient, JsonEndpoint, Output, RequestInput } from '@coach/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { useSessionControl } from './SessionProvider';

export function useApiQuery<E extends JsonEndpoint>(
  endpoint: E,
  input: RequestInput<E>,
  staleTime?: 'static',
): UseQueryResult<Output<E>> {
  const { api } = useSessionControl();
  return useQuery<Output<E>>({ queryKey: [endpoint.path, input], queryFn: () => api.call(endpoint, input), staleTime });
}

/** For data that never changes, and so is never fetched again. */
export function useStaticApiQuery<E extends JsonEndpoint>(
  endpoint: E,
  input: RequestInput<E>,
): UseQueryResult<Output<E>> {
  return useApiQuery(endpoint, input, 'static');
}

/**
 * A change on the server, after which the page's data is fetched again.
 * newId stays the same until a request succeeds, so trying again creates nothing twice.
 */
export function useApiMutation<Input = void>(
  sendRequest: (context: { api: ApiClient; newId: string }, input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const { api } = useSessionControl();
  const queryClient = useQueryClient();
  const newIdRef = useRef<string>(undefined);
  return useMutation({
    mutationFn: (input) => sendRequest({ api, newId: (newIdRef.current ??= crypto.randomUUID()) }, input),
    onSuccess() {
      newIdRef.current = undefined;
      void queryClient.invalidateQueries();
    },
  });
}
