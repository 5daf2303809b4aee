import { buffer } from 'node:stream/consumers';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';
import type { Mailer } from '../../server/src/core/services';
import { createMailer } from '../../server/src/startup/createMailer';
import { listenOnLoopback } from './ports';

export interface ReceivedMail {
  id: string;
  from: string;
  /** The envelope's recipients, separated by commas. */
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
  raw: Buffer;
  parsed: ParsedMail;
}

export interface MailSink {
  url: string;
  /** Sends to this sink over SMTP. */
  mailer: Mailer;
  /** Oldest first. */
  messages: ReceivedMail[];
  /** Refuses every recipient with `responseCode`, such as 451 or 550, until it is set to null. */
  setRejection(responseCode: number | null): void;
  stop(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it receives and relays nothing. */
export async function startMailSink(): Promise<MailSink> {
  const messages: ReceivedMail[] = [];
  let rejection: Error | null = null;

  async function storeMessage(stream: SMTPServerDataStream, { envelope }: SMTPServerSession): Promise<void> {
    const raw = await buffer(stream);
    const parsed = await simpleParser(raw);
    messages.push({
      id: String(messages.length + 1),
      from: parsed.from?.value[0]?.address ?? '',
      to: envelope.rcptTo.map(({ address }) => address).join(', '),
      subject: parsed.subject ?? '',
      text: parsed.text ?? '',
      receivedAt: new Date().toISOString(),
      raw,
      parsed,
    });
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: (_address, _session, callback) => callback(rejection),
    onData: (stream, session, callback) =>
      void storeMessage(stream, session).then(() => callback(), callback),
  });
  // A sender that is killed mid-message resets its connection.
  server.on('error', () => undefined);
  const url = `smtp://127.0.0.1:${await listenOnLoopback(server.server)}`;

  return {
    url,
    messages,
    mailer: createMailer({ smtpUrl: url, fromAddress: 'support@handrail.example' }),
    setRejection(responseCode) {
      rejection = responseCode ? Object.assign(new Error('Recipient refused'), { responseCode }) : null;
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
