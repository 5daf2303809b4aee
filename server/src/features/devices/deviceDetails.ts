import { foldText } from '@handrail/contract';
import { orderBy, sortBy } from 'es-toolkit';
import { authorizeDevice } from '../../core/access/authorize';
import type { Handlers } from '../../core/feature';
import type { Services } from '../../core/services';
import { saveSerialNumbers } from '../mirror/serialNumbers';
import { readSnapshot } from './readSnapshot';

type DetailHandlers = Pick<Handlers, 'listInventory' | 'listSoftware' | 'listServices' | 'listProcesses'>;

function sortByName<Item extends { name: string; displayName?: string | null }>(items: Item[]): Item[] {
  const entries = items.map((item) => ({ item, sortName: foldText(item.displayName ?? item.name) }));
  return sortBy(entries, ['sortName']).map(({ item }) => item);
}

/** The endpoints that read from the device itself. Each answers with one complete page. */
export function createDetailHandlers(services: Services): DetailHandlers {
  const { database, fleet } = services;
  return {
    async listInventory({ id }, { actor }) {
      const device = await authorizeDevice(database, actor, id, 'readInventory');
      return readSnapshot(services, device, 'inventory', async () => {
        const { serialNumber, items } = await fleet.readInventory(device.fleetId);
        if (serialNumber && serialNumber !== device.serialNumber) {
          await saveSerialNumbers(database, [{ deviceId: id, serialNumber }]);
        }
        return items;
      });
    },
    async listSoftware({ id }, { actor }) {
      const device = await authorizeDevice(database, actor, id, 'readSoftware');
      const snapshot = await readSnapshot(services, device, 'software', () =>
        fleet.readSoftware(device.fleetId),
      );
      return { ...snapshot, items: sortByName(snapshot.items) };
    },
    async listServices({ id }, { actor }) {
      const device = await authorizeDevice(database, actor, id, 'inspect');
      const snapshot = await readSnapshot(services, device, 'services', () =>
        fleet.readServices(device.fleetId),
      );
      return { ...snapshot, items: sortByName(snapshot.items) };
    },
    async listProcesses({ id }, { actor }) {
      const device = await authorizeDevice(database, actor, id, 'inspect');
      const items = orderBy(
        await fleet.readProcesses(device.fleetId),
        [({ cpuPct }) => cpuPct ?? 0, ({ memoryBytes }) => memoryBytes ?? 0],
        ['desc', 'desc'],
      );
      return { items, nextCursor: null };
    },
  };
}
