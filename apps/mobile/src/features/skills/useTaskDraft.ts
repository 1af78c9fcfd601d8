import { useDevice } from '@/device/useDevice';
import { useLearnerDocument } from '@/store/useDocument';

interface TaskDraft {
  /** The idempotency key. It changes with the draft, so only an unchanged submission counts as a retry. */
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
  const [draft, setDraft] = useLearnerDocument({ key: `skillDraft.${taskId}`, defaultValue: EMPTY_DRAFT });
  return {
    draft,
    updateDraft: (changes) => setDraft({ ...draft, ...changes, attemptId: device.createId() }),
    clearDraft: () => setDraft(EMPTY_DRAFT),
  };
}
