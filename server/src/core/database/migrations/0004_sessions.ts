export const sessions = `
create table sessions (
  id bigint generated always as identity primary key,
  account_id bigint not null references accounts,
  phone_name text,
  access_token_hash text not null unique,
  access_expires_at timestamptz(3) not null,
  refresh_token_hash text not null unique,
  poll_token_hash text not null unique,
  created_at timestamptz(3) not null,
  expires_at timestamptz(3) not null
);
create index on sessions (account_id);
`;
