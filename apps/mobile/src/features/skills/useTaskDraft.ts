import { useDevice } from '@/device/useDevice';
import { readDocument, type StoredDocument } from '@/store/documents';
import { useLearnerStore } from '@/store/useDocument';
import { useSetDraft } from '@/store/useDraft';

interface TaskDraft {
  /** The idempotency key. It lasts until a result is shown, so a retry after an edit is not charged again. */
  attemptId: string;
  text: string;
  answers: string[];
}

export interface TaskDraftHandle {
  document: StoredDocument<TaskDraft>;
  readDraft: () => TaskDraft;
  updateDraft: (changes: Partial<TaskDraft>) => void;
  clearDraft: () => void;
}

const EMPTY_DRAFT: TaskDraft = { attemptId: '', text: '', answers: [] };

/** A change does not render the caller. A component that shows the draft subscribes to document. */
export function useTaskDraft(taskId: string): TaskDraftHandle {
  const device = useDevice();
  const store = useLearnerStore();
  const document = { key: `skillDraft.${taskId}`, defaultValue: EMPTY_DRAFT };
  const setDraft = useSetDraft(document);
  const readDraft = (): TaskDraft => readDocument(store, document);

  function updateDraft(changes: Partial<TaskDraft>): void {
    const draft = readDraft();
    setDraft({ ...draft, ...changes, attemptId: draft.attemptId || device.createId() });
  }

  return { document, readDraft, updateDraft, clearDraft: () => setDraft(EMPTY_DRAFT) };
}
