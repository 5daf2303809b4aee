import {
  ApiError,
  maxTicketMessageLength,
  type EndpointResponse,
  type JobDetail,
  type ParsedInput,
} from '@handrail/contract';
import { selectRecord } from '../../core/database/recordQuery';
import type { AuthenticatedRequest } from '../../core/feature';
import { createOnce } from '../../core/idempotency';
import type { Services } from '../../core/services';
import { readJobTail } from '../jobs/readJob';
import { queueReply } from './mail/replyQueue';
import { insertMessage, selectMessages, type NewMessageRow } from './messageRows';
import { selectTickets } from './selectTickets';
import { notifyAssignee } from './ticketNotifications';
import { auditTicket, lockTicket, saveTicket } from './ticketRows';

type AddedMessage = EndpointResponse<'createTicketMessage'>;
type MessageFields = ParsedInput<'createTicketMessage'> &
  Pick<NewMessageRow, 'jobOutput' | 'isTruncated'> & { jobId?: string };

export async function addMessage(
  services: Services,
  { actor, idempotencyKey }: AuthenticatedRequest,
  { jobId, ...fields }: MessageFields,
): Promise<AddedMessage> {
  const { database, clock } = services;
  const { ticketId, kind } = fields;
  const id = await createOnce(database, idempotencyKey, async (transaction) => {
    const { status, requesterEmail } = await lockTicket(transaction, actor, ticketId);
    const now = clock.getTime();
    const messageId = await insertMessage(transaction, { ...fields, authorId: actor.id, createdAt: now });
    if (kind === 'reply' && requesterEmail)
      await queueReply(services, transaction, messageId, requesterEmail);

    const ticket = await saveTicket(transaction, ticketId, {
      status: kind === 'reply' && status === 'new' ? 'open' : status,
      updatedAt: now,
    });
    await notifyAssignee(transaction, ticket, actor.id, `has a new ${kind}`);
    await auditTicket(transaction, ticketId, {
      actorId: actor.id,
      action: `ticket.${kind}`,
      details: { messageId, jobId },
    });
    return messageId;
  });
  return {
    ticket: await selectRecord(selectTickets(database, actor), ticketId),
    message: await selectRecord(selectMessages(database, ticketId), id),
  };
}

function summarizeJob({ label, deviceName, status, exitCode, statusDetail }: JobDetail): string {
  const result = exitCode === null ? status : `${status}, exit code ${exitCode}`;
  return [`${label} on ${deviceName}: ${result}`, statusDetail].filter(Boolean).join('\n');
}

export async function addJobToTicket(
  services: Services,
  request: AuthenticatedRequest,
  { ticketId, jobId }: ParsedInput<'addJobToTicket'>,
): Promise<AddedMessage> {
  const ticket = await selectRecord(selectTickets(services.database, request.actor), ticketId);
  const job = await readJobTail(services, request.actor, jobId, maxTicketMessageLength);
  if (job.customerId !== ticket.customerId) {
    throw new ApiError(409, 'customerMismatch', "This job ran on another customer's device");
  }
  return addMessage(services, request, {
    ticketId,
    jobId,
    kind: 'note',
    body: summarizeJob(job),
    jobOutput: job.output.trimEnd() || null,
    isTruncated: job.omittedLength > 0,
  });
}
