import { createQuestionExercise, getStory, getStoryProgress, startRun } from '@coach/content';
import { LEVELS } from '@coach/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/device/useToday';
import { RunScreen } from '@/common/exercises/RunScreen';
import { useDrillRun } from '@/common/exercises/useDrillRun';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { useProgress } from '@/store/useProgress';
import { Button } from '@/ui/Button';
import { goBack } from '@/ui/goBack';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { ChapterText } from './ChapterText';

export function ChapterScreen(): ReactElement {
  const { t } = useTranslation();
  const lang = useMeaningLang();
  const params = useLocalSearchParams<{ level: string; number: string }>();
  const story = getStory(LEVELS.find((level) => level === params.level) ?? 'A1');
  const { finishedCount, unlockedCount } = getStoryProgress(story, useProgress('completions'), useToday());
  const chapterNumber = Number(params.number);
  const chapter = story.chapters.slice(0, unlockedCount)[chapterNumber - 1];
  const [run, setRun] = useDrillRun({ kind: 'story', contentId: chapter?.id });
  if (!chapter) return <Redirect href="/story" />;

  const title = t('story.chapter', { number: chapterNumber });
  if (run) {
    const isNextLocked = unlockedCount === finishedCount && finishedCount < story.chapters.length;
    return (
      <RunScreen
        title={title}
        run={run}
        onChange={setRun}
        onLeave={run.steps[run.stepIndex] ? () => setRun(undefined) : goBack}
        summary={isNextLocked && <Row icon="lock-clock" title={t('story.unlocksTomorrow')} />}
      />
    );
  }

  const startQuestions = (): void => {
    const exercises = chapter.questions.map((question) => ({
      ...createQuestionExercise(question, Math.random),
      translatedPrompt: question[lang],
    }));
    setRun(startRun(exercises));
  };
  return (
    <Screen
      coachContext={{ text: chapter.paragraphs.map(({ es }) => es).join(' ') }}
      title={title}
      isScrollable={false}
      footer={<Button label={t('story.answerQuestions')} onPress={startQuestions} />}
    >
      <ChapterText chapter={chapter} />
    </Screen>
  );
}
