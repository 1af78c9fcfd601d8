alter table images add column created_at timestamptz not null default now();
