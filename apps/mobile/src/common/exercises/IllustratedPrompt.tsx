import { findLessonScript, type Exercise } from '@coach/content';
import type { ReactElement } from 'react';
import { findPictureName } from '@/common/pictures/pictures';
import { COMPACT_ILLUSTRATION_SIZE, CompactPromptArea, ILLUSTRATION_SIZE, PromptArea } from '@/ui/PromptArea';
import { ExercisePrompt } from './ExercisePrompt';
import { Picture } from '@/ui/Picture';
import { Portrait } from '@/ui/Portrait';

/** The item's picture where the prompt shows its meaning anyway, and otherwise the lesson's other speaker or the coach. */
function renderIllustration({ itemId, lessonId, translatedPrompt }: Exercise, size: number): ReactElement {
  const pictureName = itemId && translatedPrompt && findPictureName('items', itemId);
  if (pictureName) return <Picture name={pictureName} size={size} />;

  const script = lessonId ? findLessonScript(lessonId) : undefined;
  const partnerId = script?.dialogue.find(({ speaker }) => speaker !== script.learnerPart)?.speaker;
  return <Portrait id={partnerId ?? 'coach'} size={size} />;
}

export function IllustratedPrompt({ exercise, isSpoken }: { exercise: Exercise; isSpoken?: boolean }): ReactElement {
  const isTyped = 'acceptedAnswers' in exercise && !isSpoken;
  const Area = isTyped ? CompactPromptArea : PromptArea;
  return (
    <Area illustration={renderIllustration(exercise, isTyped ? COMPACT_ILLUSTRATION_SIZE : ILLUSTRATION_SIZE)}>
      <ExercisePrompt exercise={exercise} isSpoken={isSpoken} />
    </Area>
  );
}
