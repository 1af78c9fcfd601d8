import { useEffect, useRef } from 'react';
import { useOnBackground } from '@/device/useOnBackground';
import { readDocument, stageDocument, writeDocument, type StoredDocument } from './documents';
import { useDocumentValue, useLearnerStore } from './useDocument';
import { useTrySave } from './useTrySave';

const SAVE_DELAY_MS = 400;

/** Like useLearnerDocument, for typed text. It is saved when typing stops, on unmount and on leaving the foreground. */
export function useDraft<Value>(document: StoredDocument<Value>): [Value, (value: Value) => void] {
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
  return [useDocumentValue(store, document), setDraft];
}
