import type { DatabaseTransaction } from './database/database';

export interface AuditEntry {
  /** Null for the server itself and for the admin command. */
  actorId: string | null;
  /** `<noun>.<verb>`, such as `note.delete`. */
  action: `${string}.${string}`;
  targetType: string;
  targetId: string | null;
  /** Never a password, token, code or link. */
  details?: Record<string, unknown>;
}

/** Takes a transaction, so that a change and its audit rows commit together. */
export async function recordAudit(transaction: DatabaseTransaction, ...entries: AuditEntry[]): Promise<void> {
  if (entries.length === 0) return;
  await transaction
    .insertInto('auditEntries')
    .values(entries.map((entry) => ({ ...entry, details: JSON.stringify(entry.details ?? {}) })))
    .execute();
}
