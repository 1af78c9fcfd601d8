import {
  createQuestionPrompt,
  listExamQuestions,
  listMainQuestions,
  listRolePlayPrompts,
  planMock,
  shuffleList,
  type ExaminerPrompt,
  type ExamQuestion,
  type RolePlay,
} from '@coach/content';
import { MOCK_ID, type EventDraft, type ExamLevel, type ExamRecords } from '@coach/domain';

const TIME_FRAME_QUESTION_COUNT = 5;

/** The route's parameters. A conversation is a mock with no role-play, and a turn is one turn of a role-play. */
export type RunRequest = {
  kind: 'question' | 'topic' | 'timeFrame' | 'rolePlay' | 'turn' | 'conversation' | 'mock';
  id?: string;
  turnIndex?: string;
};

export interface SelfMarkedRun {
  prompts: ExaminerPrompt[];
  /** For each answered prompt, the indexes of the checks or points that the learner ticked. */
  ticks: number[][];
}

interface RunContext {
  examLevel: ExamLevel;
  records: ExamRecords;
  allRolePlays: RolePlay[];
  examRolePlays: RolePlay[];
}

/** Written answers first, so that they are revisited, and of those the least recently spoken. */
function pickTimeFrameQuestions(timeFrame: string | undefined, records: ExamRecords): ExamQuestion[] {
  const isWritten = ({ id }: ExamQuestion): number => Number(records[id]?.isWritten ?? false);
  const getLastDate = ({ id }: ExamQuestion): string => records[id]?.spokenDates?.at(-1) ?? '';
  return listMainQuestions()
    .filter((question) => question.timeFrame === timeFrame)
    .sort((a, b) => isWritten(b) - isWritten(a) || getLastDate(a).localeCompare(getLastDate(b)))
    .slice(0, TIME_FRAME_QUESTION_COUNT);
}

/** Empty for an unknown kind or id. */
export function planRunPrompts({ kind, id, turnIndex }: RunRequest, context: RunContext): ExaminerPrompt[] {
  const listPrompts = (rolePlay: RolePlay | undefined): ExaminerPrompt[] =>
    rolePlay ? listRolePlayPrompts(rolePlay, Math.random) : [];
  const planConversation = (): ExaminerPrompt[] =>
    planMock(context.examLevel, [], Math.random).map(createQuestionPrompt);
  const rolePlay = context.allRolePlays.find((candidate) => candidate.id === id);

  switch (kind) {
    case 'question':
      return listExamQuestions()
        .filter((question) => question.id === id)
        .map(createQuestionPrompt);
    case 'topic':
      return listMainQuestions()
        .filter(({ topic }) => topic === id)
        .map(createQuestionPrompt);
    case 'timeFrame':
      return pickTimeFrameQuestions(id, context.records).map(createQuestionPrompt);
    case 'rolePlay':
      return listPrompts(rolePlay);
    case 'turn':
      return listPrompts(rolePlay).filter((prompt) => prompt.turnIndex?.toString() === turnIndex);
    case 'conversation':
      return planConversation();
    case 'mock':
      return [...planConversation(), ...listPrompts(shuffleList(context.examRolePlays, Math.random)[0])];
    default:
      return [];
  }
}

/** The events for the run's latest answer. They have no score, since nothing was measured. */
export function buildAnswerDrafts({ kind, id }: RunRequest, { prompts, ticks }: SelfMarkedRun): EventDraft[] {
  const { questionId, rolePlayId } = prompts[ticks.length - 1] ?? {};
  const isFinished = ticks.length === prompts.length;
  const contentIds = [isFinished && kind !== 'turn' ? (questionId ?? rolePlayId) : questionId];
  if (isFinished && kind === 'timeFrame') contentIds.push(id);
  if (isFinished && (kind === 'mock' || kind === 'conversation')) contentIds.push(MOCK_ID);
  return contentIds.map((contentId) => ({ type: 'activityFinished', kind: 'exam', contentId }));
}
