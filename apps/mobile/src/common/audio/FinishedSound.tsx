import { useEffect, useEffectEvent } from 'react';
import { usePlayFeedback } from './usePlayFeedback';

/** Plays once, on mount. */
export function FinishedSound(): null {
  const playFeedback = useEffectEvent(usePlayFeedback());
  useEffect(() => playFeedback('finished'), []);
  return null;
}
