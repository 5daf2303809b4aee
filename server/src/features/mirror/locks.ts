import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../../core/database/database';

/** Runs `write` in a transaction that excludes every other writer of mirrored groups and devices. */
export function writeExclusively<Result>(
  database: Database,
  write: (transaction: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext('handrail.mirror.write'))`.execute(transaction);
    return write(transaction);
  });
}

/**
 * Serializes `copyListing` between processes, from its request to its last write, so that an older listing
 * never overwrites a newer one. No transaction stays open meanwhile. `connection` holds the lock.
 */
export function copyExclusively(
  database: Database,
  listingName: 'devices' | 'users',
  copyListing: (connection: Database) => Promise<void>,
): Promise<void> {
  const lockKey = sql`hashtext(${`handrail.mirror.${listingName}`})`;
  return database.connection().execute(async (connection) => {
    await sql`select pg_advisory_lock(${lockKey})`.execute(connection);
    try {
      await copyListing(connection);
    } finally {
      await sql`select pg_advisory_unlock(${lockKey})`.execute(connection);
    }
  });
}
