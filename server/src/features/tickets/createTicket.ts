import { maxTicketSubjectLength, type ParsedInput } from '@handrail/contract';
import { sql } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import { authorizeCustomer, authorizeDevice } from '../../core/access/authorize';
import type { DatabaseTransaction } from '../../core/database/database';
import { lockDevicesById } from '../../core/database/lockDevices';
import { createValidationError } from '../../core/errors';
import type { AuthenticatedRequest } from '../../core/feature';
import { createOnce } from '../../core/idempotency';
import type { Services } from '../../core/services';
import { lockAlerts } from '../alerts/lockAlerts';
import { findContactName } from '../customers/senders';
import { assertAssignable } from './assignees';
import { cleanLine } from './cleanText';
import { insertMessage } from './messageRows';
import { selectTickets } from './selectTickets';
import { notifyAssignee } from './ticketNotifications';
import { auditTicket, insertTicket, type NewTicketRow } from './ticketRows';

async function openTicket(
  transaction: DatabaseTransaction,
  actor: Actor,
  fields: NewTicketRow,
): Promise<string> {
  if (fields.assigneeId) await assertAssignable(transaction, fields.customerId, fields.assigneeId);
  const ticket = await insertTicket(transaction, fields);
  const { customerId, deviceId, alertId, assigneeId } = ticket;
  await auditTicket(transaction, ticket.id, {
    actorId: actor.id,
    action: 'ticket.create',
    details: { customerId, deviceId, alertId, assigneeId },
  });
  await notifyAssignee(transaction, ticket, actor.id, 'was assigned to you');
  return ticket.id;
}

/** Returns the ticket's id. */
export function createTicket(
  { database, clock }: Services,
  { actor, idempotencyKey }: AuthenticatedRequest,
  { details, ...fields }: ParsedInput<'createTicket'>,
): Promise<string> {
  const { customerId, deviceId, requesterEmail } = fields;
  authorizeCustomer(actor, customerId);
  return createOnce(database, idempotencyKey, async (transaction) => {
    if (deviceId) await lockDevicesById(transaction, [deviceId]);
    const device = deviceId ? await authorizeDevice(transaction, actor, deviceId) : null;
    if (device && device.customerId !== customerId) {
      throw createValidationError({ field: 'deviceId', message: 'This device belongs to another customer' });
    }

    const createdAt = clock.getTime();
    const ticketId = await openTicket(transaction, actor, {
      ...fields,
      groupId: device?.groupId,
      requesterName: await findContactName(transaction, customerId, requesterEmail),
      createdAt,
    });
    if (details) {
      await insertMessage(transaction, {
        ticketId,
        kind: 'note',
        authorId: actor.id,
        body: details,
        createdAt,
      });
    }
    return ticketId;
  });
}

/** Returns the ticket's id. Concurrent calls wait for the alert's lock, and so get the same ticket. */
export function createAlertTicket(
  { database, clock }: Services,
  { actor, idempotencyKey }: AuthenticatedRequest,
  alertId: string,
): Promise<string> {
  return createOnce(database, idempotencyKey, async (transaction) => {
    const [alert] = await lockAlerts(transaction, actor, [alertId]);
    const existing = await selectTickets(transaction, actor)
      .where('alertId', '=', alertId)
      .executeTakeFirst();
    if (existing) return existing.id;

    // A hidden ticket may hold the link: it stayed with its customer when the device moved to another.
    await transaction.updateTable('tickets').set({ alertId: null }).where('alertId', '=', alertId).execute();
    // The update makes phones synchronize the alert's `ticketId`.
    await transaction
      .updateTable('alerts')
      .set({ version: sql`version + 1` })
      .where('id', '=', alertId)
      .execute();

    const device = await authorizeDevice(transaction, actor, alert.deviceId);
    return openTicket(transaction, actor, {
      alertId,
      customerId: device.customerId,
      deviceId: device.id,
      groupId: device.groupId,
      subject: cleanLine(`${device.name}: ${alert.title}`, maxTicketSubjectLength),
      status: 'open',
      priority: alert.severity === 'critical' ? 'high' : 'normal',
      assigneeId: actor.id,
      createdAt: clock.getTime(),
    });
  });
}
