import { useExerciseContext } from './useExerciseContext';
import { buildQuiz, type Exercise, type CoachContext } from '@coach/content';
import { router } from 'expo-router';
import { writeDocument, type StoredDocument } from '@/store/documents';
import { useLearnerStore } from '@/store/useDocument';
import { useProfile } from '@/store/useProgress';
import { useTrySave } from '@/store/useTrySave';

/** The questions that QuizScreen asks. */
export const quizDocument: StoredDocument<Exercise[]> = { key: 'quiz', defaultValue: [] };

/** The returned function gives false when the save failed. */
export function useSaveQuiz(): (questions: Exercise[]) => boolean {
  const store = useLearnerStore();
  const trySave = useTrySave();
  return (questions) =>
    trySave(() => {
      writeDocument(store, quizDocument, questions);
      return true;
    }) ?? false;
}

/** Builds a quiz on the phone, so it is free and works offline. */
export function useStartQuiz(): (coachContext: CoachContext, questionCount: number) => void {
  const saveQuiz = useSaveQuiz();
  const context = useExerciseContext();
  const { level } = useProfile();
  return (coachContext, questionCount) => {
    if (saveQuiz(buildQuiz(coachContext, level, questionCount, context))) router.navigate('/quiz');
  };
}
