create table coach_answers (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  answer json not null,
  primary key (user_id, id)
);

create table images (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  jpeg bytea not null,
  primary key (user_id, id)
);

create table pictures (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  item_id text not null,
  status text not null,
  created_at timestamptz not null,
  primary key (user_id, id)
);
