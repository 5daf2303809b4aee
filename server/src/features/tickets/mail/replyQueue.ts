import { ApiError, type ParsedInput, type TicketMessage } from '@handrail/contract';
import { subMinutes } from 'date-fns/subMinutes';
import type { Actor } from '../../../core/access/Actor';
import { enqueueTask } from '../../../core/background/queue';
import type { Database, DatabaseTransaction } from '../../../core/database/database';
import { selectRecord } from '../../../core/database/recordQuery';
import { requireMailer } from '../../../core/mail';
import type { Services } from '../../../core/services';
import { selectMessages } from '../messageRows';
import { notifyOfFailedReply } from '../ticketNotifications';
import { auditTicket, lockTicket, lockTicketById } from '../ticketRows';

export const sendReplyTaskName = 'sendTicketReply';

/** Far longer than the SMTP timeouts let an attempt last. */
const stalledAfterMinutes = 5;

function enqueueReply(database: Database, messageId: string): Promise<void> {
  return enqueueTask(
    database,
    sendReplyTaskName,
    { messageId },
    { key: `${sendReplyTaskName}:${messageId}` },
  );
}

/** Throws 409 when the workspace has no mail settings. */
export async function queueReply(
  services: Services,
  transaction: DatabaseTransaction,
  messageId: string,
  email: string,
): Promise<void> {
  requireMailer(services);
  const now = services.clock.getTime();
  await transaction
    .updateTable('ticketMessages')
    .set({ email, deliveryState: 'pending', deliveryError: null, queuedAt: now, attemptedAt: now })
    .where('id', '=', messageId)
    .execute();
  await enqueueReply(transaction, messageId);
}

/** Caps the queue's exponential backoff, so that a reply goes out within minutes of the mail server's return. */
export async function requeueStalledReplies({ database, clock }: Services): Promise<void> {
  const replies = await database
    .selectFrom('ticketMessages')
    .select('id')
    .where('deliveryState', '=', 'pending')
    .where('attemptedAt', '<', subMinutes(clock.getTime(), stalledAfterMinutes).toISOString())
    .execute();
  for (const { id } of replies) await enqueueReply(database, id);
}

export async function markReplyFailed(
  transaction: DatabaseTransaction,
  { id, ticketId }: { id: string; ticketId: string },
  deliveryError: string,
  now: Date,
): Promise<void> {
  const ticket = await lockTicketById(transaction, ticketId);
  const reply = await transaction
    .updateTable('ticketMessages')
    .set({ deliveryState: 'failed', deliveryError })
    .where('id', '=', id)
    .where('deliveryState', '<>', 'failed')
    .returning('authorId')
    .executeTakeFirst();
  if (!reply) return;
  await notifyOfFailedReply(transaction, ticket, reply.authorId, now);
  await auditTicket(transaction, ticketId, {
    actorId: null,
    action: 'ticket.failReply',
    details: { messageId: id },
  });
}

export function resendReply(
  services: Services,
  actor: Actor,
  { ticketId, id }: ParsedInput<'resendTicketReply'>,
): Promise<TicketMessage> {
  return services.database.transaction().execute(async (transaction) => {
    const { requesterEmail } = await lockTicket(transaction, actor, ticketId);
    const { deliveryState } = await selectRecord(selectMessages(transaction, ticketId), id);
    if (deliveryState !== 'failed') {
      throw new ApiError(409, 'replyNotFailed', "Only a reply that wasn't delivered can be sent again");
    }
    if (!requesterEmail) throw new ApiError(409, 'noRequester', 'Add a requester to this ticket first');

    await queueReply(services, transaction, id, requesterEmail);
    await auditTicket(transaction, ticketId, {
      actorId: actor.id,
      action: 'ticket.resendReply',
      details: { messageId: id },
    });
    return selectRecord(selectMessages(transaction, ticketId), id);
  });
}
