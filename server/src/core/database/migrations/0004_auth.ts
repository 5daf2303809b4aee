export const auth = `
create table sessions (
  id bigint generated always as identity primary key,
  account_id bigint not null references accounts,
  phone_name text,
  access_token_hash text not null unique,
  access_expires_at timestamptz(3) not null,
  -- Every refresh token of a session starts with the same family, so a superseded one still finds its session.
  refresh_family_hash text not null unique,
  refresh_token_hash text not null,
  -- Both are set from a rotation until its tokens are first used. Until then, the rotation can be repeated.
  previous_refresh_token_hash text,
  rotation_salt text,
  poll_token_hash text not null unique,
  created_at timestamptz(3) not null,
  last_active_at timestamptz(3) not null,
  expires_at timestamptz(3) not null
);
create index on sessions (account_id);

create table emailed_codes (
  account_id bigint not null references accounts,
  purpose text not null,
  code_hash text not null,
  attempt_count integer not null,
  expires_at timestamptz(3) not null,
  primary key (account_id, purpose)
);

-- Keys are keyed hashes, because what is typed as an e-mail address can be a password.
create table guess_counters (
  key text primary key,
  guess_count integer not null,
  expires_at timestamptz(3) not null
);

-- The pairs of e-mail address and network that have signed in recently.
create table known_networks (
  key text primary key,
  expires_at timestamptz(3) not null
);

create table workspace_policy (
  is_only_row boolean primary key default true check (is_only_row),
  require_code boolean not null default false,
  require_lock boolean not null default false,
  max_sign_in_days integer not null default 30
);
insert into workspace_policy default values;
`;
