import { ApiError } from '@coach/contract';
import type { LearnerEvent } from '@coach/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/schema';

/** A page is parsed in one turn of the event loop, which these limits keep to a few milliseconds. */
const MAX_PAGE_EVENT_COUNT = 1000;
const MAX_PAGE_BYTES = 250_000;

export interface EventRow {
  sequence: number;
  proof: string;
  /** null for an event in omittedIds. */
  payload: LearnerEvent | null;
  /** The sequence number of the user's last event. */
  latestSequence: number;
}

/** Holds the user's row lock until commit. */
export function lockEventLog(transaction: Database, userId: string): Promise<{ latestEventTime: number }> {
  return transaction
    .selectFrom('users')
    .select('latestEventTime')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated'));
}

/**
 * Stores the events whose ids are new. Returns false, and stores none, when the log would exceed maxByteCount.
 * The update holds the user's row lock until commit, so events become visible in sequence order.
 */
export async function appendEvents(
  database: Database,
  userId: string,
  events: LearnerEvent[],
  maxByteCount: number = Infinity,
): Promise<boolean> {
  if (events.length === 0) return true;
  const latestTime = events.reduce((time, { occurredAt }) => Math.max(time, occurredAt), 0);
  const { rows } = await sql`
    with new_events as (
      select id, type, local_date, payload, row_number() over (order by ordinal) as position
      from rows from (
        unnest(${events.map(({ id }) => id)}::uuid[]),
        unnest(${events.map(({ type }) => type)}::text[]),
        unnest(${events.map(({ localDate }) => localDate)}::date[]),
        json_array_elements(${JSON.stringify(events)}::json)
      ) with ordinality as event (id, type, local_date, payload, ordinal)
      where (select true from events where user_id = ${userId} and events.id = event.id) is null
    ), allocation as (
      update users set
        event_sequence = event_sequence + event_count,
        event_byte_count = event_byte_count + byte_count,
        latest_event_time = greatest(latest_event_time, ${latestTime})
      from (
        select count(*) as event_count, coalesce(sum(octet_length(payload::text)), 0) as byte_count from new_events
      ) as totals
      where id = ${userId} and event_byte_count + byte_count <= ${maxByteCount}::double precision
      returning id as user_id, event_sequence - event_count as previous_sequence
    ), insertion as (
      insert into events (user_id, sequence, id, type, local_date, payload)
      select user_id, previous_sequence + position, id, type, local_date, payload from allocation, new_events
      on conflict (user_id, id) do nothing
    )
    select from allocation`.execute(database);
  return rows.length > 0;
}

/**
 * One page of the events from startSequence on. The caller already has the events of omittedIds.
 * A page always reaches past startSequence, or a cursor between two large events would never advance.
 */
export async function listEventPage(
  database: Database,
  userId: string,
  startSequence: number,
  omittedIds: string[] = [],
): Promise<EventRow[]> {
  const { rows } = await sql<EventRow>`
    select sequence, proof, payload, (select max(sequence) from events where user_id = ${userId}) as latest_sequence
    from (
      select sequence, proof, case when not is_omitted then payload end as payload,
        coalesce(sum(byte_count) filter (where not is_omitted) over (order by sequence), 0) as total_byte_count
      from (
        select *, id = any(${omittedIds}::uuid[]) as is_omitted from events
        where user_id = ${userId} and sequence >= ${startSequence}::bigint
        order by sequence limit ${MAX_PAGE_EVENT_COUNT + omittedIds.length}
      ) as candidates
    ) as page
    where total_byte_count <= ${MAX_PAGE_BYTES} or sequence <= ${startSequence}::bigint + 1
    order by sequence`.execute(database);
  return rows;
}

/** Empties the text of each textSaved event that has a textRemoved event. The row stays, since a cursor can name it. */
export function eraseRemovedTexts(database: Database, userId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockEventLog(transaction, userId);
    // The json operators fail on U+0000, which other event types can hold. Only case fixes the order of evaluation.
    await sql`
      with erased_events as (
        update events set payload = jsonb_set(events.payload::jsonb, '{text}', '""')::json
        from events as previous
        where events.user_id = ${userId} and (previous.user_id, previous.sequence) = (events.user_id, events.sequence)
        and events.id = any(array(
          select (payload ->> 'textId')::uuid from events where user_id = ${userId} and type = 'textRemoved'
        ))
        and case when events.type = 'textSaved' then events.payload ->> 'text' <> '' end
        returning previous.byte_count - events.byte_count as freed_byte_count
      )
      update users set event_byte_count = event_byte_count - (select coalesce(sum(freed_byte_count), 0) from erased_events)
      where id = ${userId}`.execute(transaction);
  });
}
