import { useState, type ReactElement } from 'react';
import { useProfile, useRecordEvents } from '@/store/useProgress';
import { goBack } from '@/ui/goBack';
import { PlacementQuiz } from './PlacementQuiz';
import { startPlacement } from './placementState';

export function RetakePlacementScreen(): ReactElement {
  const profile = useProfile();
  const recordEvents = useRecordEvents();
  const [state, setState] = useState(() => startPlacement(profile.level));
  return (
    <PlacementQuiz
      state={state}
      onChange={setState}
      onAcceptLevel={(level) => recordEvents([{ type: 'profileUpdated', changes: { level } }]) && goBack()}
    />
  );
}
