import {
  buildTypedRolePlay,
  createQuestionPrompt,
  findExamQuestion,
  findRolePlay,
  listRolePlayPrompts,
  planMock,
} from '@coach/content';
import { requireFound, type endpoints, type ExamPrompt, type ParsedInput } from '@coach/contract';
import type { RolePlayCard } from '@coach/domain';
import type { Database } from '../../database/schema';
import { listLastMockPrompts } from './queries';

function planRolePlay(id: string, card: RolePlayCard | undefined): ExamPrompt[] {
  return listRolePlayPrompts(findRolePlay(id) ?? buildTypedRolePlay(id, requireFound(card)), Math.random);
}

export async function planPrompts(
  database: Database,
  userId: string,
  { mode, contentId, card, examLevel }: ParsedInput<typeof endpoints.createExamAttempt>,
): Promise<ExamPrompt[]> {
  if (mode === 'single') return [createQuestionPrompt(requireFound(findExamQuestion(contentId)))];
  if (mode === 'rolePlay') return planRolePlay(requireFound(contentId), card);

  const previousIds = (await listLastMockPrompts(database, userId)).flatMap(({ questionId }) => questionId ?? []);
  const questionPrompts = planMock(examLevel, previousIds, Math.random).map(createQuestionPrompt);
  return contentId ? [...questionPrompts, ...planRolePlay(contentId, card)] : questionPrompts;
}
