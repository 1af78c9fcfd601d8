import type { Exercise, RunExercise } from '@coach/content';
import type { ScreenProps } from '@/ui/Screen';

export interface StepProps<Kind extends Exercise = Exercise> {
  exercise: Kind & RunExercise;
  screenProps: ScreenProps;
  allowsSelfMarking: boolean;
  /** Returns false when the save failed. */
  onAnswer: (isCorrect: boolean) => boolean;
  onContinue: () => void;
}
