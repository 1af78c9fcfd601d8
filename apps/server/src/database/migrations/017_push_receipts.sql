alter table push_tokens add receipt_id text, add sent_at timestamptz;
create index on push_tokens (receipt_id) where receipt_id is not null;

-- For the reminder's setting and the list of reports, which would otherwise scan every grade.
create index on events (type, user_id) where type in ('contentReported', 'outputReported');
