create table chat_exchanges (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  sequence bigint generated always as identity,
  text text not null,
  corrections json not null,
  reply text not null,
  sources json not null,
  photo_id uuid,
  created_at timestamptz not null,
  primary key (user_id, id)
);
create index on chat_exchanges (user_id, sequence);
