-- Unlike a session, a row outlives sign-out and expiry, since the phone then still holds the account's data.
create table issued_tokens (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade
);
create index on issued_tokens (user_id);
insert into issued_tokens select token_hash, user_id from sessions;

create table deleted_account_tokens (token_hash text primary key);

-- A picture job finds its row without a user id.
create index on pictures (id);
