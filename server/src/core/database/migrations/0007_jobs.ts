import pg from 'pg';
import { builtInScripts } from './0007_builtInScripts';

const builtInScriptRows = builtInScripts.flatMap((script) =>
  Object.entries(script.sourceByShell).map(([shell, source]) => {
    const { key, name, description, parameters, timeoutSeconds, destructive } = script;
    const supportedOs = shell === 'powershell' ? '{windows}' : '{macos,linux}';
    const texts = [key, name, description, shell, supportedOs, source, JSON.stringify(parameters)];
    return `(${texts.map(pg.escapeLiteral).join()}, ${timeoutSeconds}, ${destructive}, now())`;
  }),
);

export const jobs = `
create table scripts (
  id bigint generated always as identity primary key,
  built_in_key text,
  name text not null,
  description text not null,
  shell text not null,
  supported_os text[] not null,
  source text not null,
  parameters jsonb not null,
  timeout_seconds integer not null,
  destructive boolean not null,
  updated_at timestamptz(3) not null,
  version integer not null default 1
);
create unique index scripts_unique_name on scripts (lower(name), shell);
insert into scripts (
  built_in_key, name, description, shell, supported_os, source, parameters, timeout_seconds, destructive, updated_at
) values ${builtInScriptRows.join()};

-- The action, label and author of a bulk run are those of its jobs.
create table batches (
  id bigint generated always as identity primary key,
  skip_reasons jsonb not null default '{}'
);

create table jobs (
  id bigint generated always as identity primary key,
  device_id bigint not null,
  group_id bigint not null,
  author_id bigint not null references accounts,
  batch_id bigint references batches,
  action_key text not null,
  parameters jsonb not null default '{}',
  label text not null,
  source text,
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
create index on jobs (batch_id) where batch_id is not null;
create index on jobs (txid);
create trigger track_change before update on jobs for each row execute function track_change();
create trigger tombstone_deleted after delete on jobs for each row execute function insert_tombstone('job');
create trigger tombstone_moved after update of group_id on jobs
  for each row when (old.group_id <> new.group_id) execute function insert_tombstone('job');

-- One row for each unfinished job. Separate from jobs, so that a lease renewal does not resynchronize the job.
create table job_runs (
  job_id bigint primary key references jobs on delete cascade,
  batch_id bigint,
  operation jsonb not null,
  timeout_seconds integer not null,
  start_deadline timestamptz(3) not null,
  database_identity text not null,
  lease_expires_at timestamptz(3),
  is_confirming boolean not null default false,
  cancelled_by_id bigint references accounts,
  current_line text not null default ''
) with (fillfactor = 50);

create table job_output_chunks (
  job_id bigint not null references jobs on delete cascade,
  end_offset integer not null,
  text text not null,
  created_at timestamptz(3) not null,
  primary key (job_id, end_offset)
);
create index on job_output_chunks (created_at);
`;
