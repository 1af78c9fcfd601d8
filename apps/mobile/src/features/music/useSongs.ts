import type { Song } from '@coach/content';
import { endpoints } from '@coach/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '@/api/useApiQuery';
import { useEntitlements } from '@/common/entitlements/useEntitlements';

export function useSongs(): Pick<UseQueryResult<Song[]>, 'data' | 'error' | 'refetch'> {
  const { plan = 'free', schoolMode } = useEntitlements().data ?? {};
  const { data, error, refetch } = useApiQuery(endpoints.listSongs, {}, { enabled: plan !== 'free' });
  // The saved response can date from before the learner joined a class.
  return { data: data?.filter(({ isSchoolSuitable }) => isSchoolSuitable || !schoolMode), error, refetch };
}
