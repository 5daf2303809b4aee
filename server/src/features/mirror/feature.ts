import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';
import { getFleetStatus, renewFleetStatus } from './fleetStatus';
import { followFleetEvents } from './followFleetEvents';
import { reconcileFleet } from './reconcileFleet';
import { refreshFleetUsers } from './refreshFleetUsers';
import { collectSerialNumbers } from './serialNumbers';

/** Keeps a copy of the fleet's groups, devices, users and rights in the database. It has no endpoints. */
export function createMirrorFeature(services: Services): Feature<unknown> {
  return {
    handlers: {},
    startAsLeader: () => followFleetEvents(services),
    periodicTasks: [
      { name: 'reconcileFleet', intervalMs: 300_000, run: (signal) => reconcileFleet(services, signal) },
      {
        name: 'retryUnreachableFleet',
        intervalMs: 15_000,
        async run(signal) {
          const { reachable } = await getFleetStatus(services);
          if (!reachable) await reconcileFleet(services, signal);
        },
      },
      {
        name: 'refreshFleetUsers',
        // A lost right must take effect within a minute, even when its event is missed.
        intervalMs: 25_000,
        async run() {
          await refreshFleetUsers(services);
          await renewFleetStatus(services);
        },
      },
      {
        name: 'collectSerialNumbers',
        intervalMs: 600_000,
        run: (signal) => collectSerialNumbers(services, signal),
      },
    ],
  };
}
