import { useCallback, useEffect, useRef, useSyncExternalStore } from 'react';
import { useOnBackground } from '@/device/useOnBackground';
import { readDocument, stageDocument, writeDocument, type StoredDocument } from './documents';
import { useDocumentValue, useLearnerStore } from './useDocument';
import { useTrySave } from './useTrySave';

const SAVE_DELAY_MS = 400;

/** Changes typed text without rendering the caller. It is saved when typing stops, on unmount and on leaving the foreground. */
export function useSetDraft<Value>(document: StoredDocument<Value>): (value: Value) => void {
  const store = useLearnerStore();
  const trySave = useTrySave();
  const pendingSaveRef = useRef<{ timer: ReturnType<typeof setTimeout>; saveDraft: () => void }>(undefined);

  function saveDraft(): void {
    clearTimeout(pendingSaveRef.current?.timer);
    pendingSaveRef.current = undefined;
    trySave(() => writeDocument(store, document, readDocument(store, document)));
  }

  function setDraft(value: Value): void {
    stageDocument(store, document, value);
    clearTimeout(pendingSaveRef.current?.timer);
    pendingSaveRef.current = { timer: setTimeout(saveDraft, SAVE_DELAY_MS), saveDraft };
  }

  useOnBackground(() => pendingSaveRef.current?.saveDraft());
  useEffect(() => () => pendingSaveRef.current?.saveDraft(), [document.key]);
  return setDraft;
}

/** Like useLearnerDocument, for the component that shows the typed text. */
export function useDraft<Value>(document: StoredDocument<Value>): [Value, (value: Value) => void] {
  return [useDocumentValue(useLearnerStore(), document), useSetDraft(document)];
}

/** Renders the caller only when the result of selectValue changes. */
export function useDraftSelector<Value, Result extends string | number | boolean | undefined>(
  document: StoredDocument<Value>,
  selectValue: (value: Value) => Result,
): Result {
  const store = useLearnerStore();
  const subscribe = useCallback(
    (listener: () => void) => {
      const listenerId = store.tables.addValueListener(document.key, listener);
      return () => void store.tables.delListener(listenerId);
    },
    [store, document.key],
  );
  return useSyncExternalStore(subscribe, () => selectValue(readDocument(store, document)));
}
