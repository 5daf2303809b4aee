import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { NotNull, Selectable } from 'kysely';
import type { SendMailOptions } from 'nodemailer';
import { z } from 'zod';
import type { Tables } from '../../../core/database/database';
import { selectRecord } from '../../../core/database/recordQuery';
import { requireMailer } from '../../../core/mail';
import type { Services } from '../../../core/services';
import { cleanLine } from '../cleanText';
import { selectMessages } from '../messageRows';
import { maxDeliveryErrorLength, maxReferenceCount } from './limits';
import { buildReplyMailId } from './replyMailIds';
import { markReplyFailed } from './replyQueue';

type PendingReply = Selectable<Tables['ticketMessages']> & { email: string; queuedAt: string };

const retryPeriodMinutes = 240;
const payloadSchema = z.object({ messageId: z.string() });
const smtpRefusalSchema = z.object({ responseCode: z.number(), response: z.string() });

/** The Message-IDs of the mail exchanged with the recipient before `reply`, oldest first. */
async function listReferences(
  { database, settings }: Services,
  reply: PendingReply,
  fromAddress: string,
): Promise<string[]> {
  const messages = await database
    .selectFrom('ticketMessages')
    .select(['id', 'ticketId', 'kind', 'mailId', 'createdAt'])
    .where('ticketId', '=', reply.ticketId)
    .where('email', '=', reply.email)
    .where('id', '<', reply.id)
    .orderBy('id', 'desc')
    .limit(maxReferenceCount)
    .execute();
  return messages
    .reverse()
    .flatMap((message) =>
      message.kind === 'reply'
        ? buildReplyMailId(settings.secretKey, message, fromAddress)
        : (message.mailId ?? []),
    );
}

/** The mail holds the reply's own text and nothing else from the thread. */
async function buildMail(services: Services, reply: PendingReply): Promise<SendMailOptions> {
  const { database, settings } = services;
  const { fromAddress } = requireMailer(services);
  const ticket = await selectRecord(
    database.selectFrom('tickets').select(['number', 'subject']),
    reply.ticketId,
  );
  const { authorName } = await selectRecord(selectMessages(database, reply.ticketId), reply.id);
  const references = await listReferences(services, reply, fromAddress);
  const needsPrefix = references.length > 0 && !/^re:/i.test(ticket.subject);
  return {
    from: { name: authorName, address: fromAddress },
    to: { name: '', address: reply.email },
    // Some mail clients start a new conversation when the subject changes, so the number is in the signature.
    subject: needsPrefix ? `Re: ${ticket.subject}` : ticket.subject,
    text: `${reply.body}\n\n-- \n${authorName}\nTicket #${ticket.number}\n`,
    messageId: buildReplyMailId(settings.secretKey, reply, fromAddress),
    inReplyTo: references.at(-1),
    references,
  };
}

/** Rethrows `error` when the queue should try again. */
async function handleFailure(
  { database, clock, logger }: Services,
  reply: PendingReply,
  error: unknown,
): Promise<void> {
  logger.warn({ err: error, messageId: reply.id }, 'Sending a ticket reply failed');
  const refusal = smtpRefusalSchema.safeParse(error).data;
  const deliveryError = refusal
    ? cleanLine(`The mail server answered: ${refusal.response}`, maxDeliveryErrorLength)
    : "The mail server can't be reached";
  const now = clock.getTime();
  const isPermanent = refusal !== undefined && refusal.responseCode >= 500;
  if (isPermanent || differenceInMinutes(now, reply.queuedAt) >= retryPeriodMinutes) {
    return database
      .transaction()
      .execute((transaction) => markReplyFailed(transaction, reply, deliveryError, now));
  }
  await database.updateTable('ticketMessages').set({ deliveryError }).where('id', '=', reply.id).execute();
  throw error;
}

/** One attempt. After a crash between sending and recording, the mail goes out again with the same Message-ID. */
export async function sendReply(services: Services, payload: unknown): Promise<void> {
  const pendingReplyUpdate = services.database
    .updateTable('ticketMessages')
    .where('id', '=', payloadSchema.parse(payload).messageId)
    .where('deliveryState', '=', 'pending');
  const reply = await pendingReplyUpdate
    .set({ attemptedAt: services.clock.getTime() })
    .returningAll()
    .$narrowType<{ email: NotNull; queuedAt: NotNull }>()
    .executeTakeFirst();
  if (!reply) return;

  try {
    await requireMailer(services).transporter.sendMail(await buildMail(services, reply));
  } catch (error) {
    return handleFailure(services, reply, error);
  }
  await pendingReplyUpdate.set({ deliveryState: 'sent', deliveryError: null }).execute();
}
