export const tickets = `
create sequence ticket_numbers as integer start 1001;

create table tickets (
  id bigint generated always as identity primary key,
  number integer not null unique,
  customer_id bigint not null references customers,
  device_id bigint,
  group_id bigint,
  alert_id bigint unique references alerts on delete set null,
  subject text not null,
  status text not null default 'new',
  priority text not null default 'normal',
  assignee_id bigint references accounts,
  requester_name text,
  requester_email text,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  search_text text collate "C" not null,
  version integer not null default 1,
  txid xid8 not null default pg_current_xact_id(),
  foreign key (group_id, device_id) references devices (group_id, id) on update cascade,
  unique (customer_id, id)
);
create index on tickets (updated_at, id);
create index on tickets (updated_at, id) where status in ('new', 'open', 'pending');
create index on tickets (customer_id, updated_at, id);
create index on tickets (assignee_id, updated_at, id);
create index on tickets (device_id, created_at, id);
create index on tickets (txid);
create trigger track_change before update on tickets for each row execute function track_change();
create trigger tombstone_deleted after delete on tickets for each row execute function insert_tombstone('ticket');
create trigger tombstone_moved after update of customer_id on tickets
  for each row when (old.customer_id <> new.customer_id) execute function insert_tombstone('ticket');
`;
