export const foundation = `
-- Phones synchronize by transaction id: a synchronized row carries the id of the transaction that wrote it.
create function track_change() returns trigger language plpgsql as $$
begin
  new.txid := pg_current_xact_id();
  new.version := old.version + 1;
  return new;
end $$;

-- A tombstone holds the scope that a record was visible in before it was deleted or moved.
create table tombstones (
  id bigint generated always as identity primary key,
  kind text not null,
  record_id bigint not null,
  customer_id bigint,
  group_id bigint,
  device_id bigint,
  account_id bigint,
  txid xid8 not null default pg_current_xact_id(),
  created_at timestamptz(3) not null default now()
);
create index on tombstones (txid);

create function insert_tombstone() returns trigger language plpgsql as $$
declare
  scope tombstones := jsonb_populate_record(null::tombstones, to_jsonb(old));
begin
  insert into tombstones (kind, record_id, customer_id, group_id, device_id, account_id)
  values (
    tg_argv[0],
    old.id,
    case tg_argv[0] when 'customer' then old.id else scope.customer_id end,
    scope.group_id,
    case tg_argv[0] when 'device' then old.id else scope.device_id end,
    scope.account_id
  );
  return null;
end $$;

create table fleet_users (
  id text primary key,
  name text not null,
  display_name text,
  email text,
  locked boolean not null,
  has_second_factor boolean not null,
  -- Of everything that the user's grants were computed from.
  grants_hash text not null
);

create table accounts (
  id bigint generated always as identity primary key,
  email text not null unique,
  name text not null,
  role text not null check (role in ('admin', 'technician', 'helpdesk', 'viewer')),
  password_hash text,
  has_all_customers boolean not null,
  requires_code boolean not null default false,
  fleet_user_id text references fleet_users on delete set null,
  disabled_at timestamptz(3),
  created_at timestamptz(3) not null default now()
);

create table audit_entries (
  id bigint generated always as identity primary key,
  created_at timestamptz(3) not null default now(),
  actor_id bigint references accounts,
  action text not null,
  target_type text not null,
  target_id text,
  details jsonb not null
);
create index on audit_entries (created_at);

create table idempotency_keys (
  account_id bigint not null references accounts,
  key text not null,
  request_hash text not null,
  record_id bigint,
  created_at timestamptz(3) not null default now(),
  primary key (account_id, key)
);
`;
