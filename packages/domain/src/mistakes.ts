import { addDailyCount, sumDailyCounts, type DailyCounts } from './dailyCounts';
import { compareEventStamps, getEventStamp, insertInEventOrder, type EventStamp, type LearnerEvent } from './events';
import { addLocalDays, type LocalDate } from './localDate';
import type { MistakePattern } from './mistakePatterns';
import type { RowUpdate, Table } from './rowUpdate';

const PRIORITY_MISTAKE_COUNT = 3;
export const RESOLUTION_ANSWER_COUNT = 5;
const RESOLUTION_DATE_COUNT = 2;
const MAX_EXAMPLE_COUNT = 5;

export interface MistakeRecord {
  pattern: MistakePattern;
  count: number;
  dailyCounts: DailyCounts;
  /** The latest occurrences, oldest first. */
  examples: (EventStamp & { text: string; correctedText: string })[];
  /** Retracted occurrences among the latest. They keep their slots, so that examples do not depend on event order. */
  retractedStamps: EventStamp[];
  /** The correct answers that can decide resolution, oldest first. */
  correctAnswers: EventStamp[];
}

export type Mistakes = Table<MistakeRecord, MistakePattern>;

type PatternEvent = Extract<LearnerEvent, { pattern: MistakePattern }>;

const EMPTY_RECORD = { count: 0, dailyCounts: {}, examples: [], retractedStamps: [], correctAnswers: [] };

/** Keeps the latest five answers, and the latest one whose date differs from that of the last. */
function insertCorrectAnswer(answers: EventStamp[], answer: EventStamp): EventStamp[] {
  const allAnswers = insertInEventOrder(answers, answer);
  const lastDate = allAnswers.at(-1)?.localDate;
  const lastAnswerOnOtherDate = allAnswers.findLast(({ localDate }) => localDate !== lastDate);
  return allAnswers.filter(
    (candidate, index) => index >= allAnswers.length - RESOLUTION_ANSWER_COUNT || candidate === lastAnswerOnOtherDate,
  );
}

function countOccurrence(record: MistakeRecord, date: LocalDate, increment: number): MistakeRecord {
  return {
    ...record,
    count: record.count + increment,
    dailyCounts: addDailyCount(record.dailyCounts, date, increment),
  };
}

function keepLatestOccurrences(record: MistakeRecord): MistakeRecord {
  const { retractedStamps } = record;
  const examples = record.examples.filter(({ id }) => !retractedStamps.some((stamp) => stamp.id === id));
  const latestStamps = [...examples, ...retractedStamps].sort(compareEventStamps).slice(-MAX_EXAMPLE_COUNT);
  const isLatest = (stamp: EventStamp): boolean => latestStamps.includes(stamp);
  return { ...record, examples: examples.filter(isLatest), retractedStamps: retractedStamps.filter(isLatest) };
}

function applyPatternEvent(record: MistakeRecord, event: PatternEvent): MistakeRecord {
  switch (event.type) {
    case 'patternAnsweredCorrectly':
      return { ...record, correctAnswers: insertCorrectAnswer(record.correctAnswers, getEventStamp(event)) };
    case 'mistakeMade': {
      const example = { ...getEventStamp(event), text: event.text, correctedText: event.correctedText };
      const examples = insertInEventOrder(record.examples, example);
      return keepLatestOccurrences({ ...countOccurrence(record, event.localDate, 1), examples });
    }
    case 'mistakeRetracted': {
      const retractedStamps = insertInEventOrder(record.retractedStamps, event.mistake);
      return keepLatestOccurrences({ ...countOccurrence(record, event.mistake.localDate, -1), retractedStamps });
    }
  }
}

export function listMistakeUpdates(event: LearnerEvent): RowUpdate<MistakeRecord>[] {
  if (!('pattern' in event)) return [];
  const { pattern } = event;
  return [{ rowId: pattern, updateRow: (record = { ...EMPTY_RECORD, pattern }) => applyPatternEvent(record, event) }];
}

export function listAnswersSinceMistake({ examples, correctAnswers }: MistakeRecord): EventStamp[] {
  const lastMistake = examples.at(-1);
  return correctAnswers.filter((answer) => !lastMistake || compareEventStamps(answer, lastMistake) > 0);
}

export function isMistakeResolved(record: MistakeRecord): boolean {
  const answers = listAnswersSinceMistake(record);
  const dates = new Set(answers.map(({ localDate }) => localDate));
  return answers.length >= RESOLUTION_ANSWER_COUNT && dates.size >= RESOLUTION_DATE_COUNT;
}

function getLastSeenTime(record: MistakeRecord): number {
  return record.examples.at(-1)?.occurredAt ?? 0;
}

/** Every pattern that has been seen: the most frequent first, then the most recent. */
export function listMistakes(mistakes: Mistakes): MistakeRecord[] {
  return Object.values(mistakes)
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count || getLastSeenTime(b) - getLastSeenTime(a));
}

export function listActiveMistakes(mistakes: Mistakes): MistakeRecord[] {
  return listMistakes(mistakes).filter((record) => !isMistakeResolved(record));
}

/** The patterns that go first in prompts, quizzes and lessons. */
export function listPriorityPatterns(mistakes: Mistakes): MistakePattern[] {
  return listActiveMistakes(mistakes)
    .filter(({ count }) => count >= PRIORITY_MISTAKE_COUNT)
    .map(({ pattern }) => pattern);
}

/** Occurrences in each of the last four weeks, oldest first. */
export function getWeeklyMistakeCounts({ dailyCounts }: MistakeRecord, today: LocalDate): number[] {
  return [3, 2, 1, 0].map((weeksAgo) => {
    const endDate = addLocalDays(today, -7 * weeksAgo);
    // A retraction can be applied before its mistake.
    return Math.max(sumDailyCounts(dailyCounts, addLocalDays(endDate, -6), endDate), 0);
  });
}
