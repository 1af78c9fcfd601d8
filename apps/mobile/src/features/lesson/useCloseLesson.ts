import { findLevelAfterLesson, type Lesson } from '@coach/content';
import type { EventDraft } from '@coach/domain';
import { useTranslation } from 'react-i18next';
import { useProfile, useProgress, useRecordEvents } from '@/store/useProgress';
import { useShowToast } from '@/ui/Toast';

/** Records the events that finish or skip a lesson, and moves the learner up when it was the last of their level. */
export function useCloseLesson(): (lesson: Lesson, drafts: EventDraft[]) => boolean {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const profile = useProfile();
  const completions = useProgress('completions');
  const recordEvents = useRecordEvents();

  return (lesson, drafts) => {
    const level = findLevelAfterLesson(profile.level, completions, lesson.id);
    if (!recordEvents(level ? [...drafts, { type: 'profileUpdated', changes: { level } }] : drafts)) return false;
    if (level) showToast(t('lesson.levelUp', { level }));
    return true;
  };
}
