import type { ExamLevel, TimeFrame } from '@coach/domain';
import questions from '../../data/exam/questions.json';
import rolePlays from '../../data/exam/rolePlays.json';
import topAnswers from '../../data/exam/topAnswers.json';
import topics from '../../data/exam/topics.json';
import { shuffleList, type Random } from '../random';
import type { ExamQuestion, ExamTopic, RolePlay, TopAnswer } from '../speakingSchemas';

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

export function listTopAnswers(): TopAnswer[] {
  return topAnswers as TopAnswer[];
}

export function findTopAnswer(questionId: string | undefined): TopAnswer | undefined {
  return listTopAnswers().find((answer) => answer.questionId === questionId);
}

/** Each topic has one main question for each time frame. They are the questions with a top answer. */
export function listMainQuestions(): ExamQuestion[] {
  const mainIds = new Set(topAnswers.map(({ questionId }) => questionId));
  return listExamQuestions().filter(({ id }) => mainIds.has(id));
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
