-- Columns that hold learner text are json, not jsonb: jsonb rejects U+0000 and unpaired surrogates.
create table events (
  user_id uuid not null references users on delete cascade,
  sequence integer not null,
  id uuid not null,
  type text not null,
  local_date date not null,
  payload json not null,
  primary key (user_id, sequence),
  unique (user_id, id)
);

create table progress_checkpoints (
  user_id uuid primary key references users on delete cascade,
  version integer not null,
  sequence integer not null,
  progress json not null
);
