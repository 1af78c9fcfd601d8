import type { JsonEndpoint, Output, RequestInput } from '@coach/contract';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import * as v from 'valibot';
import { useDevice } from '@/device/useDevice';
import { findResponse, saveResponse } from '@/store/responses';
import { useLearnerStore } from '@/store/useDocument';
import { useApi } from './useApi';

export function getQueryKey<E extends JsonEndpoint>(endpoint: E, input: RequestInput<E>): [string, RequestInput<E>] {
  return [endpoint.path, input];
}

/** Server data that shows at once, and offline, from its last response, and refreshes in the background. */
export function useApiQuery<E extends JsonEndpoint>(
  endpoint: E,
  input: RequestInput<E>,
  options: { enabled?: boolean; refetchInterval?: number | false; staleTime?: number } = {},
): UseQueryResult<Output<E>> {
  const api = useApi();
  const { clock } = useDevice();
  const store = useLearnerStore();
  const queryKey = getQueryKey(endpoint, input);

  return useQuery<Output<E>>({
    ...options,
    queryKey,
    queryFn: async (context) => {
      const body = await api.call(endpoint, input);
      // A superseded request can finish after its successor, and must not overwrite the newer offline copy.
      if (context.signal.aborted) return body;
      try {
        saveResponse(store, JSON.stringify(queryKey), { body, receivedAt: clock.now().getTime() });
      } catch (error) {
        // On a full disk only the offline copy is lost.
        console.warn(`Saving the response of ${endpoint.path} failed`, error);
      }
      return body;
    },
    initialData: () => {
      const result = v.safeParse(endpoint.output, findResponse(store, JSON.stringify(queryKey))?.body);
      return result.success ? result.output : undefined;
    },
    initialDataUpdatedAt: 0,
  });
}

export function useInvalidateQuery(): (endpoint: JsonEndpoint) => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(({ path }) => queryClient.invalidateQueries({ queryKey: [path] }), [queryClient]);
}
