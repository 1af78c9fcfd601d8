import { findScenario } from '@coach/content';
import { endpoints } from '@coach/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestStatus } from '@/api/RequestStatus';
import { useApiQuery } from '@/api/useApiQuery';
import { formatDate, SHORT_DATE_FORMAT } from '@/i18n/formatDate';
import { useUiLang } from '@/i18n/LanguageProvider';
import { BarChart } from '@/ui/BarChart';
import { EmptyState } from '@/ui/EmptyState';
import { Block } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { List, Screen } from '@/ui/Screen';
import { formatSeconds } from './session/SessionScreen';

const MAX_BAR_COUNT = 6;

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const query = useApiQuery(endpoints.listLiveSessions, {});
  const bars = (query.data ?? [])
    .flatMap(({ fluencyScore, localDate }) => (fluencyScore === null ? [] : { value: fluencyScore, localDate }))
    .slice(0, MAX_BAR_COUNT)
    .map(({ value, localDate }) => ({ value, label: formatDate(localDate, uiLang, SHORT_DATE_FORMAT) }))
    .reverse();

  return (
    <Screen title={t('common.history')} isScrollable={false}>
      {bars.length > 0 && (
        <Block hasRule>
          <BarChart title={t('live.fluency')} bars={bars} maxValue={100} />
        </Block>
      )}
      <List
        data={query.data}
        renderItem={({ item: { id, scenarioId, localDate, seconds, fluencyScore } }) => (
          <Row
            marginText={String(fluencyScore ?? '')}
            title={findScenario(scenarioId)?.title[uiLang] ?? t('live.title')}
            subtitle={`${formatDate(localDate, uiLang)} · ${formatSeconds(seconds)}`}
            onPress={() => router.push(`/live/report/${id}`)}
          />
        )}
        ListEmptyComponent={
          query.data ? (
            <EmptyState icon="microphone-outline" title={t('common.nothingYet')} body={t('live.emptyHistory')} />
          ) : (
            <RequestStatus query={query} />
          )
        }
      />
    </Screen>
  );
}
