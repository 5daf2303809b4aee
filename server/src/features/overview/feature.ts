import {
  overviewListLength,
  type Device,
  type overviewEndpoints,
  type Page,
  type PageRequest,
} from '@handrail/contract';
import { sql } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import { selectPage } from '../../core/database/selectPage';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';
import { selectDevices } from '../devices/selectDevices';
import { getFleetStatus } from '../mirror/fleetStatus';
import { deviceCountsByStatus, foldCountDeltas, selectVisibleCounts } from './counts';
import { listRankedCustomers } from './listRankedCustomers';

export function createOverviewFeature({ database }: Services): Feature<typeof overviewEndpoints> {
  function listAttentionDevices(actor: Actor, page: PageRequest): Promise<Page<Device>> {
    return selectPage(selectDevices(database, actor).where('attentionKey', 'is not', null), page, {
      name: 'devices.attentionKey',
      id: 'devices.id',
    });
  }

  return {
    handlers: {
      async getOverview(_input, { actor }) {
        const firstPage = { limit: overviewListLength };
        const [counts, devices, customers, fleetStatus] = await Promise.all([
          database
            .selectFrom(selectVisibleCounts(actor).as('counts'))
            .select([
              deviceCountsByStatus.as('deviceCounts'),
              sql<number>`coalesce(sum(open_alerts), 0)::int`.as('openAlertCount'),
              sql<number>`coalesce(sum(attention), 0)::int`.as('attentionCount'),
            ])
            .executeTakeFirstOrThrow(),
          listAttentionDevices(actor, firstPage),
          listRankedCustomers(database, actor, firstPage),
          getFleetStatus({ database }),
        ]);
        return { ...counts, attentionDevices: devices.items, rankedCustomers: customers.items, fleetStatus };
      },
      listAttentionDevices: (page, { actor }) => listAttentionDevices(actor, page),
      listRankedCustomers: (page, { actor }) => listRankedCustomers(database, actor, page),
    },
    periodicTasks: [{ name: 'foldCountDeltas', intervalMs: 15_000, run: () => foldCountDeltas(database) }],
  };
}
