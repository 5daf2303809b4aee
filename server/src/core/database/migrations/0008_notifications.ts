export const notifications = `
-- A notification copies the scope of its target, so it is hidden as soon as the target is.
create table notifications (
  id bigint generated always as identity primary key,
  account_id bigint not null references accounts,
  title text not null,
  body text not null,
  severity text not null,
  target_type text not null,
  target_id text not null,
  read boolean not null default false,
  created_at timestamptz(3) not null,
  device_id bigint,
  group_id bigint,
  ticket_id bigint,
  customer_id bigint,
  replaces_key text,
  search_text text collate "C" not null,
  version integer not null default 1,
  txid xid8 not null default pg_current_xact_id(),
  foreign key (group_id, device_id) references devices (group_id, id) on update cascade,
  foreign key (customer_id, ticket_id) references tickets (customer_id, id) on update cascade on delete cascade
);
create index on notifications (account_id, created_at, id);
create index on notifications (device_id) where device_id is not null;
create index on notifications (ticket_id) where ticket_id is not null;
create index on notifications (replaces_key, account_id) where replaces_key is not null;
create index on notifications (txid);
create trigger track_change before update on notifications for each row execute function track_change();
create trigger tombstone_deleted after delete on notifications for each row execute function insert_tombstone('notification');
create trigger tombstone_moved after update of group_id, customer_id on notifications
  for each row when (old.group_id <> new.group_id or old.customer_id <> new.customer_id) execute function insert_tombstone('notification');
`;
