export const devices = `
create table customers (
  id bigint generated always as identity primary key,
  name text not null,
  contacts jsonb not null default '[]',
  search_text text collate "C" not null,
  version integer not null default 1,
  txid xid8 not null default pg_current_xact_id()
);
create index on customers (search_text, id);
create trigger track_change before update on customers for each row execute function track_change();
create trigger tombstone_deleted after delete on customers
  for each row execute function insert_tombstone('customer');

create table device_groups (
  id bigint generated always as identity primary key,
  fleet_id text not null unique,
  name text not null,
  customer_id bigint not null references customers,
  removed_at timestamptz(3),
  unique (customer_id, id)
);

-- Other tables copy group_id for the access rule. Cascading composite keys keep every copy correct.
create table devices (
  id bigint generated always as identity primary key,
  fleet_id text not null unique,
  group_id bigint not null,
  customer_id bigint not null,
  name text not null,
  os text not null,
  platform text not null,
  is_server boolean not null,
  has_desktop boolean not null,
  online boolean not null,
  -- The time of the last change of "online": while offline, the time that the device was last seen.
  online_changed_at timestamptz(3) not null,
  booted_at timestamptz(3),
  ip_address text,
  signed_in_user text,
  serial_number text,
  remote_id text,
  alert_severity text,
  status_reason text,
  status text not null generated always as (
    case when not online then 'offline' when alert_severity in ('warning', 'critical') then alert_severity else 'online' end
  ) stored,
  removed_at timestamptz(3),
  search_text text collate "C" not null,
  sort_name text collate "C" not null generated always as (left(split_part(search_text, chr(10), 1), 200)) stored,
  -- Null unless the device needs attention. Sorts "critical" before "warning", and then by name.
  attention_key text collate "C" generated always as (
    case when alert_severity in ('warning', 'critical') and removed_at is null
      then alert_severity || left(split_part(search_text, chr(10), 1), 200) end
  ) stored,
  version integer not null default 1,
  txid xid8 not null default pg_current_xact_id(),
  unique (group_id, id),
  foreign key (customer_id, group_id) references device_groups (customer_id, id) on update cascade
);
create index on devices (sort_name, id) where removed_at is null;
create index on devices (status, sort_name, id) where removed_at is null;
create index on devices (customer_id, sort_name, id);
create index on devices (attention_key, id) where attention_key is not null;
create index on devices (id) where removed_at is not null;
create index on devices (txid);
create trigger track_change before update on devices for each row execute function track_change();
create trigger tombstone_moved after update of group_id on devices
  for each row when (old.group_id <> new.group_id) execute function insert_tombstone('device');

-- Separate from devices, so that a new reading does not resynchronize the device.
create table latest_readings (
  device_id bigint primary key references devices,
  sampled_at timestamptz(3) not null,
  cpu_pct smallint,
  ram_pct smallint,
  disk_free_pct smallint,
  volumes jsonb not null default '[]'
) with (fillfactor = 50);

-- The last inventory, software and services that were read from a device.
create table device_snapshots (
  device_id bigint not null references devices,
  kind text not null,
  items jsonb not null,
  collected_at timestamptz(3) not null,
  primary key (device_id, kind)
);

-- Devices that had an event after the latest listing was requested. That listing must not overwrite them.
create table devices_newer_than_listing (fleet_id text primary key);

create table fleet_status (
  is_only_row boolean primary key default true check (is_only_row),
  reachable boolean not null,
  since timestamptz(3) not null,
  reported_at timestamptz(3) not null
);
insert into fleet_status (reachable, since, reported_at) values (false, now(), now());
`;
