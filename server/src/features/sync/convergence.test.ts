import { liveAlertStates, liveTicketStatuses, recordKinds, recordSchemas } from '@handrail/contract';
import fc from 'fast-check';
import pg from 'pg';
import { expect, test } from 'vitest';
import { TestPhone } from '../../../test/support/TestPhone';
import { startWorkspace, type Workspace } from '../../../test/support/workspace';
import { loadActor } from '../../core/access/loadActor';
import { selectRecordsOfKind } from './selectRecordsOfKind';

const transactionCount = 3;
const lockNotAvailable = '55P03';
const accountId = `(select id from accounts where role = 'helpdesk')`;
const fleetUserId = `(select fleet_user_id from accounts where role = 'helpdesk')`;

/** The id of one of the table's first rows. Few candidates make operations collide. */
function pickId(table: string, index: number, candidateCount = 6) {
  const offset = `${index} % greatest(1, least(${candidateCount}, (select count(*) from ${table})))`;
  return `(select id from ${table} order by id offset ${offset} limit 1)`;
}
const pickGroupId = (index: number) => pickId('device_groups', index, 3);
const pickCustomerId = (index: number) =>
  `(select customer_id from device_groups where id = ${pickGroupId(index)})`;

type BuildStatement = (first: number, second: number) => string;

const recordWrites: Record<string, BuildStatement> = {
  toggleDevice: (index) => `update devices set online = not online where id = ${pickId('devices', index)}`,
  toggleRemoval: (index) =>
    `update devices set removed_at = case when removed_at is null then now() end where id = ${pickId('devices', index)}`,
  moveDevice: (index, target) => `update devices
    set group_id = ${pickGroupId(target)}, customer_id = ${pickCustomerId(target)} where id = ${pickId('devices', index)}`,
  editCustomer: (index, name) => `update customers
    set contacts = '[{"name": "${name}", "email": null, "phone": null}]' where id = ${pickCustomerId(index)}`,
  createAlert: (
    index,
  ) => `insert into alerts (device_id, group_id, cause, subject, severity, title, created_at, search_text)
    select id, group_id, 'disk', gen_random_uuid(), 'warning', 'Low disk', now(), '' from devices
    where id = ${pickId('devices', index)}`,
  toggleAlert: (index) => `update alerts
    set state = case state when 'open' then 'resolved' else 'open' end where id = ${pickId('alerts', index)}`,
  deleteAlert: (index) => `delete from alerts where id = ${pickId('alerts', index)}`,
  createTicket: (index, alertIndex) => `insert into tickets
      (number, customer_id, device_id, group_id, alert_id, subject, created_at, updated_at, search_text)
    select nextval('ticket_numbers'), customer_id, id, group_id, ${pickId('alerts', alertIndex)}, 'Slow', now(), now(), ''
    from devices where id = ${pickId('devices', index)} on conflict do nothing`,
  toggleTicket: (index) => `update tickets
    set status = case status when 'closed' then 'open' else 'closed' end where id = ${pickId('tickets', index)}`,
  moveTicket: (index, target) =>
    `update tickets set customer_id = ${pickCustomerId(target)} where id = ${pickId('tickets', index)}`,
  createJob: (
    index,
  ) => `insert into jobs (device_id, group_id, author_id, action_key, label, status, created_at, search_text)
    select id, group_id, ${accountId}, 'reboot', 'Reboot', 'failed', now(), '' from devices
    where id = ${pickId('devices', index)}`,
  createNotification: (index) => `insert into notifications
      (account_id, title, body, severity, target_type, target_id, created_at, device_id, group_id, search_text)
    select ${accountId}, name, '', 'info', 'device', id, now(), id, group_id, '' from devices
    where id = ${pickId('devices', index)}`,
  readNotification: (index) =>
    `update notifications set read = true where id = ${pickId('notifications', index)}`,
  deleteNotification: (index) => `delete from notifications where id = ${pickId('notifications', index)}`,
};

const accessWrites: Record<string, BuildStatement> = {
  addCustomer: (index) =>
    `insert into account_customers values (${accountId}, ${pickCustomerId(index)}) on conflict do nothing`,
  removeCustomer: (index) => `delete from account_customers where customer_id = ${pickCustomerId(index)}`,
  revokeGroup: (index) => `delete from group_grants where group_id = ${pickGroupId(index)}`,
  grantDevice: (index) =>
    `insert into device_grants values (${fleetUserId}, ${pickId('devices', index)}, '{}') on conflict do nothing`,
  moveGroup: (index, target) =>
    `update device_groups set customer_id = ${pickCustomerId(target)} where id = ${pickGroupId(index)}`,
};

const writes = { ...recordWrites, ...accessWrites };
const slot = fc.nat(transactionCount - 1);

function defineWrite(names: string[]) {
  const type = fc.constant('write' as const);
  return fc.record({ type, slot, name: fc.constantFrom(...names), first: fc.nat(5), second: fc.nat(5) });
}

