import { uniq } from 'es-toolkit';
import type { Selectable } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import { isDeviceVisible } from '../../core/access/predicates';
import type { DatabaseTransaction, Tables } from '../../core/database/database';
import { lockDevicesById } from '../../core/database/lockDevices';
import { createNotFoundError } from '../../core/errors';

export type AlertRow = Selectable<Tables['alerts']>;

/** Locks the alerts' devices and returns the current rows. Throws 404 when any is missing or hidden. */
export async function lockAlerts(
  transaction: DatabaseTransaction,
  actor: Actor,
  alertIds: string[],
): Promise<[AlertRow, ...AlertRow[]]> {
  const query = transaction
    .selectFrom('alerts')
    .where('id', 'in', alertIds)
    .where(isDeviceVisible(actor, 'alerts'));
  const deviceIds = (await query.select('deviceId').execute()).map(({ deviceId }) => deviceId);
  await lockDevicesById(transaction, deviceIds);

  const [first, ...others] = await query.selectAll().execute();
  if (!first || 1 + others.length < uniq(alertIds).length) throw createNotFoundError();
  return [first, ...others];
}
