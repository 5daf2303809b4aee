export const remote = `
create table remote_id_sources (
  device_id bigint primary key references devices,
  is_manual boolean not null,
  checked_at timestamptz(3) not null
);

-- Holds what is needed to revoke a link, never its URL. A row outlives its session until it is revoked.
create table guest_links (
  fleet_link_id text primary key,
  device_id bigint not null references devices,
  session_id bigint references sessions on delete set null,
  view_only boolean not null,
  -- The access epoch at which the person's rights were last checked.
  checked_epoch xid8,
  expires_at timestamptz(3) not null
);
create index on guest_links (session_id);
`;
