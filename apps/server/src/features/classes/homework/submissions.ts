import { findUnit } from '@coach/content';
import type { Submission } from '@coach/contract';
import { MOCK_QUESTION_COUNT, type Completions } from '@coach/domain';
import type { Database } from '../../../database/schema';
import { loadProgressByUserId } from '../../progress/service';
import { listAttemptResults, listComments, type Assignment, type AttemptResult } from './queries';

type Work = Omit<Submission, 'comment'>;

/** A unit is passed in its scene, which can be taken without its lessons. */
function measureUnit(unitId: string, completions: Completions): Work {
  const entryIds = [...(findUnit(unitId)?.lessons ?? []).map(({ id }) => id), unitId];
  const isFinished = (id: string): boolean => completions[`lesson:${id}`]?.isSkipped === false;
  const isPassed = isFinished(unitId);
  return {
    doneCount: isPassed ? entryIds.length : entryIds.filter(isFinished).length,
    requiredCount: entryIds.length,
    finishedAt: (isPassed && completions[`lesson:${unitId}`]?.firstDate) || null,
  };
}

/** A question counts once, from its first answer. */
function measureTopic({ topicId, answerCount }: Assignment, attempts: AttemptResult[]): Work {
  const topicAttempts = attempts.filter((attempt) => attempt.topicId === topicId && attempt.completedAt);
  const answers = topicAttempts.filter(
    (attempt) => attempt === topicAttempts.find(({ contentId }) => contentId === attempt.contentId),
  );
  return {
    doneCount: Math.min(answers.length, answerCount),
    requiredCount: answerCount,
    finishedAt: answers[answerCount - 1]?.completedAt?.toISOString() ?? null,
  };
}

/** The first finished mock counts or, without one, the one with the most answers. */
function measureMock(attempts: AttemptResult[]): Work {
  const mocks = attempts.filter(({ mode }) => mode === 'mock');
  const countAnswers = ({ result }: AttemptResult): number => result?.answerCount ?? 0;
  const mock =
    mocks.find(({ completedAt }) => completedAt) ?? mocks.sort((a, b) => countAnswers(b) - countAnswers(a))[0];
  return {
    doneCount: mock ? countAnswers(mock) : 0,
    requiredCount: mock?.result?.promptCount ?? MOCK_QUESTION_COUNT,
    finishedAt: mock?.completedAt?.toISOString() ?? null,
  };
}

/** Reads what userIds have done for assignments, and returns the function that gives one student's submission. */
export async function loadSubmissions(
  database: Database,
  classId: string,
  userIds: string[],
  assignments: Assignment[],
): Promise<(assignment: Assignment, userId: string) => Submission> {
  const filter = userIds.length === 1 ? { classId, userId: userIds[0] } : { classId };
  const [attempts, comments, progressByUserId] = await Promise.all([
    listAttemptResults(database, filter),
    listComments(database, filter),
    assignments.some(({ unitId }) => unitId) ? loadProgressByUserId(database, userIds) : undefined,
  ]);

  return (assignment, userId) => {
    const isOwn = (row: Pick<AttemptResult, 'homeworkId' | 'userId'>): boolean =>
      row.homeworkId === assignment.id && row.userId === userId;
    const comment = comments.find(isOwn)?.comment ?? null;
    if (assignment.unitId)
      return { ...measureUnit(assignment.unitId, progressByUserId?.get(userId)?.completions ?? {}), comment };
    const ownAttempts = attempts.filter(isOwn);
    return { ...(assignment.topicId ? measureTopic(assignment, ownAttempts) : measureMock(ownAttempts)), comment };
  };
}
