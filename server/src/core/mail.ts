import { randomUUID } from 'node:crypto';
import { ApiError } from '@handrail/contract';
import type { Mailer, Services } from './services';

export function createMailNotConfiguredError(): ApiError {
  return new ApiError(409, 'mailNotConfigured', 'This needs e-mail, and the workspace has no mail settings');
}

export function requireMailer({ mailer }: Pick<Services, 'mailer'>): Mailer {
  if (mailer) return mailer;
  throw createMailNotConfiguredError();
}

export type MailServices = Pick<Services, 'mailer' | 'logger'>;

function reportMailFailure({ logger }: MailServices, cause: unknown): never {
  logger.error({ err: cause }, 'The SMTP server is unreachable or refused the message');
  const error = new ApiError(502, 'mailFailed', "The workspace can't send e-mail right now");
  throw Object.assign(error, { cause });
}

export function buildMailId(localPart: string, fromAddress: string): string {
  return `<${localPart}${fromAddress.slice(fromAddress.lastIndexOf('@'))}>`;
}

/** Whether `mailId` has the form that `sendAutomaticMail` gives a Message-ID. */
export function isAutomaticMailId(mailId: string): boolean {
  return mailId.startsWith('<handrail.automatic.');
}

/** Mails a code or a notification to an account. It bypasses the queue, so that no code is stored. */
export async function sendAutomaticMail(
  services: MailServices,
  message: { to: string; subject: string; text: string; priority?: 'high' | 'normal' },
): Promise<void> {
  const { transporter, fromAddress } = requireMailer(services);
  await transporter
    .sendMail({
      ...message,
      from: { name: 'Handrail', address: fromAddress },
      messageId: buildMailId(`handrail.automatic.${randomUUID()}`, fromAddress),
      // A reply to the support mailbox would quote the message into a ticket.
      replyTo: message.to,
      headers: { 'Auto-Submitted': 'auto-generated', 'X-Auto-Response-Suppress': 'All' },
    })
    .catch((error: unknown) => reportMailFailure(services, error));
}

/** A sign-in code that cannot be delivered would lock people out. */
export async function assertCanSendMail(services: MailServices): Promise<void> {
  await requireMailer(services)
    .transporter.verify()
    .catch((error: unknown) => reportMailFailure(services, error));
}
