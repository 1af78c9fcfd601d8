import { endpoints, type ChatExchange } from '@coach/contract';
import { useInfiniteQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/api/useApi';
import { useApiQuery } from '@/api/useApiQuery';

export interface ChatHistory {
  query: UseQueryResult;
  /** Newest first. */
  exchanges: ChatExchange[];
  loadOlderExchanges: () => void;
}

/** The latest page is kept on the phone. Older pages load as the learner scrolls. */
export function useChatHistory(): ChatHistory {
  const api = useApi();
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
    loadOlderExchanges() {
      if (pages.at(-1)?.hasMore && !olderPages.isFetching) void olderPages.fetchNextPage();
    },
  };
}
