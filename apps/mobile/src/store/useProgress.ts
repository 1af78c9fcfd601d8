import { getProfile, type EventDraft, type LearnerEvent, type Profile, type Progress } from '@coach/domain';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useIsFocused } from 'expo-router';
import { useDevice } from '@/device/useDevice';
import { useToday } from '@/device/useToday';
import { countDueCards } from './cards';
import { recordEvents } from './events';
import type { LocalStore } from './localStore';
import { getProgressDocument } from './progress';
import { useDocumentValue, useLearnerStore } from './useDocument';
import { useTrySave } from './useTrySave';

export function useProgress<Name extends keyof Progress>(name: Name): Progress[Name] {
  return useDocumentValue(useLearnerStore(), getProgressDocument(name));
}

export function useProfile(): Profile {
  const profileState = useProgress('profile');
  return useMemo(() => getProfile(profileState), [profileState]);
}

/** The returned function gives undefined when the save failed, and the screen must then not move on. */
export function useRecordEvents(): (drafts: EventDraft[]) => LearnerEvent[] | undefined {
  const store = useLearnerStore();
  const device = useDevice();
  const trySave = useTrySave();
  return useCallback((drafts) => trySave(() => recordEvents(store, device, drafts)), [trySave, store, device]);
}

/** Reads a number or a boolean from the store, again after each change while the screen is in view. */
export function useStoreValue<Value extends number | boolean>(readValue: (store: LocalStore) => Value): Value {
  const store = useLearnerStore();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => {
      const listenerId = store.tables.addTablesListener(() => isFocused && listener());
      return () => void store.tables.delListener(listenerId);
    },
    [store, isFocused],
  );
  return useSyncExternalStore(subscribe, () => readValue(store));
}

export function useDueCardCount(): number {
  const today = useToday();
  return useStoreValue((store) => countDueCards(store, today));
}
