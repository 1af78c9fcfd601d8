create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  created_at timestamptz not null,
  event_sequence integer not null default 0,
  extra_live_seconds integer not null default 0
);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table sign_in_codes (
  email text primary key,
  code_hash text not null,
  expires_at timestamptz not null,
  attempt_count integer not null
);

create table rate_limits (
  key text primary key,
  count integer not null,
  expires_at timestamptz not null
);
