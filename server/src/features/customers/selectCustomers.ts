import type { Customer, DeviceCounts } from '@handrail/contract';
import { sql } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import { isCustomerVisible } from '../../core/access/predicates';
import type { Database } from '../../core/database/database';
import type { RecordQuery } from '../../core/database/recordQuery';
import { deviceCountsByStatus, totalDeviceCount, selectVisibleCounts } from '../overview/counts';

export function selectCustomers(database: Database, actor: Actor): RecordQuery<'customers', Customer> {
  const counts = sql`${selectVisibleCounts(actor)} as counts where counts.customer_id = customers.id`;
  return database
    .selectFrom('customers')
    .select(['id', 'name', 'contacts', 'version'])
    .select([
      sql<number>`(select ${totalDeviceCount} from ${counts})`.as('deviceCount'),
      sql<DeviceCounts>`(select ${deviceCountsByStatus} from ${counts})`.as('deviceCounts'),
    ])
    .where(isCustomerVisible(actor, 'customers.id'));
}