const listEndpoint = fc.constantFrom('listDevices', 'listCustomers', 'listAlerts', 'listTickets', 'listJobs');
const operationArbitrary = fc.oneof(
  { weight: 20, arbitrary: defineWrite(Object.keys(recordWrites)) },
  { weight: 1, arbitrary: defineWrite(Object.keys(accessWrites)) },
  { weight: 10, arbitrary: fc.record({ type: fc.constant('commit'), slot }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('rollback'), slot }) },
  {
    weight: 8,
    arbitrary: fc.record({ type: fc.constant('syncPage'), pageSize: fc.integer({ min: 1, max: 12 }) }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant('kill'), writeNumber: fc.integer({ min: 1, max: 4 }) }),
  },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('startRead'), name: listEndpoint }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('finishReads') }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('compare') }) },
);
type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function isLive(record: Record<string, unknown>) {
  if ('state' in record) return liveAlertStates.some((state) => state === record.state);
  if ('number' in record) return liveTicketStatuses.some((status) => status === record.status);
  return !record.removedAt;
}

/** The phone must hold every live record, and whatever else it holds must be visible and current. */
async function expectServerView({ database, helpdesk }: Workspace, phone: TestPhone) {
  const actor = await loadActor(database, helpdesk.id);
  for (const kind of recordKinds) {
    const stored = await phone.listStoredRecords(kind);
    const rows = await selectRecordsOfKind(database, actor, kind).orderBy('id').execute();
    const visible = rows.map((row) => recordSchemas[kind].parse(row));
    expect(stored).toEqual(
      visible.filter((record) => isLive(record) || stored.some(({ id }) => id === record.id)),
    );
  }
}

/** Resolves once the server has answered, with a function that delivers the answer to the app. */
function startRead(phone: TestPhone, name: Extract<Operation, { type: 'startRead' }>['name']) {
  return new Promise<() => Promise<unknown>>((resolve, reject) => {
    let isDelivered = false;
    const holdAnswer = () =>
      new Promise<void>((deliver) => {
        if (isDelivered) deliver();
        resolve(() => {
          isDelivered = true;
          deliver();
          return read;
        });
      });
    const read = phone.createCaller(holdAnswer)(name, {});
    read.catch(reject);
  });
}

/** Skips a statement that would wait for another of the open transactions. */
async function executeUnlessBlocked(client: pg.Client, statement: string) {
  try {
    await client.query(`savepoint attempt; ${statement}`);
  } catch (error) {
    if ((error as pg.DatabaseError).code !== lockNotAvailable) throw error;
    await client.query('rollback to attempt');
  }
}

async function runOperations(workspace: Workspace, clients: pg.Client[], operations: Operation[]) {
  const phone = await TestPhone.start(workspace.helpdesk);
  let pendingReads: (() => Promise<unknown>)[] = [];

  async function finishReads() {
    for (const finishRead of pendingReads.splice(0).reverse()) await finishRead();
  }

  async function compare() {
    phone.pageSize = undefined;
    // The first call may only finish a round that began earlier.
    await phone.synchronize();
    await phone.synchronize();
    await finishReads();
    await expectServerView(workspace, phone);
  }

  for (const operation of operations) {
    switch (operation.type) {
      case 'write':
        await executeUnlessBlocked(
          clients[operation.slot]!,
          writes[operation.name]!(operation.first, operation.second),
        );
        break;
      case 'commit':
      case 'rollback':
        await clients[operation.slot]!.query(`${operation.type}; begin`);
        break;
      case 'syncPage':
        phone.pageSize = operation.pageSize;
        await phone.syncNextPage();
        break;
      case 'kill':
        phone.writesUntilFailure = operation.writeNumber;
        await phone.syncNextPage().catch((error) => expect(error.message).toBe('Injected write failure'));
        pendingReads = [];
        await phone.relaunch();
        break;
      case 'startRead':
        pendingReads.push(await startRead(phone, operation.name));
        break;
      case 'finishReads':
        await finishReads();
        break;
      case 'compare':
        await compare();
    }
  }
  for (const client of clients) await client.query('commit');
  await compare();
}

test(
  'any interleaving of writes, access changes and syncs ends with the phone equal to the server',
  { timeout: 300_000 },
  async () => {
    const property = fc.asyncProperty(
      fc.array(operationArbitrary, { minLength: 150, maxLength: 200 }),
      async (operations) => {
        const workspace = await startWorkspace({ fleetSize: 11, hasBackgroundWork: false });
        const clients = Array.from(
          { length: transactionCount },
          () => new pg.Client({ ...workspace.connection, lock_timeout: 5 }),
        );
        try {
          for (const client of clients) {
            await client.connect();
            await client.query('begin');
          }
          await runOperations(workspace, clients, operations);
        } finally {
          await Promise.all(clients.map((client) => client.end()));
          await workspace.stop();
        }
      },
    );
    await fc.assert(property, { seed: 20270108, numRuns: 8, unbiased: true, endOnFailure: true });
  },
);
