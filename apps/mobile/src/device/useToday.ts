import { getLocalDate, type LocalDate } from '@coach/domain';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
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

/** The local date. It changes at midnight and with the time zone while the app is open. */
export function useToday(): LocalDate {
  const { clock } = useDevice();
  return useSyncExternalStore(subscribeToClock, () => getLocalDate(clock.now(), clock.getTimeZone()));
}
