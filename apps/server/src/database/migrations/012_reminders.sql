create table reminders (
  user_id uuid primary key references users on delete cascade,
  local_time time,
  time_zone text not null,
  due_at timestamptz,
  last_due_date date
);
create index on reminders (due_at);

-- Partial, so that grades, which are most of what a sync inserts, add no index entry.
create index on events (user_id, local_date) where type = 'activityFinished';
