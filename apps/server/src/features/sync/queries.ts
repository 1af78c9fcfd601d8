import { ApiError } from '@coach/contract';
import type { LearnerEvent } from '@coach/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/schema';

/**
 * Stores the events whose ids are new and returns the user's latest sequence number.
 * The update holds the user's row lock until commit, so events become visible in sequence order.
 * A duplicate leaves a gap in the sequence.
 */
export async function appendEvents(database: Database, userId: string, events: LearnerEvent[]): Promise<number> {
  const query =
    events.length === 0
      ? sql<{ eventSequence: number }>`select event_sequence from users where id = ${userId}`
      : sql<{ eventSequence: number }>`
          with allocation as (
            update users set event_sequence = event_sequence + ${events.length} where id = ${userId}
            returning id, event_sequence
          ), insertion as (
            insert into events (user_id, sequence, id, type, local_date, payload)
            select allocation.id, event_sequence - ${events.length} + ordinal, event.id, type, local_date, payload
            from allocation, rows from (
              unnest(${events.map(({ id }) => id)}::uuid[]),
              unnest(${events.map(({ type }) => type)}::text[]),
              unnest(${events.map(({ localDate }) => localDate)}::date[]),
              json_array_elements(${JSON.stringify(events)}::json)
            ) with ordinality as event (id, type, local_date, payload, ordinal)
            on conflict (user_id, id) do nothing
          )
          select event_sequence from allocation`;

  const [user] = (await query.execute(database)).rows;
  if (!user) throw new ApiError('unauthenticated');
  return user.eventSequence;
}

export function listEventsAfter(
  database: Database,
  userId: string,
  sequence: number,
  page?: { maxSequence: number; limit: number },
): Promise<{ sequence: number; payload: LearnerEvent }[]> {
  const query = database
    .selectFrom('events')
    .select(['sequence', 'payload'])
    .where('userId', '=', userId)
    .where('sequence', '>', sequence)
    .orderBy('sequence');
  return (page ? query.where('sequence', '<=', page.maxSequence).limit(page.limit) : query).execute();
}
