import { getRunScore, isRunFinished, type Run } from '@coach/content';
import type { ActivityKind } from '@coach/domain';
import { useState } from 'react';
import { useRecordEvents } from '@/store/useProgress';

interface DrillRunOptions {
  kind?: ActivityKind;
  contentId?: string;
  createInitialRun?: () => Run;
}

/** Holds a run of exercises. Finishing it is an activity for the streak. */
export function useDrillRun({ kind = 'drill', contentId, createInitialRun }: DrillRunOptions = {}): [
  Run | undefined,
  (run: Run | undefined) => boolean,
] {
  const recordEvents = useRecordEvents();
  const [run, setRun] = useState(createInitialRun);

  function changeRun(newRun: Run | undefined): boolean {
    const isFinished = newRun && isRunFinished(newRun);
    if (isFinished && !recordEvents([{ type: 'activityFinished', kind, contentId, score: getRunScore(newRun) }]))
      return false;
    setRun(newRun);
    return true;
  }

  return [run, changeRun];
}
