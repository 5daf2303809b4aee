export const alerts = `
create table alerts (
  id bigint generated always as identity primary key,
  device_id bigint not null,
  group_id bigint not null,
  cause text not null,
  subject text not null default '',
  severity text not null,
  title text not null,
  state text not null default 'open',
  created_at timestamptz(3) not null,
  resolved_at timestamptz(3),
  snoozed_until timestamptz(3),
  search_text text collate "C" not null,
  version integer not null default 1,
  txid xid8 not null default pg_current_xact_id(),
  foreign key (group_id, device_id) references devices (group_id, id) on update cascade
);
create unique index alerts_one_live_per_cause on alerts (device_id, cause, subject) where state <> 'resolved';
create index on alerts (created_at, id);
create index on alerts (created_at, id) where state <> 'resolved';
create index on alerts (device_id, created_at, id);
create index on alerts (group_id, created_at, id);
create index on alerts (group_id, created_at, id) where state <> 'resolved';
create index on alerts (severity, created_at, id);
create index on alerts (snoozed_until) where snoozed_until is not null;
create index on alerts (txid);
create trigger track_change before update on alerts for each row execute function track_change();
create trigger tombstone_deleted after delete on alerts for each row execute function insert_tombstone('alert');
create trigger tombstone_moved after update of group_id on alerts
  for each row when (old.group_id <> new.group_id) execute function insert_tombstone('alert');

create table alert_comments (
  id bigint generated always as identity primary key,
  alert_id bigint not null references alerts on delete cascade,
  author_id bigint references accounts,
  body text not null,
  created_at timestamptz(3) not null
);
create index on alert_comments (alert_id);

-- A cause that is present on a device. It outlives an alert that a person resolves, which stops a second one.
create table alert_conditions (
  device_id bigint not null references devices,
  cause text not null,
  subject text not null,
  present_since timestamptz(3) not null,
  critical_since timestamptz(3),
  level text,
  primary key (device_id, cause, subject)
);

-- The next notification of an open alert. Separate from alerts, so that a reminder does not change the version.
create table alert_schedule (
  alert_id bigint primary key references alerts on delete cascade,
  reason text not null,
  due_at timestamptz(3) not null
);
create index on alert_schedule (due_at);

-- Holds one row from the notification that the fleet is unreachable until the one that it is back.
create table reported_fleet_outage (is_reported boolean primary key check (is_reported));

-- The row without a customer holds the workspace's thresholds.
create table alert_thresholds (
  customer_id bigint references customers on delete cascade,
  thresholds jsonb not null,
  unique nulls not distinct (customer_id)
);

-- Without a row, a device is watched if it is a server.
create table device_watches (
  device_id bigint primary key references devices,
  is_watched boolean not null
);

create table service_watches (
  device_id bigint not null references devices,
  name text not null,
  display_name text not null,
  state text not null default 'unknown',
  checked_at timestamptz(3) not null,
  primary key (device_id, name)
);

create table maintenance_windows (
  device_id bigint unique references devices,
  customer_id bigint unique references customers on delete cascade,
  ends_at timestamptz(3) not null,
  check (num_nonnulls(device_id, customer_id) = 1)
);

-- One partition for each UTC day, so that retention drops a table instead of deleting rows.
create table readings (
  device_id bigint not null,
  sampled_at timestamptz(3) not null,
  cpu_pct smallint,
  ram_pct smallint,
  disk_free_pct smallint
) partition by range (sampled_at);
-- Each of a device's rows is on a different page, so history is read from the index alone.
create index on readings (device_id, sampled_at) include (cpu_pct, ram_pct, disk_free_pct);

create function create_readings_partition(sampled_at timestamptz) returns void language plpgsql as $$
declare
  day_start timestamptz := date_trunc('day', sampled_at, 'UTC');
  partition_name text := 'readings_' || to_char(day_start at time zone 'UTC', 'YYYYMMDD');
begin
  if to_regclass(partition_name) is not null then return; end if;
  -- Unlike "partition of", attaching does not wait for readers such as pg_dump.
  execute format('create table %I (like readings)', partition_name);
  execute format('alter table readings attach partition %I for values from (%L) to (%L)',
    partition_name, day_start, day_start + interval '24 hours');
exception when duplicate_table or duplicate_object or unique_violation then
  -- Another process created it first.
  return;
end $$;
`;
