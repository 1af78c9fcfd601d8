import { getEventStamp, insertInEventOrder } from './events';
import type { EventDraft, EventOfType, EventStamp, LearnerEvent, OwnCard } from './events';
import { addLocalDays, type LocalDate } from './localDate';
import { applyGrade, NEW_CARD_SCHEDULE, type Grade, type Schedule } from './scheduler';

/** A word counts as known once its card's interval reaches this, which takes two grades of Good. */
export const KNOWN_INTERVAL_DAYS = 7;

export type CardEvent = EventOfType<'cardAdded' | 'cardGraded' | 'gradeUndone'>;

/** What identifies a card: the id of a library item, or the learner's own text. */
export interface CardSource {
  cardId: string;
  ownCard?: OwnCard;
}

export interface Card {
  id: string;
  /** The latest cardAdded event, so that an own card can be edited. It is missing until one has arrived. */
  added?: EventStamp & { ownCard?: OwnCard };
  grades: (EventStamp & { grade: Grade })[];
  undoneGradeIds: string[];
}

/** The id comes from the text, so the same text added twice, on any phone, is one card. */
export function getOwnCardSource(ownCard: OwnCard): CardSource {
  return { cardId: `${ownCard.source}:${ownCard.es}`, ownCard };
}

export function isCardEvent(event: LearnerEvent): event is CardEvent {
  return 'cardId' in event;
}

export function createUndoDraft({ id, cardId, grade, localDate }: EventOfType<'cardGraded'>): EventDraft {
  return { type: 'gradeUndone', cardId, gradeEventId: id, grade, gradeDate: localDate };
}

function applyCardEvent(card: Card, event: CardEvent): Card {
  switch (event.type) {
    case 'cardAdded': {
      const addition = { ...getEventStamp(event), ownCard: event.ownCard };
      return { ...card, added: insertInEventOrder(card.added ? [card.added] : [], addition).at(-1) };
    }
    case 'cardGraded':
      return { ...card, grades: insertInEventOrder(card.grades, { ...getEventStamp(event), grade: event.grade }) };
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

function listEffectiveGrades(card: Card): Card['grades'] {
  return card.grades.filter(({ id }) => !card.undoneGradeIds.includes(id));
}

export function getSchedule(card: Card): Schedule {
  return listEffectiveGrades(card).reduce((schedule, { grade }) => applyGrade(schedule, grade), NEW_CARD_SCHEDULE);
}

export function getDueDate(card: Card): LocalDate | undefined {
  if (!card.added) return undefined;
  const lastGrade = listEffectiveGrades(card).at(-1);
  return lastGrade ? addLocalDays(lastGrade.localDate, getSchedule(card).intervalDays) : card.added.localDate;
}
