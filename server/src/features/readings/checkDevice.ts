import { idSchema } from '@handrail/contract';
import { z } from 'zod';
import type { Services } from '../../core/services';
import { checkServices } from '../monitoring/checkServices';
import { sampleDevice } from './sampleDevices';

const payloadSchema = z.object({ deviceId: idSchema });

/** Observes one device ahead of the schedule, so that an alert clears soon after its fix. */
export async function checkDevice(services: Services, payload: unknown): Promise<void> {
  const { database } = services;
  const { deviceId } = payloadSchema.parse(payload);
  const device = await database
    .selectFrom('devices')
    .select(['id', 'fleetId', 'online'])
    .where('id', '=', deviceId)
    .executeTakeFirstOrThrow();
  if (!device.online) return;
  await Promise.all([checkServices(services, { deviceId }), sampleDevice(services, device)]);
}
