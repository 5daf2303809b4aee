import { subHours } from 'date-fns/subHours';
import type { ImapFlow, MailboxObject } from 'imapflow';
import { sql, type Selectable } from 'kysely';
import type { Tables } from '../../../core/database/database';
import { hashText } from '../../../core/hashing';
import { withMailbox } from '../../../core/imap';
import type { Services } from '../../../core/services';
import { maxMailBytes } from './limits';
import { buildUnreadableMail } from './parseMail';
import { receiveMail, storeMail } from './receiveMail';

type MailboxCursor = Selectable<Tables['mailboxCursors']>;

const maxAttemptCount = 5;

/** A new UIDVALIDITY voids every UID, so reading starts over. Fingerprints skip the mail that was already taken. */
async function loadCursor(
  { database, clock }: Services,
  imapUrl: string,
  { path, uidValidity }: MailboxObject,
): Promise<MailboxCursor> {
  const { username, hostname } = new URL(imapUrl);
  const mailbox = `${username}@${hostname}/${path}`;
  const start = { uidValidity: String(uidValidity), lastUid: '0', failureCount: 0 };
  await database
    .insertInto('mailboxCursors')
    .values({ ...start, mailbox, cutoffAt: subHours(clock.getTime(), 24) })
    .onConflict((conflict) =>
      conflict
        .column('mailbox')
        .doUpdateSet(start)
        .where('mailboxCursors.uidValidity', '<>', start.uidValidity),
    )
    .execute();
  return database
    .selectFrom('mailboxCursors')
    .selectAll()
    .where('mailbox', '=', mailbox)
    .executeTakeFirstOrThrow();
}

async function listNewUids(client: ImapFlow, cursor: MailboxCursor): Promise<number[]> {
  const lastUid = Number(cursor.lastUid);
  // SINCE compares whole days in the mail server's time zone, so `importMessage` applies the exact cutoff.
  const uids = await client.search(
    { uid: `${lastUid + 1}:*`, since: subHours(cursor.cutoffAt, 24) },
    { uid: true },
  );
  if (!uids) throw new Error('IMAP SEARCH failed');
  // A range that ends in "*" always includes the newest message.
  return uids.filter((uid) => uid > lastUid).sort((first, second) => first - second);
}

async function importMessage(
  services: Services,
  client: ImapFlow,
  cursor: MailboxCursor,
  uid: number,
): Promise<void> {
  const query = { internalDate: true, source: { start: 0, maxLength: maxMailBytes } };
  const message = await client.fetchOne(String(uid), query, { uid: true });
  // If someone has just removed the message, the next poll no longer lists it.
  if (!message || !message.source) throw new Error(`IMAP FETCH returned no source for UID ${uid}`);
  if (message.internalDate && new Date(message.internalDate) < new Date(cursor.cutoffAt)) return;
  await receiveMail(services, message.source);
}

/** Rethrows `error` until the message has used up its attempts. Then it is reported, so that later mail gets in. */
async function handleFailure(
  services: Services,
  cursor: MailboxCursor,
  uid: number,
  error: unknown,
): Promise<void> {
  const { mailbox, uidValidity } = cursor;
  const { failureCount } = await services.database
    .updateTable('mailboxCursors')
    .set({ failureCount: sql`failure_count + 1` })
    .where('mailbox', '=', mailbox)
    .returning('failureCount')
    .executeTakeFirstOrThrow();
  if (failureCount < maxAttemptCount) throw error;

  services.logger.error({ err: error, uid }, 'Skipping a message that cannot be taken from the mailbox');
  const description = `Its IMAP UID is ${uid}. Reading it failed ${failureCount} times.`;
  await storeMail(services, buildUnreadableMail(hashText(`${mailbox} ${uidValidity} ${uid}`), description));
}

/** Takes new mail in order of arrival. The mailbox is opened read-only, so no message or flag changes. */
export async function pollMailbox(services: Services, signal: AbortSignal): Promise<void> {
  const { imapUrl } = services.settings;
  if (!imapUrl) return;
  await withMailbox(imapUrl, async (client, mailbox) => {
    const cursor = await loadCursor(services, imapUrl, mailbox);
    for (const uid of await listNewUids(client, cursor)) {
      if (signal.aborted) return;
      await importMessage(services, client, cursor, uid).catch((error: unknown) =>
        handleFailure(services, cursor, uid, error),
      );
      await services.database
        .updateTable('mailboxCursors')
        .set({ lastUid: String(uid), failureCount: 0 })
        .where('mailbox', '=', cursor.mailbox)
        .where('uidValidity', '=', cursor.uidValidity)
        .execute();
    }
  });
}
