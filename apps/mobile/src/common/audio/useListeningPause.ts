import { useDevice } from '@/device/useDevice';
import type { StoredDocument } from '@/store/documents';
import { useLearnerDocument } from '@/store/useDocument';

const PAUSE_DURATION_MS = 60 * 60_000;

const pauseEndDocument: StoredDocument<number> = { key: 'listeningPauseEndTime', defaultValue: 0 };

/** After "Can't listen now", nothing plays by itself for an hour and listening exercises show their text. */
export function useListeningPause(): { isListeningPaused: boolean; pauseListening: () => void } {
  const { clock } = useDevice();
  const [endTime, setEndTime] = useLearnerDocument(pauseEndDocument);
  const remainingMs = endTime - clock.now().getTime();
  return {
    // A longer remainder comes from a wrong clock.
    isListeningPaused: remainingMs > 0 && remainingMs <= PAUSE_DURATION_MS,
    pauseListening: () => setEndTime(clock.now().getTime() + PAUSE_DURATION_MS),
  };
}
