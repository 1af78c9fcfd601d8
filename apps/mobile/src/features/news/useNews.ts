import { endpoints, type NewsStory, type Output } from '@coach/contract';
import { getLocalDate, type Level } from '@coach/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '@/api/useApiQuery';
import { useDevice } from '@/device/useDevice';
import { useEntitlements } from '@/common/entitlements/useEntitlements';
import { formatDate } from '@/i18n/formatDate';
import { useUiLang } from '@/i18n/LanguageProvider';

export function useNews(level: Level): UseQueryResult<Output<typeof endpoints.listNews>> {
  const { plan = 'free', schoolMode } = useEntitlements().data ?? {};
  return useApiQuery(endpoints.listNews, { level }, { enabled: plan !== 'free' && !schoolMode });
}

export function useFormatByline(): (story: NewsStory) => string {
  const { clock } = useDevice();
  const uiLang = useUiLang();
  return ({ source, publishedAt }) =>
    `${source} · ${formatDate(getLocalDate(new Date(publishedAt), clock.getTimeZone()), uiLang)}`;
}
