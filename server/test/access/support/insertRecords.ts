import { randomUUID } from 'node:crypto';
import { buildSearchText } from '@handrail/contract';
import { sql, type Insertable } from 'kysely';
import type { Tables } from '../../../src/core/database/database';
import { createSession } from '../../../src/features/auth/createSession';
import { insertAlert, insertJob, insertTicket } from '../../support/records';
import type { TestAccount } from '../../support/testAccount';
import type { TestDevice, Workspace } from '../../support/workspace';

export interface Records {
  owner: TestAccount;
  /** By the `idKind` of an input field. */
  ids: Record<string, string>;
}

/**
 * One new record of each kind on `device`, whose texts name the device and its customer.
 * `owner` wrote, received or starred each of them, so only the access rule can hide them from `owner`.
 */
export async function insertRecords(
  workspace: Workspace,
  device: TestDevice,
  owner: TestAccount,
): Promise<Records> {
  const { database, clock } = workspace;
  const { id: deviceId, groupId } = device;
  const text = `Record of ${device.name} at ${device.customerName}`;
  const createdAt = clock.getTime();

  async function insertRow<Table extends keyof Tables>(table: Table, row: Insertable<Tables[Table]>) {
    const query = database
      .insertInto(table)
      .values(row)
      .returning(sql<string>`id`.as('id'));
    return (await query.executeTakeFirstOrThrow()).id;
  }

  const alert = await insertAlert(workspace, device, { title: text, subject: randomUUID() });
  const ticket = await insertTicket(workspace, device, {
    subject: `Record at ${device.customerName}`,
    alertId: alert.id,
    assigneeId: owner.id,
  });
  const batchId = await insertRow('batches', { skipReasons: '{}' });
  const job = await insertJob(workspace, device, {
    label: text,
    authorId: owner.id,
    batchId,
    status: 'cancelled',
  });
  await database
    .insertInto('favorites')
    .values({ accountId: owner.id, deviceId, addedAt: createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await createSession(database, { accountId: owner.id, phoneName: null, now: createdAt, days: 1 });
  const session = await database
    .selectFrom('sessions')
    .select('id')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();

  const ids = {
    device: deviceId,
    target: deviceId,
    deviceGroup: groupId,
    customer: device.customerId,
    assignee: owner.id,
    session: session.id,
    alert: alert.id,
    ticket: ticket.id,
    batch: batchId,
    job: job.id,
    message: await insertRow('ticketMessages', {
      ticketId: ticket.id,
      kind: 'note',
      authorId: owner.id,
      body: text,
      createdAt,
    }),
    note: await insertRow('notes', {
      deviceId,
      authorId: owner.id,
      body: text,
      createdAt,
      updatedAt: createdAt,
    }),
    notification: await insertRow('notifications', {
      accountId: owner.id,
      title: text,
      body: '',
      searchText: buildSearchText('notification', { title: text, body: '' }),
      severity: 'warning',
      targetType: 'device',
      targetId: deviceId,
      deviceId,
      groupId,
      createdAt,
    }),
    script: await insertRow('scripts', {
      name: randomUUID(),
      description: '',
      shell: 'powershell',
      supportedOs: ['windows'],
      source: 'hostname',
      parameters: '[]',
      timeoutSeconds: 60,
      destructive: false,
      updatedAt: createdAt,
    }),
  };
  return { owner, ids };
}
