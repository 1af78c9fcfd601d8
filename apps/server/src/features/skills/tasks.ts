import { findSkillTask } from '@coach/content/skills';
import { ApiError, requireFound, type SkillPrompt } from '@coach/contract';

export function getSkillPrompt(taskId: string): SkillPrompt {
  const task = requireFound(findSkillTask(taskId));
  if (task.type === 'writing') {
    const { id, type, title, instructions, targetWordCount, usefulPhrases } = task;
    return { id, type, title, instructions, targetWordCount, usefulPhrases };
  }

  const { id, type, title, sentences } = task;
  // Alphabetical order hides the answer's index and is the same on every request.
  const questions = task.questions.map(({ prompt, answer, distractors }) => ({
    prompt,
    options: [answer, ...distractors].sort(),
  }));
  return { id, type, title, questions, passage: type === 'reading' ? sentences.join(' ') : '' };
}

export function getSpokenText(taskId: string, part: 'passage' | 'dictation'): string {
  const task = findSkillTask(taskId);
  if (task?.type !== 'listening') throw new ApiError('not_found', 'taskId is not a listening task');
  return part === 'passage' ? task.sentences.join(' ') : requireFound(task.sentences[task.dictationIndex]);
}
