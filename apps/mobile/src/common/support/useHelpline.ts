import { endpoints } from '@coach/contract';
import { getRegionHelpline } from '@coach/domain';
import { useApiQuery } from '@/api/useApiQuery';
import { useLocale } from './useLocale';

/** The operator's helpline once the server has sent it, and otherwise that of the phone's region. */
export function useHelpline(): string {
  const { region } = useLocale();
  return useApiQuery(endpoints.getHelpline, {}).data?.override ?? getRegionHelpline(region);
}
