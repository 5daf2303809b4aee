import { ApiError, type DeviceMonitoringSettings, type ParsedInput } from '@handrail/contract';
import type { Actor } from '../../core/access/Actor';
import { authorizeDevice } from '../../core/access/authorize';
import { recordAudit } from '../../core/audit';
import { enqueueTask } from '../../core/background/queue';
import type { DatabaseTransaction } from '../../core/database/database';
import { lockDevicesById } from '../../core/database/lockDevices';
import { matchesFilter } from '../../core/database/matchesFilter';
import type { Services } from '../../core/services';
import { evaluateDevices } from '../alerts/evaluateDevices';
import { loadDeviceMonitoring } from './loadMonitoring';

const maxWatchedServices = 50;

export async function updateDeviceWatch(
  services: Services,
  actor: Actor,
  { id, isWatched }: ParsedInput<'updateDeviceWatch'>,
): Promise<DeviceMonitoringSettings> {
  const device = await authorizeDevice(services.database, actor, id);
  await services.database.transaction().execute(async (transaction) => {
    await lockDevicesById(transaction, [id]);
    await transaction
      .insertInto('deviceWatches')
      .values({ deviceId: id, isWatched })
      .onConflict((conflict) => conflict.column('deviceId').doUpdateSet({ isWatched }))
      .execute();
    await recordAudit(transaction, {
      actorId: actor.id,
      action: isWatched ? 'device.watch' : 'device.unwatch',
      targetType: 'device',
      targetId: id,
    });
    await evaluateDevices(transaction, [id], services.clock.getTime());
  });
  return loadDeviceMonitoring(services, device);
}

async function assertWatchCount(transaction: DatabaseTransaction, deviceId: string): Promise<void> {
  const watches = await transaction
    .selectFrom('serviceWatches')
    .select('name')
    .where('deviceId', '=', deviceId)
    .execute();
  if (watches.length > maxWatchedServices) {
    throw new ApiError(
      409,
      'tooManyWatches',
      `You can watch at most ${maxWatchedServices} services on a device`,
    );
  }
}

export async function updateServiceWatch(
  services: Services,
  actor: Actor,
  { id: deviceId, serviceName: name, displayName, isWatched }: ParsedInput<'updateServiceWatch'>,
): Promise<DeviceMonitoringSettings> {
  const device = await authorizeDevice(services.database, actor, deviceId, 'inspect');
  const now = services.clock.getTime();
  await services.database.transaction().execute(async (transaction) => {
    await lockDevicesById(transaction, [deviceId]);
    if (isWatched) {
      await transaction
        .insertInto('serviceWatches')
        .values({ deviceId, name, displayName: displayName || name, checkedAt: now })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      await assertWatchCount(transaction, deviceId);
      await enqueueTask(transaction, 'checkDevice', { deviceId }, { key: `checkDevice:${deviceId}` });
    } else {
      await transaction.deleteFrom('serviceWatches').where(matchesFilter({ deviceId, name })).execute();
      await evaluateDevices(transaction, [deviceId], now);
    }
    await recordAudit(transaction, {
      actorId: actor.id,
      action: isWatched ? 'service.watch' : 'service.unwatch',
      targetType: 'device',
      targetId: deviceId,
      details: { serviceName: name },
    });
  });
  return loadDeviceMonitoring(services, device);
}
