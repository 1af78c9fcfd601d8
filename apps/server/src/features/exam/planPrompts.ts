import { findExamQuestion, findRolePlay, planMock, shuffleList, type ExamQuestion } from '@coach/content';
import { requireFound, type endpoints, type ExamPrompt, type ParsedInput } from '@coach/contract';
import type { Database } from '../../database/schema';
import { listLastMockPrompts } from './queries';

function createQuestionPrompt({ id, es }: ExamQuestion): ExamPrompt {
  return { text: es, questionId: id };
}

function listRolePlayPrompts(rolePlayId: string | undefined): ExamPrompt[] {
  const { turns, unseenQuestions } = requireFound(findRolePlay(rolePlayId));
  return [
    ...turns.map(({ examiner }, turnIndex) => ({ text: examiner, rolePlayId, turnIndex })),
    ...shuffleList(unseenQuestions, Math.random)
      .slice(0, 1)
      .map((text) => ({ text, rolePlayId })),
  ];
}

export async function planPrompts(
  database: Database,
  userId: string,
  { mode, contentId, examLevel }: ParsedInput<typeof endpoints.createExamAttempt>,
): Promise<ExamPrompt[]> {
  if (mode === 'single') return [createQuestionPrompt(requireFound(findExamQuestion(contentId)))];
  if (mode === 'rolePlay') return listRolePlayPrompts(contentId);

  const previousIds = (await listLastMockPrompts(database, userId)).flatMap(({ questionId }) => questionId ?? []);
  const questionPrompts = planMock(examLevel, previousIds, Math.random).map(createQuestionPrompt);
  return contentId ? [...questionPrompts, ...listRolePlayPrompts(contentId)] : questionPrompts;
}
