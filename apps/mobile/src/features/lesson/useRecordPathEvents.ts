import { findLevelAfterEntries } from '@coach/content';
import type { EventDraft } from '@coach/domain';
import { useTranslation } from 'react-i18next';
import { readProgressTable } from '@/store/progress';
import { useLearnerStore } from '@/store/useDocument';
import { useProfile, useRecordEvents } from '@/store/useProgress';
import { useShowToast } from '@/ui/Toast';

/** Records events that finish or skip lessons and scenes, and moves the learner up when that ends their level. */
export function useRecordPathEvents(): (drafts: EventDraft[]) => boolean {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const store = useLearnerStore();
  const profile = useProfile();
  const recordEvents = useRecordEvents();

  return (drafts) => {
    const closedIds = drafts.flatMap((draft) => ('contentId' in draft && draft.contentId) || []);
    const level = findLevelAfterEntries(profile, readProgressTable(store, 'completions'), closedIds);
    if (!recordEvents(level ? [...drafts, { type: 'profileUpdated', changes: { level } }] : drafts)) return false;
    if (level) showToast(t('lesson.levelUp', { level }));
    return true;
  };
}
