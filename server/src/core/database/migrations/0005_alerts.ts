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
`;
