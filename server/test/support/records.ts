import { buildSearchText } from '@handrail/contract';
import type { Insertable } from 'kysely';
import type { Tables } from '../../src/core/database/database';
import type { TestDevice, Workspace } from './workspace';

// For tests that need a record with given values, and not the behaviour of the feature that creates it.

type Fields<Table extends keyof Tables> = Partial<Insertable<Tables[Table]>>;

/** Far above the numbers that the server hands out. */
let lastTicketNumber = 9_000_000;

export function insertAlert(
  { database, clock }: Workspace,
  device: TestDevice,
  fields: Fields<'alerts'> = {},
) {
  const { title = 'CPU is high' } = fields;
  return database
    .insertInto('alerts')
    .values({
      deviceId: device.id,
      groupId: device.groupId,
      cause: 'cpu',
      severity: 'warning',
      title,
      createdAt: clock.getTime(),
      searchText: buildSearchText('alert', { title, deviceName: device.name }),
      ...fields,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function insertJob(
  { database, clock, technician }: Workspace,
  device: TestDevice,
  fields: Fields<'jobs'> = {},
) {
  const { label = 'Flush DNS' } = fields;
  return database
    .insertInto('jobs')
    .values({
      deviceId: device.id,
      groupId: device.groupId,
      authorId: technician.id,
      actionKey: 'flushDns',
      label,
      status: 'succeeded',
      createdAt: clock.getTime(),
      searchText: buildSearchText('job', { label, deviceName: device.name }),
      ...fields,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function insertTicket(
  { database, clock }: Workspace,
  device: TestDevice,
  fields: Fields<'tickets'> = {},
) {
  const { subject = 'Cannot print', number = ++lastTicketNumber } = fields;
  return database
    .insertInto('tickets')
    .values({
      deviceId: device.id,
      groupId: device.groupId,
      customerId: device.customerId,
      number,
      subject,
      createdAt: clock.getTime(),
      updatedAt: clock.getTime(),
      searchText: buildSearchText('ticket', { subject, number }),
      ...fields,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
