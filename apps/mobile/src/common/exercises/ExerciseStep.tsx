import type { ReactElement } from 'react';
import { useSkillPause } from '@/common/audio/useSkillPause';
import { SpokenStep } from './SpokenStep';
import type { StepProps } from './stepProps';
import { WrittenStep } from './WrittenStep';

export function ExerciseStep({ exercise: originalExercise, ...props }: StepProps): ReactElement {
  const listening = useSkillPause('listening');
  const speaking = useSkillPause('speaking');
  const exercise =
    listening.isPaused && 'textVersion' in originalExercise
      ? { ...originalExercise, ...originalExercise.textVersion }
      : originalExercise;
  return exercise.kind === 'spoken' && !speaking.isPaused ? (
    <SpokenStep exercise={exercise} {...props} />
  ) : (
    <WrittenStep exercise={exercise} {...props} />
  );
}
