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
create index on tickets (status, updated_at, id);
create index on tickets (priority, updated_at, id);
create index on tickets (customer_id, updated_at, id);
create index on tickets (assignee_id, updated_at, id);
create index on tickets (device_id, created_at, id);
create index on tickets (txid);
create trigger track_change before update on tickets for each row execute function track_change();
create trigger tombstone_deleted after delete on tickets for each row execute function insert_tombstone('ticket');
create trigger tombstone_moved after update of customer_id on tickets
  for each row when (old.customer_id <> new.customer_id) execute function insert_tombstone('ticket');

create table ticket_messages (
  id bigint generated always as identity primary key,
  ticket_id bigint not null references tickets on delete cascade,
  kind text not null,
  author_id bigint references accounts,
  sender_name text,
  email text,
  body text not null,
  quoted_text text,
  job_output text,
  attachment_names text[] not null default '{}',
  is_truncated boolean not null default false,
  -- The Message-ID of a mail that came in. A reply's is derived from the secret key, and is not stored.
  mail_id text,
  delivery_state text,
  delivery_error text,
  queued_at timestamptz(3),
  attempted_at timestamptz(3),
  created_at timestamptz(3) not null,
  constraint only_replies_are_mailed check (delivery_state is null or (kind = 'reply' and email is not null))
);
create index on ticket_messages (ticket_id, created_at, id);
create index on ticket_messages (mail_id) where mail_id is not null;
create index on ticket_messages (email, created_at) where kind = 'incoming';
create index on ticket_messages (attempted_at) where delivery_state = 'pending';

-- The reserved customer holds the tickets of unknown senders.
alter table customers add is_reserved boolean not null default false;
create unique index on customers (is_reserved) where is_reserved;
create index on customers using gin (contacts jsonb_path_ops);

-- Domains are stored in their ASCII form.
create table mail_domains (
  domain text primary key,
  customer_id bigint not null references customers on delete cascade
);
create index on mail_domains (customer_id);

create table received_mails (fingerprint text primary key);

create table mailbox_cursors (
  mailbox text primary key,
  -- Mail that reached the mailbox before this time is never read.
  cutoff_at timestamptz(3) not null,
  uid_validity bigint not null,
  last_uid bigint not null default 0,
  -- Consecutive failures to take the message after last_uid.
  failure_count integer not null default 0
);
`;
