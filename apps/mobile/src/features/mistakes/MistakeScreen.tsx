import { useExerciseContext } from '@/common/exercises/useExerciseContext';
import { buildMistakePractice, listPatternNotes } from '@coach/content';
import { router, useLocalSearchParams } from 'expo-router';
import { useProfile, useProgress } from '@/store/useProgress';
import { useToday } from '@/device/useToday';
import { useSaveQuiz } from '@/common/exercises/useStartQuiz';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { NoteLink } from '@/common/notes/NoteLink';
import { BarChart } from '@/ui/BarChart';
import { Button } from '@/ui/Button';
import { Block, SectionHeader } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import {
  getWeeklyMistakeCounts,
  isMistakeResolved,
  listAnswersSinceMistake,
  listMistakes,
  RESOLUTION_ANSWER_COUNT,
  type MistakeRecord,
} from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CorrectedText } from '@/common/corrections/CorrectedText';
import { findFixes } from './findFixes';

function ResolutionProgress({ record }: { record: MistakeRecord }): ReactElement {
  const { t } = useTranslation();
  if (isMistakeResolved(record)) return <Notice tone="success" title={t('mistakes.resolved')} />;

  const answerCount = listAnswersSinceMistake(record).length;
  const label =
    answerCount >= RESOLUTION_ANSWER_COUNT
      ? t('mistakes.oneMoreDay')
      : t('mistakes.progress', { done: answerCount, total: RESOLUTION_ANSWER_COUNT });
  return (
    <Block hasRule gap="sm">
      <Text>{label}</Text>
      <ProgressBar label={label} fraction={answerCount / (RESOLUTION_ANSWER_COUNT + 1)} />
    </Block>
  );
}

export function MistakeScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const saveQuiz = useSaveQuiz();
  const { level } = useProfile();
  const context = useExerciseContext();
  const params = useLocalSearchParams<{ pattern: string }>();
  const record = listMistakes(useProgress('mistakes')).find(({ pattern }) => pattern === params.pattern);
  if (!record) return <NotFoundScreen />;

  const startPractice = (): void => {
    const exercises = buildMistakePractice(record, level, RESOLUTION_ANSWER_COUNT, context);
    if (exercises.length === 0) router.navigate(`/notes/${listPatternNotes(record.pattern)[0]?.id}`);
    else if (saveQuiz(exercises)) router.navigate('/quiz');
  };
  const coachContext = { patterns: [record.pattern] };
  const bars = getWeeklyMistakeCounts(record, today).map((value, index, counts) => ({
    value,
    label: t('mistakes.weeksAgo', { count: counts.length - 1 - index }),
  }));
  return (
    <Screen
      title={t(`patterns.${record.pattern}`)}
      coachContext={coachContext}
      footer={<Button label={t('notes.practise')} onPress={startPractice} />}
    >
      <ResolutionProgress record={record} />
      <Block hasRule>
        <BarChart title={t('mistakes.trend')} bars={bars} />
        <NoteLink pattern={record.pattern} />
      </Block>
      <SectionHeader title={t('mistakes.yourSentences')} />
      {[...new Map(record.examples.map((example) => [example.text, example])).values()]
        .reverse()
        .map(({ id, text, correctedText }) => (
          <Block key={id} hasRule gap="xs">
            <CorrectedText text={text} fixes={findFixes(text, correctedText)} />
          </Block>
        ))}
    </Screen>
  );
}
