import type { JsonEndpoint, Output, RequestInput } from '@coach/contract';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import * as v from 'valibot';
import { readDocument, writeDocument, type StoredDocument } from '@/store/documents';
import { useLearnerStore } from '@/store/useDocument';
import { useApi } from './useApi';

/** Server data that shows at once, and offline, from its last response, and refreshes in the background. */
export function useApiQuery<E extends JsonEndpoint>(endpoint: E, input: RequestInput<E>): UseQueryResult<Output<E>> {
  const api = useApi();
  const store = useLearnerStore();
  const document: StoredDocument<unknown> = {
    key: `response.${endpoint.path}.${JSON.stringify(input)}`,
    defaultValue: undefined,
  };

  return useQuery<Output<E>>({
    queryKey: [endpoint.path, input],
    queryFn: async () => {
      const output = await api.call(endpoint, input);
      writeDocument(store, document, output);
      return output;
    },
    initialData: () => {
      const result = v.safeParse(endpoint.output, readDocument(store, document));
      return result.success ? result.output : undefined;
    },
    initialDataUpdatedAt: 0,
  });
}

export function useInvalidateQuery(): (endpoint: JsonEndpoint) => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(({ path }) => queryClient.invalidateQueries({ queryKey: [path] }), [queryClient]);
}
