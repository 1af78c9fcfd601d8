import { classSocket, endpoints, type Output } from '@coach/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useIsOnline } from '@/api/useApi';
import { getQueryKey } from '@/api/useApiQuery';
import { useReplaceResponse } from '@/api/useReplaceResponse';
import { useSubscription } from './useSubscription';

const queryKey = getQueryKey(endpoints.getMyClass, {});

/** Keeps the response of getMyClass current. */
export function useClassUpdates(classId: string): { isConnected: boolean } {
  const queryClient = useQueryClient();
  const replaceClass = useReplaceResponse(endpoints.getMyClass, {});
  const isOnline = useIsOnline();

  const error = useSubscription(classSocket, { classId }, (message) => {
    const schoolClass = queryClient.getQueryData<Output<typeof endpoints.getMyClass>>(queryKey)?.schoolClass;
    if (message.type === 'post' && schoolClass) {
      const posts = [message.post, ...schoolClass.posts.filter(({ id }) => id !== message.post.id)];
      replaceClass({ schoolClass: { ...schoolClass, posts } });
    } else {
      void queryClient.invalidateQueries({ queryKey });
    }
  });
  return { isConnected: isOnline && !error };
}
