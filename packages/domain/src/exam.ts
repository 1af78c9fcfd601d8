export const TIME_FRAMES = ['present', 'past', 'future', 'conditional'] as const;
export type TimeFrame = (typeof TIME_FRAMES)[number];

export const EXAM_LEVELS = ['higher', 'ordinary'] as const;
export type ExamLevel = (typeof EXAM_LEVELS)[number];

const FINAL_STRETCH_DAYS = 10;
const READY_SCORE = 70;
const MAX_TOPICS_PER_DAY = 3;

export type ExamTask =
  { kind: 'mock' } | { kind: 'timeFrame'; timeFrame: TimeFrame } | { kind: 'topics'; topicIds: string[] };

/** Each value is 0–100. */
export interface ExamReadiness {
  byTopic: Record<string, number>;
  byTimeFrame: Record<TimeFrame, number>;
}

/** A mock every week, and every other day in the final stretch; the weakest tense twice a week; topics on the other days. */
export function pickExamTask(daysLeft: number, { byTopic, byTimeFrame }: ExamReadiness): ExamTask {
  if (daysLeft % (daysLeft <= FINAL_STRETCH_DAYS ? 2 : 7) === 1) return { kind: 'mock' };
  if ([3, 6].includes(daysLeft % 7)) {
    return { kind: 'timeFrame', timeFrame: TIME_FRAMES.reduce((a, b) => (byTimeFrame[b] < byTimeFrame[a] ? b : a)) };
  }

  const topics = Object.entries(byTopic).sort(([, a], [, b]) => a - b);
  const unreadyCount = topics.filter(([, score]) => score < READY_SCORE).length;
  const topicDayCount = Math.max(daysLeft / 2, 1);
  const topicCount = Math.min(Math.max(Math.ceil(unreadyCount / topicDayCount), 1), MAX_TOPICS_PER_DAY);
  return { kind: 'topics', topicIds: topics.slice(0, topicCount).map(([id]) => id) };
}
