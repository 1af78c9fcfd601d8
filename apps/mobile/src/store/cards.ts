import {
  applyCardEvents,
  getCardSource,
  getContentKey,
  getMaxValidDate,
  getReviewDates,
  getSchedule,
  KNOWN_INTERVAL_DAYS,
  type Card,
  type CardEvent,
  type CardSource,
  type EventDraft,
  type LocalDate,
} from '@coach/domain';
import type { SqlValue } from '@/device/database';
import { incrementRevision, type LocalStore } from './localStore';

/** A card that a wrong clock scheduled in the future is due at once. */
const IS_DUE = 'due <= ? or scheduled_date > ?';

function selectCards({ database }: LocalStore, clauses: string, parameters: SqlValue[] = []): Card[] {
  return database
    .query<{ json: string }>(`select json from cards ${clauses}`, parameters)
    .map(({ json }) => JSON.parse(json));
}

function countCards({ database }: LocalStore, condition: string, parameters: SqlValue[]): number {
  return (
    database.query<{ count: number }>(`select count(*) as count from cards where ${condition}`, parameters)[0]?.count ??
    0
  );
}

/** Includes removed cards. */
export function findCards(store: LocalStore, cardIds: string[]): Card[] {
  return selectCards(store, 'where id in (select value from json_each(?))', [JSON.stringify(cardIds)]);
}

export function listCards(store: LocalStore): Card[] {
  return selectCards(store, 'where due is not null');
}

export interface CardSummary {
  id: string;
  /** Both are null for a library item. */
  es: string | null;
  prompt: string | null;
  /** Never before today. */
  dueDate: LocalDate;
  intervalDays: number;
}

/** Every card in review without its grades, which are most of its size. The soonest due first. */
export function listCardSummaries({ database }: LocalStore, today: LocalDate): CardSummary[] {
  return database.query<CardSummary>(
    `select id, json ->> '$.added.ownCard.es' as es, json ->> '$.added.ownCard.prompt' as prompt,
      iif(${IS_DUE}, ?, due) as dueDate, interval_days as intervalDays
    from cards where due is not null order by dueDate, json ->> '$.added.occurredAt' desc`,
    [today, getMaxValidDate(today), today],
  );
}

/** The ids of the cards in review that have one of contentKeys, by content key. */
export function findCardIds({ database }: LocalStore, contentKeys: string[]): Map<string, string> {
  const statement =
    'select content_key as contentKey, id from cards where content_key in (select value from json_each(?))';
  const rows = database.query<{ contentKey: string; id: string }>(statement, [JSON.stringify(contentKeys)]);
  return new Map(rows.map(({ contentKey, id }) => [contentKey, id]));
}

/** The id comes from the content, so two offline phones add one card. A card that was edited may still hold that id. */
function allocateCardId(store: LocalStore, contentKey: string): string {
  let cardId = contentKey;
  while (countCards(store, 'id = ? and due is not null', [cardId]) > 0) cardId += '+';
  return cardId;
}

/** The events that add those of sources that are not in review. */
export function buildAdditionDrafts(
  store: LocalStore,
  sources: CardSource[],
): Extract<EventDraft, { type: 'cardAdded' }>[] {
  const sourcesByKey = new Map(sources.map((source) => [getContentKey(source), source]));
  const cardIds = findCardIds(store, [...sourcesByKey.keys()]);
  return [...sourcesByKey]
    .filter(([contentKey]) => !cardIds.has(contentKey))
    .map(([contentKey, source]) =>
      'itemId' in source
        ? { type: 'cardAdded', cardId: source.itemId, sentence: source.sentence }
        : { type: 'cardAdded', cardId: allocateCardId(store, contentKey), ownCard: source.ownCard },
    );
}

/** The most overdue first. */
export function listDueCards(store: LocalStore, today: LocalDate, limit: number): Card[] {
  return selectCards(store, `where ${IS_DUE} order by due limit ?`, [today, getMaxValidDate(today), limit]);
}

export function listWeakestCards(store: LocalStore, limit: number): Card[] {
  return selectCards(store, 'where due is not null order by ease_percent, interval_days, id limit ?', [limit]);
}

export function countDueCards(store: LocalStore, today: LocalDate): number {
  return countCards(store, IS_DUE, [today, getMaxValidDate(today)]);
}

/** Library items and the learner's own words. The other cards, whose keys have a prefix too, are whole sentences. */
export function countKnownWords(store: LocalStore): number {
  return countCards(store, "interval_days >= ? and (content_key not like '%:%' or content_key like 'word:%')", [
    KNOWN_INTERVAL_DAYS,
  ]);
}

/** A card that is not in review has no content key and no dates. */
function buildCardRow(card: Card): unknown[] {
  const { intervalDays, easePercent } = getSchedule(card);
  const dates = getReviewDates(card);
  const contentKey = dates && getContentKey(getCardSource(card));
  return [card.id, contentKey, dates?.scheduledDate, dates?.dueDate, intervalDays, easePercent, card];
}

export function updateCards(store: LocalStore, events: CardEvent[]): void {
  if (events.length === 0) return;
  const cardIds = events.map(({ cardId }) => cardId);
  const rows = applyCardEvents(findCards(store, cardIds), events).map(buildCardRow);
  store.database.run(
    `insert or replace into cards (id, content_key, scheduled_date, due, interval_days, ease_percent, json)
    select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value -> 6 from json_each(?)`,
    [JSON.stringify(rows)],
  );
  incrementRevision(store, 'cards');
}
