import { useExerciseContext } from './useExerciseContext';
import { buildQuiz, type Exercise, type CoachContext } from '@coach/content';
import { router } from 'expo-router';
import { useSkillPause } from '@/common/audio/useSkillPause';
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

/** Opens exercises that the learner chose to say aloud, which ends a pause of speaking. */
export function useStartSpeaking(): (exercises: Exercise[]) => void {
  const saveQuiz = useSaveQuiz();
  const speaking = useSkillPause('speaking');
  return (exercises) => {
    speaking.setPaused(false);
    if (saveQuiz(exercises)) router.navigate('/quiz');
  };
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
