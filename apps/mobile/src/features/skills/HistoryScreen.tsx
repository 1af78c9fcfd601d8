import { RequestStatus } from '@/api/RequestStatus';
import { useApiQuery } from '@/api/useApiQuery';
import { formatDate } from '@/i18n/formatDate';
import { useUiLang } from '@/i18n/LanguageProvider';
import { EmptyState } from '@/ui/EmptyState';
import { Row } from '@/ui/Row';
import { List, Screen } from '@/ui/Screen';
import { endpoints } from '@coach/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const query = useApiQuery(endpoints.listSkillAttempts, {});
  return (
    <Screen title={t('common.history')} isScrollable={false}>
      <List
        data={query.data}
        renderItem={({ item: { id, title, type, localDate, score } }) => (
          <Row
            marginText={String(score ?? '')}
            title={title[uiLang]}
            subtitle={`${t(`skills.${type}`)} · ${formatDate(localDate, uiLang)}`}
            onPress={() => router.navigate(`/skills/attempt/${id}`)}
          />
        )}
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              icon="history"
              title={t('common.nothingYet')}
              body={t('skills.emptyHistory')}
              action={{ label: t('skills.pickTask'), onPress: () => router.dismissTo('/skills') }}
            />
          ) : (
            <RequestStatus query={query} />
          )
        }
      />
    </Screen>
  );
}
