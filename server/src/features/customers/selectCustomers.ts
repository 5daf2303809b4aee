import type { Customer, DeviceCounts } from '@handrail/contract';
import { sql } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import type { Database } from '../../core/database/database';
import type { RecordQuery } from '../../core/database/recordQuery';
import { isCustomerVisible, isDeviceVisible } from '../../core/access/predicates';

export function selectCustomers(database: Database, actor: Actor): RecordQuery<'customers', Customer> {
  const visibleDevices = sql`devices
    where customer_id = customers.id and removed_at is null and ${isDeviceVisible(actor, 'devices')}`;
  return database
    .selectFrom('customers')
    .select(['id', 'name', 'contacts', 'version'])
    .select([
      sql<number>`(select count(*)::int from ${visibleDevices})`.as('deviceCount'),
      sql<DeviceCounts>`(select json_build_object(
        'online', count(*) filter (where status = 'online'), 'offline', count(*) filter (where status = 'offline'),
        'warning', count(*) filter (where status = 'warning'), 'critical', count(*) filter (where status = 'critical')
      ) from ${visibleDevices})`.as('deviceCounts'),
    ])
    .where(isCustomerVisible(actor, 'customers.id'));
}
