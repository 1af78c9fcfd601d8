import { randomUUID } from 'node:crypto';
import { buildPath, findLessonUnit } from '@coach/content';
import {
  applyCardEvents,
  applyProgressEvents,
  EMPTY_PROGRESS,
  formatLocalDate,
  getDueDate,
  getSchedule,
  isCardEvent,
  KNOWN_INTERVAL_DAYS,
  listMilestoneDrafts,
  listRoundSizeDrafts,
  stampEvents,
  type Card,
  type EventDraft,
  type Grade,
  type LearnerEvent,
  type LocalDate,
} from '@coach/domain';
import { addDays } from 'date-fns/addDays';

const GRADE_CYCLE: Grade[] = ['good', 'good', 'easy', 'good', 'hard', 'good', 'again'];

const MISTAKES: EventDraft[] = [
  { type: 'mistakeMade', pattern: 'ser_estar', text: 'Hoy soy en casa.', correctedText: 'Hoy estoy en casa.' },
  { type: 'mistakeMade', pattern: 'agreement.gender', text: 'Es una problema.', correctedText: 'Es un problema.' },
  { type: 'mistakeMade', pattern: 'ser_estar', text: 'Mi tía está médica.', correctedText: 'Mi tía es médica.' },
  { type: 'mistakeMade', pattern: 'gustar', text: 'Me gusta los gatos.', correctedText: 'Me gustan los gatos.' },
];

const FIRST_DAY_DRAFTS: EventDraft[] = [
  { type: 'profileUpdated', changes: { uiLang: 'en', goal: 'travel', level: 'A1' } },
  { type: 'capsuleEntrySaved', score: 0, knownWordCount: 0, text: 'Hola. Yo soy de Irlanda. Me gusta café. Adiós.' },
];

function simulateDay(dayIndex: number, date: LocalDate, cards: Card[]): EventDraft[] {
  const lesson = buildPath('A1', 'travel')[dayIndex];
  const unit = lesson && findLessonUnit(lesson.id);
  const mistake = dayIndex % 4 === 0 ? MISTAKES[(dayIndex / 4) % MISTAKES.length] : undefined;
  const grades = cards
    .filter((card) => (getDueDate(card) ?? date) <= date)
    .map(({ id }, cardIndex): EventDraft => {
      const grade = GRADE_CYCLE[(dayIndex + cardIndex) % GRADE_CYCLE.length] ?? 'good';
      return { type: 'cardGraded', cardId: id, grade };
    });
  return [
    ...listRoundSizeDrafts(undefined, grades.length),
    ...grades,
    ...(lesson?.itemIds ?? []).map((cardId): EventDraft => ({ type: 'cardAdded', cardId, isFromLesson: true })),
    { type: 'activityFinished', kind: 'lesson', contentId: lesson?.id },
    ...(unit && unit.lessons.at(-1) === lesson
      ? [{ type: 'activityFinished', kind: 'lesson', contentId: unit.id } as const]
      : []),
    ...(mistake ? [mistake] : []),
  ];
}

/** The events of a learner who reviews the due cards and takes one lesson every day. */
export function simulateHistory(startTime: Date, dayCount: number): LearnerEvent[] {
  const events: LearnerEvent[] = [];
  let cards: Card[] = [];
  let progress = EMPTY_PROGRESS;

  function recordDrafts(drafts: EventDraft[], now: Date): void {
    const latestEventTime = events.at(-1)?.occurredAt ?? 0;
    const newEvents = stampEvents(drafts, {
      now,
      localDate: formatLocalDate(now),
      latestEventTime,
      createId: randomUUID,
    });
    cards = applyCardEvents(cards, newEvents.filter(isCardEvent));
    progress = applyProgressEvents(progress, newEvents);
    events.push(...newEvents);
  }

  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    const now = addDays(startTime, dayIndex);
    const localDate = formatLocalDate(now);
    if (dayIndex === 0) recordDrafts(FIRST_DAY_DRAFTS, now);
    recordDrafts(simulateDay(dayIndex, localDate, cards), now);
    const knownCards = cards.filter((card) => getSchedule(card).intervalDays >= KNOWN_INTERVAL_DAYS);
    recordDrafts(listMilestoneDrafts(progress, knownCards.length, localDate), now);
  }
  return events;
}
