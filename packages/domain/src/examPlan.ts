import { MOCK_ID } from './exam';
import { addLocalDays, countDaysBetween, type LocalDate } from './localDate';

/** Each part is covered once and revisited once. Spare days go to further visits. */
const TARGET_VISIT_COUNT = 2;
const MOCK_INTERVAL_DAYS = 7;
const FINAL_STRETCH_DAYS = 10;
const FINAL_MOCK_INTERVAL_DAYS = 3;
/** Tasks a day. Revisits are dropped to stay within the first, and first visits only past the second. */
const USUAL_MAX_TASK_COUNT = 3;
const MAX_TASK_COUNT = 5;
const MAX_PLANNED_DAYS = 364;

export interface ExamTask {
  kind: 'topic' | 'rolePlay' | 'timeFrame' | 'mock';
  id: string;
}

export interface ExamPart {
  task: ExamTask;
  /** The dates on which it was practised, in order. */
  visitDates: LocalDate[];
}

export interface ExamPlanDay {
  date: LocalDate;
  tasks: ExamTask[];
}

export interface ExamPlan {
  /** From today. The last is the day of the exam, with the first part as a warm-up. */
  days: ExamPlanDay[];
  /** The parts that have never been practised and fit in none of the days. */
  omittedCount: number;
}

interface ExamPlanInput {
  today: LocalDate;
  examDate: LocalDate;
  /** In the order of their first visits. */
  parts: ExamPart[];
  mockDates: LocalDate[];
}

/** The interval counts from previousDate, so a missed mock stays due. */
function pickMockDates(dates: LocalDate[], previousDate: LocalDate, examDate: LocalDate): LocalDate[] {
  const mockDates: LocalDate[] = [];
  for (const date of dates) {
    const isFinalStretch = countDaysBetween(date, examDate) <= FINAL_STRETCH_DAYS;
    const intervalDays = isFinalStretch ? FINAL_MOCK_INTERVAL_DAYS : MOCK_INTERVAL_DAYS;
    if (countDaysBetween(mockDates.at(-1) ?? previousDate, date) >= intervalDays) mockDates.push(date);
  }
  return mockDates;
}

function countMissingVisits({ visitDates }: ExamPart): number {
  return Math.max(TARGET_VISIT_COUNT - visitDates.length, 0);
}

function countUnvisitedParts(parts: ExamPart[]): number {
  return parts.filter(({ visitDates }) => visitDates.length === 0).length;
}

/** The part that lacks more visits is first, and then the less recent. */
function compareParts(a: ExamPart, b: ExamPart): number {
  const lastDateA = a.visitDates.at(-1) ?? '';
  const lastDateB = b.visitDates.at(-1) ?? '';
  return countMissingVisits(b) - countMissingVisits(a) || Number(lastDateA > lastDateB) - Number(lastDateA < lastDateB);
}

/** dayCount includes this day. */
function pickParts(parts: ExamPart[], dayCount: number): ExamPart[] {
  const missingVisitCount = parts.reduce((sum, part) => sum + countMissingVisits(part), 0);
  const taskCount = Math.max(
    Math.min(Math.ceil(missingVisitCount / dayCount), USUAL_MAX_TASK_COUNT),
    Math.min(Math.ceil(countUnvisitedParts(parts) / dayCount), MAX_TASK_COUNT),
    1,
  );
  return [...parts].sort(compareParts).slice(0, taskCount);
}

/**
 * Nothing is stored: each day's plan follows from what was done before it, so missed work spreads over the days left.
 * Today's own work is left out, so that today's tasks do not change as they are done.
 */
export function planExam({ today, examDate, ...input }: ExamPlanInput): ExamPlan {
  const isPast = (date: LocalDate): boolean => date < today;
  const parts = input.parts.map(({ task, visitDates }) => ({ task, visitDates: visitDates.filter(isPast) }));
  const dayCount = Math.min(countDaysBetween(today, examDate), MAX_PLANNED_DAYS);
  const dates = Array.from({ length: dayCount }, (_, index) => addLocalDays(today, index));
  const [startDate = today] = parts.flatMap(({ visitDates }) => visitDates).sort();
  const mockDates = pickMockDates(dates, input.mockDates.findLast(isPast) ?? addLocalDays(startDate, -1), examDate);

  let remainingDayCount = dates.length - mockDates.length;
  const days = dates.map((date): ExamPlanDay => {
    if (mockDates.includes(date)) return { date, tasks: [{ kind: 'mock', id: MOCK_ID }] };
    const pickedParts = pickParts(parts, remainingDayCount--);
    pickedParts.forEach(({ visitDates }) => visitDates.push(date));
    return { date, tasks: pickedParts.map(({ task }) => task) };
  });
  const examDay = { date: examDate, tasks: parts.slice(0, 1).map(({ task }) => task) };
  return { days: [...days, examDay], omittedCount: countUnvisitedParts(parts) };
}
