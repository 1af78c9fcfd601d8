create table purchases (
  store text not null,
  id text not null,
  user_id uuid not null references users on delete cascade,
  token text not null,
  product_id text not null,
  credited_seconds integer not null,
  status text,
  renews_at timestamptz,
  verified_at timestamptz not null,
  primary key (store, id)
);
create index on purchases (user_id);
create index on purchases (renews_at) where status <> 'expired';
