import { findItems, findLesson, type Lesson } from '@coach/content';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RunScreen } from '@/common/exercises/RunScreen';
import { ItemRow } from '@/common/items/ItemRow';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { useUiLang } from '@/i18n/LanguageProvider';
import { SectionHeader } from '@/ui/Layout';
import { useLessonRun } from './useLessonRun';

function LessonRun({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const [run, changeRun] = useLessonRun(lesson);
  const summary = (
    <>
      <SectionHeader title={t('lesson.addedToReview')} />
      {findItems(lesson.itemIds).map((item) => (
        <ItemRow key={item.id} item={item} />
      ))}
    </>
  );
  return <RunScreen title={lesson.title[uiLang]} run={run} onChange={changeRun} summary={summary} />;
}

export function LessonScreen(): ReactElement {
  const lesson = findLesson(useLocalSearchParams<{ id: string }>().id);
  return lesson ? <LessonRun key={lesson.id} lesson={lesson} /> : <NotFoundScreen />;
}
