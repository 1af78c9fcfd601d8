import type { ListeningTask, ReadingTask } from '@coach/content';
import { findSkillTask } from '@coach/content/skills';
import { ApiError, type endpoints, type ParsedInput, type SkillAttempt } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import { chargeAndSaveAttempt } from './attempts';
import { compareDictation, scoreDictation } from './dictation';

type Submission = ParsedInput<typeof endpoints.submitPassageAnswers>;

/** Each question is one mark, and so is the dictation. */
function markAnswers(
  task: ReadingTask | ListeningTask,
  { id, localDate, answers, dictation }: Submission,
): SkillAttempt {
  const { type, title, sentences } = task;
  const questions = task.questions.map(({ prompt, answer, evidenceIndex }, index) => ({
    prompt,
    answer: answers[index] ?? '',
    correctAnswer: answer,
    evidence: sentences[evidenceIndex] ?? '',
  }));
  const words = task.type === 'listening' ? compareDictation(dictation, sentences[task.dictationIndex] ?? '') : [];

  const marks = questions.map(({ answer, correctAnswer }) => Number(answer === correctAnswer));
  if (words.length > 0) marks.push(scoreDictation(words));
  const score = Math.round((100 * marks.reduce((sum, mark) => sum + mark, 0)) / marks.length);
  return {
    id,
    taskId: task.id,
    type,
    title,
    localDate,
    score,
    result: { type, passage: sentences.join(' '), questions, dictation: words },
  };
}

export async function submitPassageAnswers(
  dependencies: Dependencies,
  userId: string,
  submission: Submission,
): Promise<SkillAttempt> {
  const task = findSkillTask(submission.taskId);
  if (!task || task.type === 'writing') throw new ApiError('not_found', 'taskId is not a reading or listening task');
  const { id, answers, dictation } = submission;
  return chargeAndSaveAttempt(dependencies, userId, { id, answer: { answers, dictation } }, async () => ({
    attempt: markAnswers(task, submission),
  }));
}
