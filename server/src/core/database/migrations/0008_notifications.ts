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
create index on notifications (target_id) where not read;
create index on notifications (device_id) where device_id is not null;
create index on notifications (ticket_id) where ticket_id is not null;
create index on notifications (replaces_key, account_id) where replaces_key is not null;
create index on notifications (txid);
create trigger track_change before update on notifications for each row execute function track_change();
create trigger tombstone_deleted after delete on notifications for each row execute function insert_tombstone('notification');
create trigger tombstone_moved after update of group_id, customer_id on notifications
  for each row when (old.group_id <> new.group_id or old.customer_id <> new.customer_id) execute function insert_tombstone('notification');

-- An account has a row once it has changed a setting.
create table notification_settings (
  account_id bigint primary key references accounts,
  min_severity text not null,
  channels text[] not null,
  quiet_hours jsonb,
  topic_revision integer not null,
  tested_at timestamptz(3)
);

-- The next two tables have no foreign keys, whose cascades could deadlock with the replacement of notifications.

-- The notifications that a session's phone has announced.
create table notification_receipts (
  session_id bigint not null,
  notification_id bigint not null,
  created_at timestamptz(3) not null,
  primary key (session_id, notification_id)
);

-- The outbox. A row is deleted when its notification has been sent, or must no longer be.
create table notification_deliveries (
  notification_id bigint not null,
  channel text not null,
  account_id bigint not null,
  is_critical boolean not null,
  due_at timestamptz(3) not null,
  attempt_count integer not null default 0,
  primary key (notification_id, channel)
);
create index on notification_deliveries (account_id, channel, is_critical, due_at);
`;
