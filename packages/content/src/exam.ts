import { TIME_FRAMES, type Completions, type ExamLevel, type ExamReadiness, type TimeFrame } from '@coach/domain';
import type { Tense } from '@coach/spanish';
import questions from '../data/exam/questions.json';
import rolePlays from '../data/exam/rolePlays.json';
import topics from '../data/exam/topics.json';
import { shuffleList, type Random } from './random';
import type { ExamQuestion, ExamTopic, RolePlay } from './speakingSchemas';

/** The first tense of each is the one to drill. */
export const TIME_FRAME_TENSES: Record<TimeFrame, [Tense, ...Tense[]]> = {
  present: ['present'],
  past: ['preterite', 'imperfect', 'presentPerfect', 'pluperfect'],
  future: ['future', 'futurePerfect'],
  conditional: ['conditional', 'conditionalPerfect'],
};

/** The eleven questions after the opener. */
const MOCK_TIME_FRAMES: TimeFrame[] = [
  'present',
  'present',
  'present',
  'past',
  'past',
  'past',
  'future',
  'future',
  'present',
  'conditional',
  'conditional',
];
const EASY_QUESTION_COUNT = 3;

export function listExamTopics(): ExamTopic[] {
  return topics;
}

export function findExamTopic(id: string | undefined): ExamTopic | undefined {
  return listExamTopics().find((topic) => topic.id === id);
}

export function listExamQuestions(examLevel: ExamLevel = 'higher'): ExamQuestion[] {
  return (questions as ExamQuestion[]).filter(
    (question) => examLevel === 'higher' || question.examLevel === 'ordinary',
  );
}

export function findExamQuestion(id: string | undefined): ExamQuestion | undefined {
  return (questions as ExamQuestion[]).find((question) => question.id === id);
}

/** A year with no role-plays of its own gets all of them. */
export function listRolePlays(examYear?: number): RolePlay[] {
  const yearRolePlays = rolePlays.filter(({ examYears }) => examYears.some((year) => year === examYear));
  return yearRolePlays.length > 0 ? yearRolePlays : rolePlays;
}

export function findRolePlay(id: string | undefined): RolePlay | undefined {
  return listRolePlays().find((rolePlay) => rolePlay.id === id);
}

/** Twelve questions on different topics. Apart from the opener, none is among previousIds. */
export function planMock(examLevel: ExamLevel, previousIds: string[], random: Random): ExamQuestion[] {
  const plannedQuestions = listExamQuestions().slice(0, 1);
  const candidates = shuffleList(listExamQuestions(examLevel), random).filter(({ id }) => !previousIds.includes(id));
  for (const timeFrame of MOCK_TIME_FRAMES) {
    const question = candidates.find(
      (candidate) =>
        candidate.timeFrame === timeFrame &&
        (candidate.examLevel === 'ordinary' || plannedQuestions.length >= EASY_QUESTION_COUNT) &&
        plannedQuestions.every(({ topic }) => topic !== candidate.topic),
    );
    if (question) plannedQuestions.push(question);
  }
  return plannedQuestions;
}

/** From the best score of each topic in each time frame, where an unanswered one is 0. */
export function computeExamReadiness(completions: Completions): ExamReadiness {
  const bestScores = new Map<string, number>();
  for (const { id, topic, timeFrame } of listExamQuestions()) {
    const key = `${topic} ${timeFrame}`;
    bestScores.set(key, Math.max(bestScores.get(key) ?? 0, completions[`exam:${id}`]?.bestScore ?? 0));
  }

  const readiness: ExamReadiness = { byTopic: {}, byTimeFrame: { present: 0, past: 0, future: 0, conditional: 0 } };
  for (const { id } of topics) {
    for (const timeFrame of TIME_FRAMES) {
      const score = bestScores.get(`${id} ${timeFrame}`) ?? 0;
      readiness.byTopic[id] = (readiness.byTopic[id] ?? 0) + score / TIME_FRAMES.length;
      readiness.byTimeFrame[timeFrame] += score / topics.length;
    }
  }
  return readiness;
}
