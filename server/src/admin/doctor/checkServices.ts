import { sql } from 'kysely';
import { withMailbox } from '../../core/imap';
import { publishToNtfy } from '../../core/ntfy';
import type { WorkspaceSettings } from '../../core/services';
import { isCodeRequired } from '../../features/auth/policy';
import { generateToken } from '../../features/auth/tokens';
import type { DiagnosticResult } from '../../fleet/records';
import { allSectionNames, readSettings } from '../../settings';
import type { AdminContext } from '../context';
import { formatCount } from '../output';
import { runCheck } from './runCheck';

const minPostgresVersion = 15;

async function inspectDatabase(context: AdminContext): Promise<string> {
  const database = await context.getDatabase();
  const { version, encoding } = await database
    .selectNoFrom([
      sql<number>`current_setting('server_version_num')::integer / 10000`.as('version'),
      sql<string>`current_setting('server_encoding')`.as('encoding'),
    ])
    .executeTakeFirstOrThrow();
  const description = `Version ${version}, encoding ${encoding}.`;
  if (version < minPostgresVersion || encoding !== 'UTF8') throw new Error(description);
  return `${description} The schema is up to date.`;
}

async function listCodeRecipients(context: AdminContext): Promise<string[]> {
  const database = await context.getDatabase();
  const accounts = await database
    .selectFrom('accounts')
    .select(['id', 'email'])
    .where('disabledAt', 'is', null)
    .execute();
  const emails = [];
  for (const { id, email } of accounts) {
    if (await isCodeRequired(database, id)) emails.push(email);
  }
  return emails;
}

async function inspectSmtp(context: AdminContext): Promise<string> {
  const { transporter } = await context.getMailer();
  await transporter.verify();
  return 'The server accepts the connection and the login.';
}

async function inspectMissingSmtp(context: AdminContext): Promise<string> {
  // The PostgreSQL check reports a database that cannot be read.
  const emails = await listCodeRecipients(context).catch(() => []);
  if (emails.length > 0)
    throw new Error(`SMTP_URL is not set, so no sign-in code can reach ${emails.join(', ')}.`);
  return 'Not set up. Invitations, sign-in codes and replies need SMTP_URL and MAIL_FROM.';
}

async function inspectImap({ imapUrl }: WorkspaceSettings): Promise<string> {
  if (!imapUrl) return 'Not set up. Tickets by e-mail need IMAP_URL.';
  return withMailbox(
    imapUrl,
    async (_client, { path, exists }) => `${path} holds ${formatCount(exists, 'message')}.`,
  ).catch((error: Error & { responseText?: string }) => {
    // imapflow's message is only "Command failed".
    throw error.responseText ? new Error(error.responseText) : error;
  });
}

async function inspectNtfy({ ntfy }: WorkspaceSettings): Promise<string> {
  if (!ntfy) return 'Not set up. Notifications that reach a closed app need NTFY_URL, or e-mail.';
  const topic = `handrail-${generateToken()}`;
  const response = await publishToNtfy(ntfy, { topic, message: 'Connection test' });
  if (!response.ok) throw new Error(`The server answered with status ${response.status}.`);
  return 'The server accepts a message on a new topic.';
}

export async function checkServices(context: AdminContext): Promise<DiagnosticResult[]> {
  const { mail, workspace } = readSettings(allSectionNames);
  const fleet = await context.getFleet();
  const results = await Promise.all([
    runCheck(
      'PostgreSQL',
      `Check that PostgreSQL ${minPostgresVersion} or later is running, and that DATABASE_URL names a UTF-8 database and its owner.`,
      () => inspectDatabase(context),
    ),
    fleet.runDiagnostics(),
    runCheck(
      'SMTP',
      'Set SMTP_URL to smtps://user:password@host (port 465) or smtp://user:password@host:587 (STARTTLS).',
      () => (mail ? inspectSmtp(context) : inspectMissingSmtp(context)),
    ),
    runCheck(
      'IMAP',
      'Set IMAP_URL to imaps://user:password@host/INBOX. Many providers need an app password and IMAP switched on.',
      () => inspectImap(workspace),
    ),
    runCheck(
      'ntfy',
      "Set NTFY_URL to the server's base address, and NTFY_TOKEN to a token that may write to the topics handrail-*.",
      () => inspectNtfy(workspace),
    ),
  ]);
  return results.flat();
}
