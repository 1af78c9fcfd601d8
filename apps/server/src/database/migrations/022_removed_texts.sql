-- Erases the texts whose removal is already stored. It changes no table or column.
with removals as materialized (
  select distinct user_id, (payload ->> 'textId')::uuid as id from events where type = 'textRemoved'
), erased_events as (
  update events set payload = jsonb_set(events.payload::jsonb, '{text}', '""')::json
  from removals join events as previous using (user_id, id)
  where (events.user_id, events.id) = (removals.user_id, removals.id) and events.type = 'textSaved'
  returning events.user_id, previous.byte_count - events.byte_count as freed_byte_count
)
update users set event_byte_count = event_byte_count - totals.freed_byte_count
from (select user_id, sum(freed_byte_count) as freed_byte_count from erased_events group by user_id) as totals
where totals.user_id = users.id;
