import {
  applyCardEvents,
  getDueDate,
  getSchedule,
  KNOWN_INTERVAL_DAYS,
  type Card,
  type CardEvent,
  type LocalDate,
} from '@coach/domain';
import type { SqlValue } from '@/device/database';
import type { LocalStore } from './localStore';

function selectCards({ database }: LocalStore, clauses: string, parameters: SqlValue[]): Card[] {
  return database
    .query<{ json: string }>(`select json from cards ${clauses}`, parameters)
    .map(({ json }) => JSON.parse(json));
}

export function findCards(store: LocalStore, cardIds: string[]): Card[] {
  return selectCards(store, 'where id in (select value from json_each(?))', [JSON.stringify(cardIds)]);
}

export function listMissingCardIds({ database }: LocalStore, cardIds: string[]): string[] {
  const statement = 'select distinct value from json_each(?) where not exists (select 1 from cards where id = value)';
  return database.query<{ value: string }>(statement, [JSON.stringify(cardIds)]).map(({ value }) => value);
}

/** The most overdue first. */
export function listDueCards(store: LocalStore, today: LocalDate, limit: number): Card[] {
  return selectCards(store, 'where due <= ? order by due limit ?', [today, limit]);
}

export function listWeakestCards(store: LocalStore, limit: number): Card[] {
  return selectCards(store, 'order by ease_percent, interval_days limit ?', [limit]);
}

export function countDueCards({ database }: LocalStore, today: LocalDate): number {
  return (
    database.query<{ count: number }>('select count(*) as count from cards where due <= ?', [today])[0]?.count ?? 0
  );
}

/** Library items and the learner's own words. The other cards, whose ids have a prefix too, are whole sentences. */
export function countKnownWords({ database }: LocalStore): number {
  const statement =
    "select count(*) as count from cards where interval_days >= ? and (id not like '%:%' or id like 'word:%')";
  return database.query<{ count: number }>(statement, [KNOWN_INTERVAL_DAYS])[0]?.count ?? 0;
}

export function updateCards(store: LocalStore, events: CardEvent[]): void {
  if (events.length === 0) return;
  const cardIds = events.map(({ cardId }) => cardId);
  const rows = applyCardEvents(findCards(store, cardIds), events).map((card) => {
    const { intervalDays, easePercent } = getSchedule(card);
    return [card.id, getDueDate(card) ?? null, intervalDays, easePercent, card];
  });
  store.database.run(
    'insert or replace into cards select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value -> 4 from json_each(?)',
    [JSON.stringify(rows)],
  );
}
