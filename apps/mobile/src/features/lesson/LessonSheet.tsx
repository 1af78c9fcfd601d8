import { findItems, getHeadword, type Lesson } from '@coach/content';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUiLang } from '@/i18n/LanguageProvider';
import { useProgress } from '@/store/useProgress';
import { Button } from '@/ui/Button';
import { Block } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { SpanishText } from '@/ui/Text';
import { useCloseLesson } from './useCloseLesson';

/** Shows what a lesson teaches, so that the learner can take it or skip it. */
export function LessonSheet({ lesson, onClose }: { lesson: Lesson; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const closeLesson = useCloseLesson();
  const completion = useProgress('completions')[`lesson:${lesson.id}`];

  function startLesson(): void {
    onClose();
    router.navigate(`/lesson/${lesson.id}`);
  }

  function skipLesson(): void {
    onClose();
    closeLesson(lesson, [{ type: 'lessonSkipped', contentId: lesson.id }]);
  }

  return (
    <Sheet title={lesson.title[uiLang]} onClose={onClose}>
      <Block>
        <SpanishText>{findItems(lesson.itemIds).map(getHeadword).join(' · ')}</SpanishText>
        <Button label={t('home.lessonAction')} onPress={startLesson} />
        {!completion && <Button variant="secondary" label={t('lesson.skip')} onPress={skipLesson} />}
      </Block>
    </Sheet>
  );
}
