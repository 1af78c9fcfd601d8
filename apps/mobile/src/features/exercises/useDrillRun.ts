import { getRunScore, isRunFinished, type Run } from '@coach/content';
import { useState } from 'react';
import { useRecordEvents } from '@/store/useProgress';

/** Holds a run of practice exercises. Finishing it is an activity for the streak. */
export function useDrillRun(createInitialRun?: () => Run): [Run | undefined, (run: Run | undefined) => void] {
  const recordEvents = useRecordEvents();
  const [run, setRun] = useState(createInitialRun);

  function changeRun(newRun: Run | undefined): void {
    const isFinished = newRun && isRunFinished(newRun);
    if (isFinished && !recordEvents([{ type: 'activityFinished', kind: 'drill', score: getRunScore(newRun) }])) return;
    setRun(newRun);
  }

  return [run, changeRun];
}
