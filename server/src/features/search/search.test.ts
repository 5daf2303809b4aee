import { sql } from 'kysely';
import { expect } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';
import { listAllPages } from '../../../test/support/listAllPages';
import { insertAlert, insertJob, insertTicket } from '../../../test/support/records';

const test = createWorkspaceTest({ fleetSize: 14, hasBackgroundWork: false });

test('a group holds five matches and a cursor for the rest', async ({ workspace: { technician } }) => {
  const { devices } = await technician.search({ query: 'srv-' });
  const rest = await technician.search({ query: 'srv-', kind: 'device', cursor: devices.nextCursor! });

  expect(devices.items).toHaveLength(5);
  expect(rest.devices).toMatchObject({ items: [{ name: 'SRV-WEB-01' }], nextCursor: null });
});

test("another customer's records are not found", async ({ workspace }) => {
  const device = await workspace.findDevice('RECEPTION-01');
  await insertAlert(workspace, device);
  await insertJob(workspace, device);
  await insertTicket(workspace, device, { subject: 'Reception printer' });
  const countMatches = async (account: typeof workspace.admin) =>
    Object.values(await account.search({ query: 'reception' })).flatMap<unknown>(({ items }) => items).length;

  expect(await countMatches(workspace.technician)).toBe(4);
  expect(await countMatches(workspace.helpdesk)).toBe(0);
});

test('a person who sees few records of a large table finds only those', async ({ workspace }) => {
  const hidden = await workspace.findDevice('RECEPTION-01');
  await sql`insert into alerts (device_id, group_id, cause, severity, state, title, search_text, created_at)
    select ${hidden.id}, ${hidden.groupId}, 'cpu', 'warning', 'resolved', 'Fan stopped', 'fan stopped', now()
    from generate_series(1, 4000)`.execute(workspace.database);
  await insertAlert(workspace, await workspace.findDevice('SRV-DC-01'), { title: 'Fan stopped' });

  const { alerts } = await workspace.helpdesk.search({ query: 'fan' });

  expect(alerts).toMatchObject({ items: [{ deviceName: 'SRV-DC-01' }], nextCursor: null });
});

test('a device that has left the fleet is not found', async ({ workspace }) => {
  workspace.fleet.controls.removeDevice((await workspace.findDevice('SRV-DC-01')).fleetId);
  await workspace.reconcile();

  expect((await workspace.technician.search({ query: 'srv-dc' })).devices.items).toEqual([]);
});

test('the device list applies its filters to a query', async ({ workspace }) => {
  const { customerId } = await workspace.findDevice('RECEPTION-01');
  const { items } = await workspace.technician.listDevices({ query: 'server01', customerId });

  expect(items).toMatchObject([{ name: 'SERVER01', customerName: 'Contoso Legal' }]);
});

test.for(['recent', 'early', 'rl', 'sparse'])(
  'pages of "%s" hold each match once, newest first',
  async (query, { workspace }) => {
    const { database, technician } = workspace;
    const { id, groupId } = await workspace.findDevice('SRV-DC-01');
    // More rows than a search reads in list order, several to a timestamp, over many weeks.
    await sql`insert into alerts (device_id, group_id, cause, severity, state, title, search_text, created_at)
    select ${id}, ${groupId}, 'cpu', 'warning', 'resolved', title, title || ' fault' || chr(10), now() - age / 3 * interval '2 hours'
    from generate_series(1, 6000) as age,
      coalesce(case when age % 997 = 0 then 'sparse' when age % 30 > 0 then null when age < 1500 then 'recent' when age > 4500 then 'early' end, 'other') as title`.execute(
      database,
    );
    const expected = await database
      .selectFrom('alerts')
      .select('id')
      .where('title', 'like', `%${query}%`)
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      .execute();

    const found = await listAllPages(
      async (cursor) => (await technician.search({ query, kind: 'alert', cursor })).alerts,
    );

    expect(expected.length).toBeGreaterThan(5);
    expect(found).toMatchObject(expected);
  },
);

test.for(['house', 'se-', 'baker'])(
  'pages of "%s" in a large fleet hold each device once, those named so first',
  async (query, { workspace }) => {
    const { database, technician } = workspace;
    const { customerId, groupId } = await workspace.findDevice('SRV-DC-01');
    // Too many devices to read them all, with repeated names, and with the matches late in list order.
    await sql`insert into devices (
      fleet_id, customer_id, group_id, name, os, platform, is_server, has_desktop, online, online_changed_at, search_text
    )
    select 'bulk' || n, ${customerId}, ${groupId}, name, '', 'linux', false, false, true, now(),
      name || chr(10) || case when n % 170 = 0 then 'bakers house' else '' end || repeat(chr(10), 4)
    from generate_series(1, 4000) as n, concat(case when n % 100 = 0 then 'warehouse-' else 'office-' end, n % 7) as name`.execute(
      database,
    );
    const expected = await database
      .selectFrom('devices')
      .select('id')
      .where('searchText', 'like', `%${query}%`)
      .orderBy(sql`strpos(sort_name, ${query}) = 0, sort_name, id`)
      .execute();

    const found = await listAllPages(
      async (cursor) => (await technician.search({ query, kind: 'device', cursor })).devices,
    );

    expect(expected.length).toBeGreaterThan(20);
    expect(found).toMatchObject(expected);
  },
);

test('a filter finds a device that follows thousands of other matches', async ({ workspace }) => {
  const { customerId, groupId } = await workspace.findDevice('SRV-DC-01');
  await sql`insert into devices (
      fleet_id, customer_id, group_id, name, os, platform, is_server, has_desktop, online, online_changed_at, search_text
    )
    select name, ${customerId}, ${groupId}, name, '', 'linux', false, false, n < 4000, now(), name || repeat(chr(10), 5)
    from generate_series(1000, 4000) as n, concat('kiosk-', n) as name`.execute(workspace.database);

  const { items } = await workspace.admin.listDevices({ query: 'osk', status: ['offline'], limit: 5 });

  expect(items).toMatchObject([{ name: 'kiosk-4000' }]);
});

test.for([
  { field: 'query', input: { query: ' a ' } },
  { field: 'kind', input: { query: 'srv', cursor: 'abc' } },
  { field: 'cursor', input: { query: 'srv', kind: 'alert', cursor: 'abc' } },
] as const)('a wrong $field is refused by name', async ({ field, input }, { workspace }) => {
  await expect(workspace.technician.search(input)).rejects.toMatchObject({
    status: 400,
    errors: [{ field }],
  });
});
