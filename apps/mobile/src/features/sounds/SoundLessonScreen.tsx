import { buildSoundExercises, findSoundLesson, startRun } from '@coach/content';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { RunScreen } from '@/common/exercises/RunScreen';
import { useDrillRun } from '@/common/exercises/useDrillRun';
import { useExerciseContext } from '@/common/exercises/useExerciseContext';
import { ReportButton } from '@/common/reports/ReportButton';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Button } from '@/ui/Button';
import { Block, SectionHeader } from '@/ui/Layout';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SpanishText, Text } from '@/ui/Text';

export function SoundLessonScreen(): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const context = useExerciseContext();
  const lesson = findSoundLesson(useLocalSearchParams<{ id: string }>().id);
  const [run, setRun] = useDrillRun({ contentId: lesson?.id });
  if (!lesson) return <NotFoundScreen />;

  const title = lesson.title[uiLang];
  if (run) return <RunScreen title={title} run={run} onChange={setRun} />;
  return (
    <Screen
      title={title}
      footer={
        <Button label={t('sounds.practise')} onPress={() => setRun(startRun(buildSoundExercises(lesson, context)))} />
      }
    >
      <Block hasRule background="accentSurface">
        <SpanishText variant="display" color="accent">
          {lesson.symbol}
        </SpanishText>
        <Text>{lesson.tip[uiLang]}</Text>
      </Block>
      <SectionHeader title={t('sounds.pairs')} />
      {lesson.pairs.map((pair) => (
        <Row key={pair[0]} isSpanish title={pair.join(' · ')} trailing={<PlayButtons source={pair.join('\n')} />} />
      ))}
      <ReportButton contentId={lesson.id} />
    </Screen>
  );
}
