import type { Level } from '@coach/domain';
import { useState, type ReactElement } from 'react';
import type { StoredDocument } from '@/store/documents';
import { useLearnerDocument } from '@/store/useDocument';
import { useProfile, useRecordEvents } from '@/store/useProgress';
import { goBack } from '@/ui/goBack';
import { PlacementQuiz } from './PlacementQuiz';
import { startPlacement, type PlacementState } from './placementState';

/** An unfinished retake, which resumes when the screen is opened again. */
const retakeDocument: StoredDocument<PlacementState | null> = { key: 'placementRetake', defaultValue: null };

export function RetakePlacementScreen(): ReactElement {
  const profile = useProfile();
  const recordEvents = useRecordEvents();
  const [savedState, saveState] = useLearnerDocument(retakeDocument);
  const [state, setState] = useState(() => savedState ?? startPlacement(profile.level));

  function changeState(newState: PlacementState): void {
    saveState(newState.exercise ? newState : null);
    setState(newState);
  }

  function acceptLevel(level: Level): void {
    if (recordEvents([{ type: 'profileUpdated', changes: { level } }])) goBack();
  }

  return <PlacementQuiz state={state} onChange={changeState} onAcceptLevel={acceptLevel} />;
}
