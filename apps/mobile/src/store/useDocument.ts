import { useCallback } from 'react';
import { useValue } from 'tinybase/ui-react';
import { createRequiredContext } from '@/createRequiredContext';
import { writeDocument, type StoredDocument } from './documents';
import type { LocalStore } from './localStore';
import { useTrySave } from './useTrySave';

export const [DeviceStoreContext, useDeviceStore] = createRequiredContext<LocalStore>('DeviceStoreContext');
export const [LearnerStoreContext, useLearnerStore] = createRequiredContext<LocalStore>('LearnerStoreContext');

export function useDocumentValue<Value>(store: LocalStore, { key, defaultValue }: StoredDocument<Value>): Value {
  return (useValue(key, store.tables) as Value | undefined) ?? defaultValue;
}

function useDocument<Value>(store: LocalStore, document: StoredDocument<Value>): [Value, (value: Value) => void] {
  const { key, defaultValue } = document;
  const trySave = useTrySave();
  const value = useDocumentValue(store, document);
  const setValue = useCallback(
    (newValue: Value) => trySave(() => writeDocument(store, { key, defaultValue }, newValue)),
    [trySave, store, key, defaultValue],
  );
  return [value, setValue];
}

/** Like useState, saved in the signed-in learner's store on this phone. */
export function useLearnerDocument<Value>(document: StoredDocument<Value>): [Value, (value: Value) => void] {
  return useDocument(useLearnerStore(), document);
}

/** Like useState, saved on this phone for no account in particular. */
export function useDeviceDocument<Value>(document: StoredDocument<Value>): [Value, (value: Value) => void] {
  return useDocument(useDeviceStore(), document);
}
