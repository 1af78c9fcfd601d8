create table news_stories (
  id uuid primary key default gen_random_uuid(),
  url text not null unique,
  source text not null,
  title text not null,
  summary text not null,
  published_at timestamptz not null
);

create table news_retellings (
  story_id uuid not null references news_stories on delete cascade,
  level text not null,
  retelling json,
  attempt_count integer not null default 0,
  next_attempt_at timestamptz not null,
  primary key (story_id, level)
);
