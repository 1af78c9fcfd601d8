import { LessonSummary } from './LessonSummary';
import { findLesson, type Lesson } from '@coach/content';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RunScreen } from '@/common/exercises/RunScreen';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { useUiLang } from '@/i18n/LanguageProvider';
import { useLessonRun } from './useLessonRun';

function LessonRun({ lesson }: { lesson: Lesson }): ReactElement {
  const uiLang = useUiLang();
  const [run, changeRun] = useLessonRun(lesson);
  return (
    <RunScreen
      title={lesson.title[uiLang]}
      run={run}
      onChange={changeRun}
      summary={<LessonSummary lesson={lesson} />}
    />
  );
}

export function LessonScreen(): ReactElement {
  const lesson = findLesson(useLocalSearchParams<{ id: string }>().id);
  return lesson ? <LessonRun key={lesson.id} lesson={lesson} /> : <NotFoundScreen />;
}
