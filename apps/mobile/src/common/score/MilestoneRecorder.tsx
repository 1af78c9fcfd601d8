import { listMilestoneDrafts } from '@coach/domain';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useDevice } from '@/device/useDevice';
import { getToday } from '@/device/useToday';
import { countKnownWords } from '@/store/cards';
import { readProgress } from '@/store/progress';
import { useLearnerStore } from '@/store/useDocument';
import { useValue } from 'tinybase/ui-react';
import { latestEventTimeDocument } from '@/store/events';
import { useRecordEvents } from '@/store/useProgress';

/** Records new badges and the weekly snapshot while its screen is in view, which keeps that work out of exercises. */
export function MilestoneRecorder(): null {
  const { clock } = useDevice();
  const store = useLearnerStore();
  const isFocused = useIsFocused();
  const latestEventTime = useValue(latestEventTimeDocument.key, isFocused ? store.tables : undefined);
  const recordEvents = useRecordEvents();

  useEffect(() => {
    if (!isFocused) return;
    const drafts = listMilestoneDrafts(readProgress(store), countKnownWords(store), getToday(clock));
    if (drafts.length > 0) recordEvents(drafts);
  }, [store, clock, isFocused, latestEventTime, recordEvents]);
  return null;
}
