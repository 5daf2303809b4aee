import type { DeviceRight } from '@handrail/contract';
import type { Selectable } from 'kysely';
import type { Database, Tables } from '../database/database';
import { createForbiddenError, createNotFoundError } from '../errors';
import { getDeviceRights, hasDeviceRight, type Actor } from './Actor';

export type DeviceRow = Selectable<Tables['devices']>;

/** Throws 404 when the device is hidden from the actor, and 403 when the actor lacks `right` on it. */
export async function authorizeDevice(
  database: Database,
  actor: Actor,
  deviceId: string,
  right?: DeviceRight,
): Promise<DeviceRow> {
  const device = await database
    .selectFrom('devices')
    .selectAll()
    .where('id', '=', deviceId)
    .executeTakeFirst();
  if (!device || !getDeviceRights(actor, device)) throw createNotFoundError();
  if (right && !hasDeviceRight(actor, device, right)) throw createForbiddenError();
  return device;
}

export function authorizeCustomer(actor: Actor, customerId: string): void {
  if (!actor.customerIds.includes(customerId)) throw createNotFoundError();
}
