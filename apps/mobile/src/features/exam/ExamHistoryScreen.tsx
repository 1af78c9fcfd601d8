import { RequestStatus } from '@/api/RequestStatus';
import { useApiQuery } from '@/api/useApiQuery';
import { ScoreHistoryChart } from '@/common/talk/ScoreHistoryChart';
import { formatDate } from '@/i18n/formatDate';
import { useUiLang } from '@/i18n/LanguageProvider';
import { EmptyState } from '@/ui/EmptyState';
import { Row } from '@/ui/Row';
import { List, Screen } from '@/ui/Screen';
import { findExamQuestion, findRolePlay } from '@coach/content';
import { endpoints } from '@coach/contract';
import { EXAM_CRITERIA } from '@coach/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function ExamHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const query = useApiQuery(endpoints.listExamAttempts, {});
  const attempts = query.data?.filter(({ result }) => result) ?? [];
  const mocks = attempts.filter(({ mode }) => mode === 'mock');
  const charts = EXAM_CRITERIA.map((name) => (
    <ScoreHistoryChart
      key={name}
      title={t(`exam.${name}`)}
      entries={mocks.map(({ localDate, result }) => ({ localDate, score: result?.scores[name] }))}
    />
  ));

  return (
    <Screen title={t('common.history')} isScrollable={false}>
      <List
        data={attempts}
        ListHeaderComponent={mocks.length > 1 ? <>{charts}</> : null}
        renderItem={({ item: { id, mode, contentId, localDate, result } }) => (
          <Row
            marginText={String(result?.estimatedMark)}
            isSpanish={mode === 'single'}
            title={
              mode === 'mock'
                ? t('exam.mock')
                : (findExamQuestion(contentId ?? '')?.es ?? findRolePlay(contentId ?? '')?.title[uiLang] ?? '')
            }
            subtitle={formatDate(localDate, uiLang)}
            onPress={() => router.navigate(`/exam/report/${id}`)}
          />
        )}
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              icon="history"
              title={t('common.nothingYet')}
              body={t('exam.emptyHistory')}
              action={{ label: t('exam.pickTopic'), onPress: () => router.dismissTo('/exam') }}
            />
          ) : (
            <RequestStatus query={query} />
          )
        }
      />
    </Screen>
  );
}
