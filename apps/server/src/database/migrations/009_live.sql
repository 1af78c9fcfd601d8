create table live_sessions (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  scenario_id text not null,
  state text not null,
  local_date date not null,
  seconds integer not null default 0,
  turns json not null default '[]',
  report json,
  fluency_score integer,
  connection_id uuid,
  started_at timestamptz not null,
  updated_at timestamptz not null,
  primary key (user_id, id)
);
create unique index on live_sessions (user_id) where state = 'live';
