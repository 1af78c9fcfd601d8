import { createContext, useRef, useState } from 'react';
import { useParams } from 'react-router';

/** By field name. */
export type FieldValues = Partial<Record<string, string>>;

interface DraftState<Values> {
  values: Values;
  /** The item id of a create request that the server may have stored. */
  sentId?: string;
}

export interface Draft<Values = FieldValues> extends DraftState<Values> {
  updateValues(changes: Partial<Values>): void;
  setSentId(sentId: string | undefined): void;
  resetDraft(): void;
}

/** The draft of the enclosing Form, to which named fields bind. */
export const DraftContext = createContext<Draft<Record<string, unknown>> | undefined>(undefined);

/** A form's input, kept in sessionStorage across reloads and navigation. name is unique among the forms of a route. */
export function useDraft<Values extends object = FieldValues>(
  name: string,
  initialValues: NoInfer<Values>,
): Draft<Values> {
  const { classId, itemId } = useParams();
  const storageKey = ['studio.draft', name, classId, itemId].join('.');
  const [state, setState] = useState<DraftState<Values>>(
    () => JSON.parse(sessionStorage.getItem(storageKey) ?? 'null') ?? { values: initialValues },
  );
  // A response can arrive after further edits, which its closure over state would not have.
  const stateRef = useRef(state);

  function saveState(changes: Partial<DraftState<Values>>): void {
    stateRef.current = { ...stateRef.current, ...changes };
    setState(stateRef.current);
    try {
      sessionStorage.setItem(storageKey, JSON.stringify(stateRef.current));
    } catch (error) {
      // A draft over the storage quota stays in memory.
      console.warn(`Saving ${storageKey} failed`, error);
    }
  }

  return {
    ...state,
    updateValues: (changes) => saveState({ values: { ...stateRef.current.values, ...changes } }),
    setSentId: (sentId) => saveState({ sentId }),
    resetDraft: () => saveState({ values: initialValues, sentId: undefined }),
  };
}
