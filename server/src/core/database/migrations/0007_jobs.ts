export const jobs = `
create table jobs (
  id bigint generated always as identity primary key,
  device_id bigint not null,
  group_id bigint not null,
  author_id bigint not null references accounts,
  batch_id bigint,
  action_key text not null,
  parameters jsonb not null default '{}',
  label text not null,
  status text not null default 'queued',
  status_detail text,
  exit_code integer,
  created_at timestamptz(3) not null,
  started_at timestamptz(3),
  finished_at timestamptz(3),
  search_text text collate "C" not null,
  version integer not null default 1,
  txid xid8 not null default pg_current_xact_id(),
  foreign key (group_id, device_id) references devices (group_id, id) on update cascade
);
create unique index jobs_no_active_duplicate on jobs (device_id, action_key, md5(parameters::text))
  where status in ('queued', 'running');
create index on jobs (created_at, id);
create index on jobs (status, created_at, id);
create index on jobs (device_id, created_at, id);
create index on jobs (group_id, created_at, id);
create index on jobs (txid);
create trigger track_change before update on jobs for each row execute function track_change();
create trigger tombstone_deleted after delete on jobs for each row execute function insert_tombstone('job');
create trigger tombstone_moved after update of group_id on jobs
  for each row when (old.group_id <> new.group_id) execute function insert_tombstone('job');
`;
