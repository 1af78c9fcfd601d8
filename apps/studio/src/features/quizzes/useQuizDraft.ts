import type { LocalDate } from '@coach/domain';
import { useState } from 'react';
import type { QuestionSet } from './useQuestionSources';

export interface QuizDraft extends QuestionSet {
  dueDate: LocalDate | null;
}

/** The quiz being written for a class. It survives a reload and a visit to another page, until sign-out. */
export function useQuizDraft(classId: string): [QuizDraft | null, (draft: QuizDraft | null) => void] {
  const storageKey = `studio.quizDraft.${classId}`;
  const [draft, setDraft] = useState<QuizDraft | null>(() => JSON.parse(sessionStorage.getItem(storageKey) ?? 'null'));

  function saveDraft(newDraft: QuizDraft | null): void {
    setDraft(newDraft);
    sessionStorage.setItem(storageKey, JSON.stringify(newDraft));
  }

  return [draft, saveDraft];
}
