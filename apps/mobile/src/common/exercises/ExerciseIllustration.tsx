import { findLessonScript, type Exercise } from '@coach/content';
import type { ReactElement } from 'react';
import { ILLUSTRATION_SIZE } from '@/ui/PromptArea';
import { Picture } from '@/ui/Picture';
import { Portrait } from '@/ui/Portrait';
import { findPictureName } from '@/common/pictures/pictures';

/** The item's picture where the prompt gives its meaning anyway, and otherwise the lesson's other speaker or the coach. */
export function ExerciseIllustration({
  exercise: { itemId, lessonId, translatedPrompt },
}: {
  exercise: Exercise;
}): ReactElement {
  const pictureName = itemId && translatedPrompt && findPictureName('items', itemId);
  if (pictureName) return <Picture name={pictureName} size={ILLUSTRATION_SIZE} />;

  const script = lessonId ? findLessonScript(lessonId) : undefined;
  const partnerId = script?.dialogue.find(({ speaker }) => speaker !== script.learnerPart)?.speaker;
  return <Portrait id={partnerId ?? 'coach'} size={ILLUSTRATION_SIZE} />;
}
