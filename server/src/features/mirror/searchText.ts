import { buildSearchText, foldText } from '@handrail/contract';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../core/database/database';
import { lookUpName } from '../../core/database/lookups';

/** Call it after changing a searched field of the devices, or their customer's name. Writes only differences. */
export async function refreshDeviceSearchText(
  transaction: DatabaseTransaction,
  scope: { deviceIds: string[] } | { customerId: string },
): Promise<void> {
  const devices = await transaction
    .selectFrom('devices')
    .select(['id', 'searchText', 'name', 'ipAddress', 'serialNumber', 'signedInUser', 'remoteId'])
    .select(lookUpName('customers', 'devices.customerId').as('customerName'))
    .where(
      'deviceIds' in scope
        ? sql<boolean>`id = any(${scope.deviceIds})`
        : sql<boolean>`customer_id = ${scope.customerId}`,
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const changes = devices.flatMap((device) => {
    const text = buildSearchText('device', device);
    return text === device.searchText ? [] : { id: device.id, text };
  });
  if (changes.length === 0) return;
  await sql`update devices set search_text = change.text
    from json_to_recordset(${JSON.stringify(changes)}) as change (id bigint, text text)
    where devices.id = change.id`.execute(transaction);
}

/** Alerts and jobs are searched by their device's name. Tickets only show it, so phones must fetch them again. */
export async function propagateDeviceName(
  transaction: DatabaseTransaction,
  device: { id: string; name: string },
): Promise<void> {
  const searchText = sql<string>`split_part(search_text, chr(10), 1) || chr(10) || ${foldText(device.name)}`;
  await transaction.updateTable('alerts').set({ searchText }).where('deviceId', '=', device.id).execute();
  await transaction.updateTable('jobs').set({ searchText }).where('deviceId', '=', device.id).execute();
  await transaction
    .updateTable('tickets')
    .set({ deviceId: device.id })
    .where('deviceId', '=', device.id)
    .execute();
}
