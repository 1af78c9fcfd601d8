alter table exam_attempts add column completed_at timestamptz;

update exam_attempts set completed_at = coalesce(
  (select updated_at from live_sessions where (user_id, id) = (exam_attempts.user_id, exam_attempts.id)),
  created_at
) where result ->> 'isComplete' = 'true';

-- An unfinished attempt has no mark. The JSON is edited as text, since jsonb refuses some escapes that json holds.
update exam_attempts set
  result = regexp_replace(result::text, '"estimatedMark":\d+', '"estimatedMark":null')::json,
  report = regexp_replace(report::text, '"(estimatedMark|rolePlayMark)":\d+', '"\1":null', 'g')::json
where result ->> 'isComplete' = 'false';

create table exam_improvements (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  improvement json not null,
  primary key (user_id, id)
);

alter table class_homework add column unit_id text, add column answer_count integer not null default 1;

create table class_homework_comments (
  homework_id uuid not null references class_homework on delete cascade,
  user_id uuid not null references users on delete cascade,
  comment text not null,
  primary key (homework_id, user_id)
);
create index on class_homework_comments (user_id);

create table class_role_plays (
  id uuid primary key,
  class_id uuid not null references classes on delete cascade,
  sequence bigint generated always as identity,
  card json not null
);
create index on class_role_plays (class_id);

-- In two steps, so that earlier games get no date instead of today's.
alter table class_games add column created_at timestamptz;
alter table class_games alter column created_at set default now();
