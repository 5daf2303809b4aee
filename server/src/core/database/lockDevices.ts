import { sql, type RawBuilder } from 'kysely';
import type { DatabaseTransaction } from './database';

/** Every writer of several devices, or of a device's alerts, locks first. The id order prevents deadlocks. */
export async function lockMatchingDevices(
  transaction: DatabaseTransaction,
  condition: RawBuilder<boolean>,
): Promise<void> {
  await sql`select from devices where ${condition} order by id for no key update`.execute(transaction);
}

export function lockDevicesById(transaction: DatabaseTransaction, deviceIds: string[]): Promise<void> {
  return lockMatchingDevices(transaction, sql`id = any(${deviceIds})`);
}
