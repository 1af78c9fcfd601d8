create table skill_attempts (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  task_id text not null,
  type text not null,
  title json not null,
  local_date date not null,
  score integer,
  result json not null,
  created_at timestamptz not null,
  primary key (user_id, id)
);
