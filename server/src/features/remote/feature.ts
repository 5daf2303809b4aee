import type { remoteEndpoints } from '@handrail/contract';
import { authorizeDevice } from '../../core/access/authorize';
import { recordAudit } from '../../core/audit';
import { selectRecord } from '../../core/database/recordQuery';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';
import { selectDevices } from '../devices/selectDevices';
import { createRemoteSession } from './createRemoteSession';
import { reviewGuestLinks } from './guestLinks';
import { discoverRemoteIds, saveRemoteId } from './remoteIds';

export function createRemoteFeature(services: Services): Feature<typeof remoteEndpoints> {
  const { database, clock } = services;
  return {
    handlers: {
      createRemoteSession: (input, caller) => createRemoteSession(services, caller, input),
      setRemoteId: ({ id, remoteId }, { actor }) =>
        database.transaction().execute(async (transaction) => {
          await authorizeDevice(transaction, actor, id, 'controlDesktop');
          await saveRemoteId(transaction, {
            deviceId: id,
            remoteId,
            checkedAt: clock.getTime(),
            source: 'admin',
          });
          await recordAudit(transaction, {
            actorId: actor.id,
            action: 'device.setRemoteId',
            targetType: 'device',
            targetId: id,
            details: { remoteId },
          });
          return selectRecord(selectDevices(transaction, actor), id);
        }),
    },
    periodicTasks: [
      { name: 'reviewGuestLinks', intervalMs: 2000, run: () => reviewGuestLinks(services) },
      {
        name: 'discoverRemoteIds',
        intervalMs: 120_000,
        run: (signal) => discoverRemoteIds(services, signal),
      },
    ],
  };
}
