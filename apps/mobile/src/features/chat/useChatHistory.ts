import { endpoints, type ChatExchange } from '@coach/contract';
import { useInfiniteQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/api/useApi';
import { getQueryKey, useApiQuery } from '@/api/useApiQuery';
import { useReplaceResponse } from '@/api/useReplaceResponse';

export interface ChatHistory {
  query: UseQueryResult;
  /** Newest first. */
  exchanges: ChatExchange[];
  addExchange: (exchange: ChatExchange) => Promise<void>;
  loadOlderExchanges: () => void;
}

/** The latest page is kept on the phone. Older pages load as the learner scrolls. */
export function useChatHistory(): ChatHistory {
  const api = useApi();
  const queryClient = useQueryClient();
  const replaceLatestPage = useReplaceResponse(endpoints.listChatExchanges, {});
  const query = useApiQuery(endpoints.listChatExchanges, {});
  const oldestId = query.data?.exchanges.at(-1)?.id;
  const olderPages = useInfiniteQuery({
    queryKey: ['olderChatExchanges', oldestId],
    queryFn: ({ pageParam }) => api.call(endpoints.listChatExchanges, { beforeId: pageParam }),
    initialPageParam: oldestId,
    getNextPageParam: ({ exchanges, hasMore }) => (hasMore ? exchanges.at(-1)?.id : undefined),
    enabled: false,
  });

  const pages = [query.data, ...(olderPages.data?.pages ?? [])];
  return {
    query,
    exchanges: pages.flatMap((page) => page?.exchanges ?? []),
    async addExchange(exchange) {
      const page = queryClient.getQueryData<typeof query.data>(getQueryKey(endpoints.listChatExchanges, {}));
      if (!page) await query.refetch();
      else
        replaceLatestPage({ ...page, exchanges: [exchange, ...page.exchanges.filter(({ id }) => id !== exchange.id)] });
    },
    loadOlderExchanges() {
      if (pages.at(-1)?.hasMore && !olderPages.isFetching) void olderPages.fetchNextPage();
    },
  };
}
