import { activeJobStatuses, type BatchPreview } from '@handrail/contract';
import { countBy, sortBy, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import { isDeviceVisible } from '../../core/access/predicates';
import type { Database } from '../../core/database/database';
import { lookUpName } from '../../core/database/lookups';
import { matchesFilter } from '../../core/database/matchesFilter';
import { createNotFoundError } from '../../core/errors';
import { conflictMessages, findConflict, isActionPermitted } from '../actions/eligibility';
import type { ActionPlan } from '../actions/planAction';

/** Throws 404 when any of the devices is missing or hidden from the actor. */
export async function previewBatch(
  database: Database,
  actor: Actor,
  plan: ActionPlan,
  deviceIds: readonly string[],
): Promise<BatchPreview> {
  const { actionKey, parameters } = plan;
  const isDuplicate = matchesFilter({
    actionKey,
    parameters: JSON.stringify(parameters),
    status: activeJobStatuses,
  });
  const rows = await database
    .selectFrom('devices')
    .select(['id', 'groupId', 'customerId', 'name', 'platform', 'online', 'removedAt', 'signedInUser'])
    .select([
      lookUpName('customers', 'devices.customerId').as('customerName'),
      sql<boolean>`exists (select from jobs where device_id = devices.id and ${isDuplicate})`.as(
        'hasDuplicate',
      ),
    ])
    .where('id', 'in', deviceIds)
    .where(isDeviceVisible(actor, 'devices'))
    .orderBy('sortName')
    .execute();
  if (rows.length < new Set(deviceIds).size) throw createNotFoundError();

  function findSkipReason(device: (typeof rows)[number]): string | null {
    if (!isActionPermitted(actor, device, actionKey)) return "You don't have permission on the device";
    const conflict = device.hasDuplicate ? 'duplicateJob' : findConflict(device, plan);
    return conflict && conflictMessages[conflict];
  }

  const targets = rows.filter((device) => !findSkipReason(device));
  const deviceCounts = countBy(targets, ({ customerId }) => customerId);
  const customers = uniqBy(targets, ({ customerId }) => customerId).map(({ customerId, customerName }) => ({
    id: customerId,
    name: customerName,
    deviceCount: deviceCounts[customerId] ?? 0,
  }));
  return {
    deviceIds: targets.map(({ id }) => id),
    customers: sortBy(customers, ['name']),
    signedInCount: targets.filter(({ online, signedInUser }) => online && signedInUser).length,
    skipped: rows.flatMap((device) => {
      const reason = findSkipReason(device);
      return reason
        ? { deviceId: device.id, deviceName: device.name, customerName: device.customerName, reason }
        : [];
    }),
  };
}
