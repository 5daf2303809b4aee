export const notes = `
create table notes (
  id bigint generated always as identity primary key,
  device_id bigint not null references devices,
  author_id bigint not null references accounts,
  body text not null,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null
);
create index on notes (device_id, created_at, id);

create table favorites (
  account_id bigint not null references accounts,
  device_id bigint not null references devices,
  added_at timestamptz(3) not null,
  primary key (account_id, device_id)
);

create table connections (
  id bigint generated always as identity primary key,
  device_id bigint not null references devices,
  account_id bigint not null references accounts,
  viewer text not null,
  created_at timestamptz(3) not null
);
create index on connections (device_id, created_at, id);
`;
