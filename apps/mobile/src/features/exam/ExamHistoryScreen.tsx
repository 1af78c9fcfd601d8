import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { router } from 'expo-router';
import { findExamQuestion } from '@coach/content';
import { type ExamAttemptSummary } from '@coach/contract';
import { EXAM_CRITERIA } from '@coach/domain';
import { RequestStatus } from '@/api/RequestStatus';
import { ScoreHistoryChart } from '@/common/talk/ScoreHistoryChart';
import { useUiLang } from '@/i18n/LanguageProvider';
import { EmptyState } from '@/ui/EmptyState';
import { List, Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { AttemptRow } from './AttemptRow';
import { useRolePlays } from './rolePlays/useRolePlays';
import { useExamAttempts } from './useExamAttempts';

const VIEWS = ['reports', 'charts'] as const;

export function ExamHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const { allRolePlays } = useRolePlays();
  const [view, setView] = useState<(typeof VIEWS)[number]>('reports');
  const query = useExamAttempts();
  const attempts = query.data?.filter(({ hasAnswers }) => hasAnswers) ?? [];
  const finishedMocks = attempts.filter(({ mode, result }) => mode === 'mock' && result?.isComplete);

  function getTitle({ mode, contentId }: ExamAttemptSummary): string {
    if (mode === 'mock') return t('exam.mock');
    const rolePlay = allRolePlays.find(({ id }) => id === contentId);
    return findExamQuestion(contentId ?? '')?.es ?? rolePlay?.title[uiLang] ?? t('exam.rolePlay');
  }

  return (
    <Screen title={t('common.history')} isScrollable={view === 'charts'}>
      {finishedMocks.length > 1 && (
        <SegmentedControl
          values={VIEWS}
          selectedValue={view}
          getLabel={(value) => t(`exam.${value}`)}
          onSelect={setView}
        />
      )}
      {view === 'charts' ? (
        (['estimatedMark', ...EXAM_CRITERIA] as const).map((name) => (
          <ScoreHistoryChart
            key={name}
            title={t(`exam.${name}`)}
            entries={finishedMocks.map(({ localDate, result }) => ({
              localDate,
              score: name === 'estimatedMark' ? result?.estimatedMark : result?.scores[name],
            }))}
          />
        ))
      ) : (
        <List
          data={attempts}
          renderItem={({ item }) => (
            <AttemptRow attempt={item} title={getTitle(item)} href={`/exam/report/${item.id}`} />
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
      )}
    </Screen>
  );
}
