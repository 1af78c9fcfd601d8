import type { ApiClient, JsonEndpoint, Output, RequestInput } from '@coach/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSessionControl } from './SessionProvider';

/** Students' practice arrives by sync, which sends no class event. */
const REFETCH_INTERVAL_MS = 30_000;

export function useApiQuery<E extends JsonEndpoint>(
  endpoint: E,
  input: RequestInput<E>,
  staleTime?: 'static',
): UseQueryResult<Output<E>> {
  const { api } = useSessionControl();
  return useQuery<Output<E>>({
    queryKey: [endpoint.path, input],
    queryFn: () => api.call(endpoint, input),
    staleTime,
    refetchInterval: staleTime ? false : REFETCH_INTERVAL_MS,
  });
}

/** For data that never changes, and so is never fetched again. */
export function useStaticApiQuery<E extends JsonEndpoint>(
  endpoint: E,
  input: RequestInput<E>,
): UseQueryResult<Output<E>> {
  return useApiQuery(endpoint, input, 'static');
}

export function useInvalidateQueries(): (changedEndpoints: JsonEndpoint[]) => void {
  const queryClient = useQueryClient();
  return (changedEndpoints) => {
    for (const { path } of changedEndpoints) {
      const filters = { queryKey: [path] };
      // Invalidation alone keeps a first fetch that is in flight, whose response can predate the change.
      void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
    }
  };
}

/** On success, the queries of changedEndpoints are fetched again. */
export function useApiMutation<Input = void>(
  sendRequest: (api: ApiClient, input: Input) => Promise<unknown>,
  changedEndpoints: JsonEndpoint[] = [],
): UseMutationResult<unknown, Error, Input> {
  const { api } = useSessionControl();
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: (input) => sendRequest(api, input),
    onSuccess: () => invalidateQueries(changedEndpoints),
  });
}
