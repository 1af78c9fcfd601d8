import { useDevice } from '@/device/useDevice';
import { useDraft } from '@/store/useDraft';

interface TaskDraft {
  /** The idempotency key. It lasts until a result is shown, so a retry after an edit is not charged again. */
  attemptId: string;
  text: string;
  answers: string[];
}

const EMPTY_DRAFT: TaskDraft = { attemptId: '', text: '', answers: [] };

export function useTaskDraft(taskId: string): {
  draft: TaskDraft;
  updateDraft: (changes: Partial<TaskDraft>) => void;
  clearDraft: () => void;
} {
  const device = useDevice();
  const [draft, setDraft] = useDraft({ key: `skillDraft.${taskId}`, defaultValue: EMPTY_DRAFT });
  return {
    draft,
    updateDraft: (changes) => setDraft({ ...draft, ...changes, attemptId: draft.attemptId || device.createId() }),
    clearDraft: () => setDraft(EMPTY_DRAFT),
  };
}
