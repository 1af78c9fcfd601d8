create table subscriptions (
  user_id uuid primary key references users on delete cascade,
  status text not null,
  renews_at timestamptz not null
);

create table quota_charges (
  user_id uuid not null references users on delete cascade,
  kind text not null,
  idempotency_key text not null,
  amount integer not null,
  created_at timestamptz not null,
  reserved_until timestamptz,
  primary key (user_id, kind, idempotency_key)
);
create index on quota_charges (user_id, created_at);
