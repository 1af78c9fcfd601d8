import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls listener when the app leaves the foreground, after which the system can end it without notice. */
export function useOnBackground(listener: () => void): void {
  const callListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state !== 'active' && callListener());
    return () => subscription.remove();
  }, []);
}
