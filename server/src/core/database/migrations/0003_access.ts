const accessInputs = [
  'insert or update of role, has_all_customers, fleet_user_id, disabled_at on accounts',
  'insert or update or delete on account_customers',
  'insert or update or delete on group_grants',
  'insert or update or delete on device_grants',
  'insert or update or delete on device_groups',
  'insert or update of name or delete on customers',
];

export const access = `
create table account_customers (
  account_id bigint not null references accounts,
  customer_id bigint not null references customers on delete cascade,
  primary key (account_id, customer_id)
);

create table group_grants (
  fleet_user_id text not null references fleet_users on delete cascade,
  group_id bigint not null references device_groups,
  rights text[] not null,
  primary key (fleet_user_id, group_id)
);
create index on group_grants (group_id);

create table device_grants (
  fleet_user_id text not null references fleet_users on delete cascade,
  device_id bigint not null references devices,
  rights text[] not null,
  primary key (fleet_user_id, device_id)
);
create index on device_grants (device_id);

-- The access rule: an account's customers, narrowed to what its linked fleet user may see.
create view customer_scope as
  select a.id as account_id, a.role, a.fleet_user_id, c.id as customer_id
  from accounts a
  join fleet_users u on u.id = a.fleet_user_id
  join customers c on a.has_all_customers
    or exists (select from account_customers s where s.account_id = a.id and s.customer_id = c.id)
  where a.disabled_at is null and not u.locked;

create view group_access as
  select s.account_id, s.customer_id, g.group_id, g.rights
  from group_grants g
  join device_groups d on d.id = g.group_id
  join customer_scope s on s.fleet_user_id = g.fleet_user_id and s.customer_id = d.customer_id
  union all
  -- Nobody has a grant on a deleted group, so its history goes to the admins who are in every live group.
  select s.account_id, s.customer_id, d.id, '{}'::text[]
  from device_groups d
  join customer_scope s on s.customer_id = d.customer_id and s.role = 'admin'
  where d.removed_at is not null
    and not exists (select from group_grants g where g.group_id = d.id)
    and not exists (
      select id from device_groups where removed_at is null
      except select group_id from group_grants where fleet_user_id = s.fleet_user_id
    );

create view device_access as
  select s.account_id, s.customer_id, g.device_id, g.rights
  from device_grants g
  join devices d on d.id = g.device_id
  join customer_scope s on s.fleet_user_id = g.fleet_user_id and s.customer_id = d.customer_id;

-- No fleet right covers a customer without device groups, so only admins see one.
create view customer_access as
  select account_id, customer_id from group_access
  union
  select account_id, customer_id from device_access
  union
  select account_id, customer_id from customer_scope s
  where role = 'admin'
    and not exists (select from device_groups g where g.customer_id = s.customer_id and g.removed_at is null);

-- Changes whenever an input of the views above does, which invalidates every process's cached access.
create table access_epoch (txid xid8 primary key);
insert into access_epoch values ('0');

create function advance_access_epoch() returns trigger language plpgsql as $$
begin
  update access_epoch set txid = pg_current_xact_id() where txid <> pg_current_xact_id();
  return null;
end $$;

-- Deferred, so that the epoch's row lock is a transaction's last and cannot deadlock.
${accessInputs
  .map(
    (events) => `create constraint trigger advance_access_epoch after ${events}
  initially deferred for each row execute function advance_access_epoch();`,
  )
  .join('\n')}
create constraint trigger advance_access_epoch after update of locked on fleet_users
  initially deferred for each row when (old.locked <> new.locked) execute function advance_access_epoch();
create constraint trigger advance_access_epoch after update of group_id on devices
  initially deferred for each row when (old.group_id <> new.group_id) execute function advance_access_epoch();
`;
