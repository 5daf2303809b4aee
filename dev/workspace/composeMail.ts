import type { SendMailOptions } from 'nodemailer';
import MailComposer from 'nodemailer/lib/mail-composer';

/** The raw message that a mail client would send to the support mailbox. */
export function composeMail(mail: SendMailOptions): Promise<Buffer> {
  return new MailComposer({ to: 'support@handrail.example', ...mail }).compile().build();
}
