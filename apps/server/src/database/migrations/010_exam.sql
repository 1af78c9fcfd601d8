create table exam_attempts (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  sequence bigint generated always as identity,
  mode text not null,
  exam_level text not null,
  content_id text,
  topic_id text,
  homework_id uuid,
  local_date date not null,
  prompts json not null,
  report json,
  result json,
  reported_turn_count integer not null default 0,
  created_at timestamptz not null,
  primary key (user_id, id)
);
create index on exam_attempts (homework_id) where homework_id is not null;
