const counters = {
  devices: {
    online: `removed_at is null and status = 'online'`,
    offline: `removed_at is null and status = 'offline'`,
    warning: `removed_at is null and status = 'warning'`,
    critical: `removed_at is null and status = 'critical'`,
    attention: `attention_key is not null`,
  },
  alerts: { open_alerts: `state = 'open'` },
};

const addedRows = 'select 1 as sign, * from new_rows';
const subtractedRows = 'select -1 as sign, * from old_rows';
const statements = [
  { event: 'insert', references: 'new table as new_rows', rows: addedRows },
  { event: 'delete', references: 'old table as old_rows', rows: subtractedRows },
  {
    event: 'update',
    references: 'old table as old_rows new table as new_rows',
    rows: `${addedRows} union all ${subtractedRows}`,
  },
];

const triggers = Object.entries(counters).flatMap(([table, conditions]) => {
  const deltas = Object.values(conditions).map((condition) => `sum(sign * (${condition})::int)`);
  return statements.map(
    ({ event, references, rows }) => `
create function count_${table}_${event}() returns trigger language plpgsql as $$
begin
  insert into group_count_deltas (group_id, ${Object.keys(conditions).join(', ')})
  select group_id, ${deltas.join(', ')} from (${rows}) as changes
  group by group_id having ${deltas.map((delta) => `${delta} <> 0`).join(' or ')};
  return null;
end $$;
create trigger count_${event} after ${event} on ${table} referencing ${references}
  for each statement execute function count_${table}_${event}();`,
  );
});

export const overview = `
-- A group's count is the sum of its rows. Writers only append, so they never wait for each other.
create table group_count_deltas (
  group_id bigint not null,
  online integer not null default 0,
  offline integer not null default 0,
  warning integer not null default 0,
  critical integer not null default 0,
  attention integer not null default 0,
  open_alerts integer not null default 0
);
create index on group_count_deltas (group_id);
${triggers.join('\n')}
`;
