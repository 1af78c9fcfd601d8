import { EXAM_STEPS, memoize, MOCK_ID, TIME_FRAMES } from '@coach/domain';
import type { ExamPart, ExamRecord, ExamRecords, ExamStep, LocalDate } from '@coach/domain';
import type { ExamQuestion } from '../speakingSchemas';
import { listExamQuestions, listExamTopics, listMainQuestions } from './bank';

/** The plan's task for a topic is to say this many of its answers aloud. */
export const TOPIC_VISIT_ANSWER_COUNT = 2;
/** An answer that earned this from the examiner needs no writing or learning. */
const READY_SCORE = 70;

/** Each step counts the time frames, of four, in which some question of the topic has had it. */
export type TopicReadiness = Record<ExamStep | 'percent', number>;

export function listFinishedSteps({ isWritten, isLearned, spokenDates }: ExamRecord = {}): ExamStep[] {
  const results = { written: isWritten, learned: isLearned, spoken: spokenDates };
  return EXAM_STEPS.filter((step) => results[step]);
}

function listOpenSteps(questions: ExamQuestion[], records: ExamRecords): ExamStep[] {
  if (questions.some(({ id }) => (records[id]?.bestScore ?? 0) >= READY_SCORE)) return [];
  const finishedSteps = questions.flatMap(({ id }) => listFinishedSteps(records[id]));
  return EXAM_STEPS.filter((step) => !finishedSteps.includes(step));
}

const listTopicQuestions = memoize((topicId: string) => listExamQuestions().filter(({ topic }) => topic === topicId));

export function computeTopicReadiness(topicId: string, records: ExamRecords): TopicReadiness {
  const questions = listTopicQuestions(topicId).filter(({ id }) => records[id]);
  const groups = TIME_FRAMES.map((timeFrame) => questions.filter((question) => question.timeFrame === timeFrame));
  const countGroups = (step: ExamStep): number =>
    groups.filter((group) => group.some(({ id }) => listFinishedSteps(records[id]).includes(step))).length;
  const openStepCount = groups.flatMap((group) => listOpenSteps(group, records)).length;
  return {
    written: countGroups('written'),
    learned: countGroups('learned'),
    spoken: countGroups('spoken'),
    percent: Math.round(100 * (1 - openStepCount / (groups.length * EXAM_STEPS.length))),
  };
}

/** The first open step of the topic's main questions. A time frame that another question has covered is skipped. */
export function findNextTopicStep(
  topicId: string,
  records: ExamRecords,
): { question: ExamQuestion; step: ExamStep } | undefined {
  const questions = listTopicQuestions(topicId);
  for (const question of listMainQuestions().filter(({ topic }) => topic === topicId)) {
    const group = questions.filter(({ timeFrame }) => timeFrame === question.timeFrame);
    const [step] = listOpenSteps([question], records);
    if (step && listOpenSteps(group, records).length > 0) return { question, step };
  }
  return undefined;
}

/** Each date once for every question of the topic that was answered aloud on it. */
export function listTopicSpokenDates(topicId: string, records: ExamRecords): LocalDate[] {
  return listTopicQuestions(topicId).flatMap(({ id }) => records[id]?.spokenDates ?? []);
}

function buildTopicPart(id: string, records: ExamRecords): ExamPart {
  const dates = listTopicSpokenDates(id, records);
  const isVisit = (date: LocalDate): boolean =>
    dates.filter((spokenDate) => spokenDate === date).length >= TOPIC_VISIT_ANSWER_COUNT;
  return { task: { kind: 'topic', id }, visitDates: [...new Set(dates)].filter(isVisit).sort() };
}

/**
 * What the plan covers, with the role-plays and the time frames spread evenly among the topics.
 * The day of a mock is no visit, since a mock also asks what was never prepared.
 */
export function listExamParts(records: ExamRecords, rolePlayIds: string[]): ExamPart[] {
  const buildPart = (kind: 'rolePlay' | 'timeFrame', id: string): ExamPart => ({
    task: { kind, id },
    visitDates: records[id]?.spokenDates ?? [],
  });
  const mockDates = records[MOCK_ID]?.spokenDates ?? [];
  const groups = [
    listExamTopics().map(({ id }) => buildTopicPart(id, records)),
    rolePlayIds.map((id) => buildPart('rolePlay', id)),
    TIME_FRAMES.map((id) => buildPart('timeFrame', id)),
  ];
  return groups
    .flatMap((parts) => parts.map((part, index) => ({ part, position: (index + 0.5) / parts.length })))
    .sort((a, b) => a.position - b.position)
    .map(({ part }) => ({ ...part, visitDates: part.visitDates.filter((date) => !mockDates.includes(date)) }));
}
