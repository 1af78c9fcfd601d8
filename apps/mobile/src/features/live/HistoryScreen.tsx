import { RequestStatus } from '@/api/RequestStatus';
import { useApiQuery } from '@/api/useApiQuery';
import { formatDate } from '@/i18n/formatDate';
import { useUiLang } from '@/i18n/LanguageProvider';
import { EmptyState } from '@/ui/EmptyState';
import { Row } from '@/ui/Row';
import { List, Screen } from '@/ui/Screen';
import { findScenario } from '@coach/content';
import { endpoints } from '@coach/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSeconds } from '@/i18n/formatSeconds';
import { ScoreHistoryChart } from '@/common/talk/ScoreHistoryChart';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const query = useApiQuery(endpoints.listLiveSessions, {});
  const entries = query.data?.map(({ localDate, fluencyScore }) => ({ localDate, score: fluencyScore })) ?? [];

  return (
    <Screen title={t('common.history')} isScrollable={false}>
      <ScoreHistoryChart title={t('live.fluency')} entries={entries} />
      <List
        data={query.data}
        renderItem={({ item: { id, scenarioId, localDate, seconds, fluencyScore } }) => (
          <Row
            marginText={String(fluencyScore ?? '')}
            title={findScenario(scenarioId)?.title[uiLang] ?? t('live.title')}
            subtitle={`${formatDate(localDate, uiLang)} · ${formatSeconds(seconds)}`}
            onPress={() => router.navigate(`/live/report/${id}`)}
          />
        )}
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              icon="microphone-outline"
              title={t('common.nothingYet')}
              body={t('live.emptyHistory')}
              action={{ label: t('live.pickScene'), onPress: () => router.dismissTo('/live') }}
            />
          ) : (
            <RequestStatus query={query} />
          )
        }
      />
    </Screen>
  );
}
