import type { deviceEndpoints } from '@handrail/contract';
import { millisecondsInMinute } from 'date-fns/constants';
import { matchesFilter } from '../../core/database/matchesFilter';
import { selectRecord } from '../../core/database/recordQuery';
import { selectPage } from '../../core/database/selectPage';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';
import { searchRecords } from '../search/searchRecords';
import { collectSnapshots } from './collectSnapshots';
import { createDetailHandlers } from './deviceDetails';
import { selectDevices } from './selectDevices';

export function createDevicesFeature(services: Services): Feature<typeof deviceEndpoints> {
  const { database } = services;
  return {
    handlers: {
      ...createDetailHandlers(services),
      listDevices: ({ query, customerId, status, ...page }, { actor }) =>
        query
          ? searchRecords(database, actor, 'device', { ...page, query, filter: { customerId, status } })
          : selectPage(
              selectDevices(database, actor).where(matchesFilter({ customerId, status, removedAt: null })),
              page,
              { name: 'devices.sortName', id: 'devices.id' },
            ),
      getDevice: ({ id }, { actor }) => selectRecord(selectDevices(database, actor), id),
    },
    periodicTasks: [
      {
        name: 'collectSnapshots',
        intervalMs: 15 * millisecondsInMinute,
        run: (signal) => collectSnapshots(services, signal),
      },
    ],
  };
}
