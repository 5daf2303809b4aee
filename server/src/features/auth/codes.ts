import { randomInt } from 'node:crypto';
import { ApiError } from '@handrail/contract';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { formatDuration } from 'date-fns/formatDuration';
import { milliseconds } from 'date-fns/milliseconds';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { Database, Tables } from '../../core/database/database';
import type { CodePurpose } from '../../core/database/tables/auth';
import { computeKeyedHash } from '../../core/hashing';
import { sendAutomaticMail, type MailServices } from '../../core/mail';
import type { Services, WorkspaceSettings } from '../../core/services';
import { codeMessages } from './codeMessages';

/** Omits 0, 1, I, L and O, which look alike. */
const alphabet = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const groupLength = 4;
const maxAttemptCount = 5;

export interface CodeServices extends MailServices, Pick<Services, 'database' | 'clock'> {
  settings: Pick<WorkspaceSettings, 'secretKey' | 'publicUrl'>;
}

interface CodeClaim {
  email: string;
  purpose: CodePurpose;
  code: string;
}

type CodeRow = Insertable<Tables['emailedCodes']>;

function generateGroup(): string {
  return Array.from({ length: groupLength }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

/** Ignores case, separators and character width. Covers `email`, so changing an address voids its codes. */
function hashCode(secretKey: string, { email, purpose, code }: CodeClaim): string {
  const characters = code
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
  return computeKeyedHash(secretKey, `code.${purpose}`, `${email}\n${characters}`);
}

export function isCodeUsable(now: Date): RawBuilder<boolean> {
  return sql`emailed_codes.attempt_count < ${maxAttemptCount} and emailed_codes.expires_at > ${now}`;
}

export function createInvalidCodeError(): ApiError {
  return new ApiError(401, 'invalidCode', 'That code is wrong or no longer works');
}

/** Mails a new code. It works once the returned row, which holds only its hash, is passed to `saveCode`. */
export async function sendCode(
  services: CodeServices,
  { id, email }: { id: string; email: string },
  messageType: keyof typeof codeMessages,
): Promise<CodeRow> {
  const { secretKey, publicUrl } = services.settings;
  const { purpose, lifetime, subject, introduction, closing } = codeMessages[messageType];
  const code = `${generateGroup()}-${generateGroup()}`;
  const details = [publicUrl && `Workspace: ${publicUrl}`, `E-mail: ${email}`, `Code: ${code}`];
  const paragraphs = [
    introduction,
    details.filter(Boolean).join('\n'),
    `The code works once, within ${formatDuration(lifetime)}. ${closing}`,
  ];
  await sendAutomaticMail(services, { to: email, subject, text: paragraphs.join('\n\n') });
  return {
    accountId: id,
    purpose,
    codeHash: hashCode(secretKey, { email, purpose, code }),
    attemptCount: 0,
    expiresAt: addMilliseconds(services.clock.getTime(), milliseconds(lifetime)),
  };
}

/** Removes the code from each message of `sendCode` that `text` quotes, because it could open the account. */
export function redactCodes(text: string): string {
  return text.replace(/\w{4}-\w{4}(?=[\s>]{1,50}The code works once)/g, '[removed]');
}

/** Replaces the account's earlier code of the same purpose. */
export async function saveCode(database: Database, row: CodeRow): Promise<void> {
  await database
    .insertInto('emailedCodes')
    .values(row)
    .onConflict((conflict) => conflict.columns(['accountId', 'purpose']).doUpdateSet(row))
    .execute();
}

/**
 * Uses the code up and returns its account's id, or null when the code is not valid. Within a transaction,
 * the caller must commit after null too, or the attempt is not counted.
 */
export async function consumeCode(
  { database, clock, settings }: Pick<CodeServices, 'database' | 'clock' | 'settings'>,
  claim: CodeClaim,
): Promise<string | null> {
  const attempt = await database
    .updateTable('emailedCodes')
    .from('accounts')
    .set((update) => ({ attemptCount: update('attemptCount', '+', 1) }))
    .whereRef('accounts.id', '=', 'accountId')
    .where('email', '=', claim.email)
    .where('disabledAt', 'is', null)
    .where('purpose', '=', claim.purpose)
    .where(isCodeUsable(clock.getTime()))
    .returning('accountId')
    .executeTakeFirst();
  if (!attempt) return null;

  const consumed = await database
    .deleteFrom('emailedCodes')
    .where('accountId', '=', attempt.accountId)
    .where('codeHash', '=', hashCode(settings.secretKey, claim))
    .returning('accountId')
    .executeTakeFirst();
  return consumed?.accountId ?? null;
}
