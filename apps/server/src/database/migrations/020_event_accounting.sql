alter table events
  add column proof uuid not null default gen_random_uuid(),
  add column byte_count integer not null generated always as (octet_length(payload::text)) stored;

alter table users
  add column event_byte_count integer not null default 0,
  add column latest_event_time double precision not null default 0;

-- The json operators fail on a payload that holds U+0000, so occurredAt is read from its text.
update users set event_byte_count = least(totals.byte_count, 1000000000), latest_event_time = totals.latest_time
from (
  select user_id, sum(byte_count) as byte_count,
    max(substring(payload::text from '"occurredAt":(\d+)')::double precision) as latest_time
  from events group by user_id
) as totals
where totals.user_id = users.id;

-- Grades alone can finish a day, which cancels its reminder.
drop index events_user_id_local_date_idx;
create index on events (user_id, local_date, type) where type in ('activityFinished', 'cardGraded');
