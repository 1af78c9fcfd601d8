import { buildSpeakRound, findLesson, listNextLessons, SPEAK_ROUND_SIZE } from '@coach/content';
import { getProfile, listCompletions } from '@coach/domain';
import { useExerciseContext } from '@/common/exercises/useExerciseContext';
import { useStartSpeaking } from '@/common/exercises/useStartQuiz';
import { listWeakestCards } from '@/store/cards';
import { readProgress } from '@/store/progress';
import { useLearnerStore } from '@/store/useDocument';

export function useStartSpeakRound(): () => void {
  const store = useLearnerStore();
  const context = useExerciseContext();
  const startSpeaking = useStartSpeaking();
  return () => {
    const { profile, completions } = readProgress(store);
    const source = {
      weakItemIds: listWeakestCards(store, SPEAK_ROUND_SIZE).map(({ id }) => id),
      finishedLessons: listCompletions(completions, 'lesson').flatMap(({ contentId }) => findLesson(contentId) ?? []),
      nextLesson: listNextLessons(getProfile(profile), completions, 1)[0],
    };
    startSpeaking(buildSpeakRound(source, context));
  };
}
