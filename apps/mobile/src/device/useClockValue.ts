import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Clock } from './clock';
import { useDevice } from './useDevice';

const CLOCK_POLL_INTERVAL_MS = 15_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** A value that depends on the time. The component renders again when it changes. */
export function useClockValue<Value extends string | boolean>(readValue: (clock: Clock) => Value): Value {
  const { clock } = useDevice();
  return useSyncExternalStore(subscribeToClock, () => readValue(clock));
}
