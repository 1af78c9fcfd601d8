create table teachers (
  user_id uuid primary key references users on delete cascade,
  member_limit integer not null
);

create table classes (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  name text not null,
  code text not null unique,
  is_active boolean not null default true,
  created_at timestamptz not null
);
create index on classes (user_id);

create table class_members (
  class_id uuid not null references classes on delete cascade,
  user_id uuid not null references users on delete cascade,
  display_name text not null,
  state text not null,
  joined_at timestamptz not null,
  counted_until timestamptz,
  primary key (class_id, user_id)
);
create index on class_members (user_id);
create unique index on class_members (user_id) where state = 'active';

-- Apart from class_members, so that the plan outlives a deleted class.
create table class_plan_extensions (
  user_id uuid primary key references users on delete cascade,
  expires_at timestamptz not null
);

-- A trigger also sees the memberships that end by cascade, when an account is deleted.
create function notify_membership_ended() returns trigger language plpgsql as $$
begin
  perform pg_notify(
    'class_events',
    json_build_object('type', 'membershipEnded', 'classId', old.class_id, 'userId', old.user_id)::text
  );
  return null;
end $$;
create trigger membership_updated after update on class_members
  for each row when (old.state = 'active' and new.state <> 'active') execute function notify_membership_ended();
create trigger membership_deleted after delete on class_members
  for each row when (old.state = 'active') execute function notify_membership_ended();

create table class_posts (
  id uuid primary key,
  class_id uuid not null references classes on delete cascade,
  sequence bigint generated always as identity,
  body text not null,
  jpeg bytea,
  created_at timestamptz not null
);
create index on class_posts (class_id, sequence);

create table class_resources (
  id uuid primary key,
  class_id uuid not null references classes on delete cascade,
  sequence bigint generated always as identity,
  title text not null,
  summary json not null,
  words json,
  file bytea
);
create index on class_resources (class_id);

create table class_quizzes (
  id uuid primary key,
  class_id uuid not null references classes on delete cascade,
  sequence bigint generated always as identity,
  title text not null,
  due_date date,
  questions json not null
);
create index on class_quizzes (class_id);

create table class_quiz_answers (
  quiz_id uuid not null references class_quizzes on delete cascade,
  user_id uuid not null references users on delete cascade,
  question_index integer not null,
  option_index integer not null,
  is_correct boolean not null,
  answered_at timestamptz not null,
  primary key (quiz_id, user_id, question_index)
);
create index on class_quiz_answers (user_id);

create table class_homework (
  id uuid primary key,
  class_id uuid not null references classes on delete cascade,
  sequence bigint generated always as identity,
  topic_id text,
  due_date date
);
create index on class_homework (class_id);

create table class_games (
  id uuid primary key,
  class_id uuid not null references classes on delete cascade,
  title text not null,
  questions json not null,
  question_seconds integer not null,
  team_count integer not null,
  phase text not null default 'lobby',
  question_index integer not null default 0,
  deadline timestamptz
);
create index on class_games (class_id);
create unique index on class_games (class_id) where phase <> 'finished';

create table class_game_players (
  game_id uuid not null references class_games on delete cascade,
  user_id uuid not null references users on delete cascade,
  join_index integer not null,
  primary key (game_id, user_id)
);
create index on class_game_players (user_id);

create table class_game_answers (
  game_id uuid not null references class_games on delete cascade,
  user_id uuid not null references users on delete cascade,
  question_index integer not null,
  option_index integer not null,
  points integer not null,
  primary key (game_id, user_id, question_index)
);
create index on class_game_answers (user_id);

create table ads (
  id integer primary key generated always as identity,
  title json not null,
  body json not null,
  url text
);
