import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import {
  compareEventStamps,
  getEventStamp,
  insertInEventOrder,
  pickLaterEntry,
  type EventDraft,
  type EventOfType,
  type EventStamp,
  type LearnerEvent,
  type OwnCard,
} from './events';
import { addLocalDays, type LocalDate } from './localDate';
import { applyGrade, NEW_CARD_SCHEDULE, type Grade, type Schedule } from './scheduler';

/** A word counts as known once its card's interval reaches this, which takes two grades of Good. */
export const KNOWN_INTERVAL_DAYS = 7;

const CONTENT_HASH_LENGTH = 16;

export type CardEvent = EventOfType<'cardAdded' | 'cardRemoved' | 'cardGraded' | 'gradeUndone'>;

/** What a card is made from: a library item, or the learner's own text. */
export type CardSource = { itemId: string; sentence?: string } | { ownCard: OwnCard };

type GradeEntry = EventStamp & { grade: Grade };

export interface Card {
  /** Never changes. For a library item it is the item's id. */
  id: string;
  /** The latest cardAdded event, so that an own card can be edited. It is missing until one has arrived. */
  added?: EventStamp & { ownCard?: OwnCard; isFromLesson?: boolean; sentence?: string };
  /** The latest cardRemoved event. It cancels the additions and grades before it. */
  removed?: EventStamp;
  grades: GradeEntry[];
  undoneGradeIds: string[];
}

/** Equal for sources that are the same card: one item, or one Spanish text with one prompt. */
export function getContentKey(source: CardSource): string {
  if ('itemId' in source) return source.itemId;
  const { es, prompt } = source.ownCard;
  const sides = [es, prompt].map((text) => text.normalize().trim().replace(/\s+/g, ' ').toLowerCase());
  return `${source.ownCard.source}:${bytesToHex(sha256(utf8ToBytes(sides.join('\n')))).slice(0, CONTENT_HASH_LENGTH)}`;
}

export function getCardSource({ id, added }: Card): CardSource {
  return added?.ownCard ? { ownCard: added.ownCard } : { itemId: id };
}

export function isCardEvent(event: LearnerEvent): event is CardEvent {
  return 'cardId' in event;
}

export function createUndoDraft({ id, cardId, grade, localDate }: EventOfType<'cardGraded'>): EventDraft {
  return { type: 'gradeUndone', cardId, gradeEventId: id, grade, gradeDate: localDate };
}

function applyCardEvent(card: Card, event: CardEvent): Card {
  const stamp = getEventStamp(event);
  switch (event.type) {
    case 'cardAdded': {
      const { ownCard, isFromLesson, sentence } = event;
      return { ...card, added: pickLaterEntry(card.added, { ...stamp, ownCard, isFromLesson, sentence }) };
    }
    case 'cardRemoved':
      return { ...card, removed: pickLaterEntry(card.removed, stamp) };
    case 'cardGraded':
      return { ...card, grades: insertInEventOrder(card.grades, { ...stamp, grade: event.grade }) };
    case 'gradeUndone':
      return { ...card, undoneGradeIds: [...card.undoneGradeIds, event.gradeEventId].sort() };
  }
}

/** The result does not depend on the order of events. Each event must be applied once. */
export function applyCardEvents(cards: Card[], events: CardEvent[]): Card[] {
  const cardsById = new Map(cards.map((card) => [card.id, card]));
  for (const event of events) {
    const card = cardsById.get(event.cardId) ?? { id: event.cardId, grades: [], undoneGradeIds: [] };
    cardsById.set(card.id, applyCardEvent(card, event));
  }
  return [...cardsById.values()];
}

function isAfterRemoval({ removed }: Card, stamp: EventStamp): boolean {
  return !removed || compareEventStamps(stamp, removed) > 0;
}

/** An interval grows at most once on a local date, so the same review on a second phone has no effect. */
function listEffectiveGrades(card: Card): GradeEntry[] {
  const grades = card.grades.filter((entry) => isAfterRemoval(card, entry) && !card.undoneGradeIds.includes(entry.id));
  const firstRecallByDate = new Map<LocalDate, GradeEntry>();
  for (const entry of grades) {
    if (entry.grade !== 'again' && !firstRecallByDate.has(entry.localDate))
      firstRecallByDate.set(entry.localDate, entry);
  }
  return grades.filter((entry) => entry.grade === 'again' || firstRecallByDate.get(entry.localDate) === entry);
}

export function getSchedule(card: Card): Schedule {
  return listEffectiveGrades(card).reduce((schedule, { grade }) => applyGrade(schedule, grade), NEW_CARD_SCHEDULE);
}

/** The date of the last grade or of the addition, and the due date. Undefined for a card that is not in review. */
export function getReviewDates(card: Card): { scheduledDate: LocalDate; dueDate: LocalDate } | undefined {
  const { added } = card;
  if (!added || !isAfterRemoval(card, added)) return undefined;

  const lastGrade = listEffectiveGrades(card).at(-1);
  const scheduledDate = (lastGrade ?? added).localDate;
  const firstDelayDays = added.isFromLesson ? 1 : 0;
  return {
    scheduledDate,
    dueDate: addLocalDays(scheduledDate, lastGrade ? getSchedule(card).intervalDays : firstDelayDays),
  };
}

export function getDueDate(card: Card): LocalDate | undefined {
  return getReviewDates(card)?.dueDate;
}
