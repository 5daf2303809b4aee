import { ImapFlow, type MailboxObject } from 'imapflow';
import { getCredentials, getHost, isLoopback } from './serverUrls';

/** Connects to the mailbox that `imapUrl` names, opens it read-only, runs `useMailbox` and disconnects. */
export async function withMailbox<Result>(
  imapUrl: string,
  useMailbox: (client: ImapFlow, mailbox: MailboxObject) => Promise<Result>,
): Promise<Result> {
  const url = new URL(imapUrl);
  const secure = url.protocol === 'imaps:';
  const client = new ImapFlow({
    host: getHost(url),
    port: Number(url.port) || (secure ? 993 : 143),
    secure,
    // True fails when the server offers no STARTTLS; the default would send the password in clear.
    doSTARTTLS: !secure && !isLoopback(url),
    auth: getCredentials(url),
    logger: false,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 60_000,
  });
  // The pending command rejects with the same failure.
  client.on('error', () => undefined);
  try {
    await client.connect();
    const path = decodeURIComponent(url.pathname.slice(1)) || 'INBOX';
    return await useMailbox(client, await client.mailboxOpen(path, { readOnly: true }));
  } finally {
    client.close();
  }
}
