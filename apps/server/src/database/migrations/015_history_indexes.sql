create index on live_sessions (user_id, started_at);
create index on exam_attempts (user_id, sequence);
create index on skill_attempts (user_id, created_at);

-- For the daily deletion of photos that no message refers to.
create index on chat_exchanges (user_id, photo_id) where photo_id is not null;
