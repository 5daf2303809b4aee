import type { CustomerMonitoringSettings, DeviceMonitoringSettings } from '@handrail/contract';
import type { DeviceRow } from '../../core/access/authorize';
import type { Services } from '../../core/services';
import { loadMaintenanceEnd } from './maintenance';
import { isWatched } from './predicates';
import { loadThresholdSettings } from './thresholds';

export async function loadDeviceMonitoring(
  services: Services,
  { id, customerId }: DeviceRow,
): Promise<DeviceMonitoringSettings> {
  const { database } = services;
  const watch = await database
    .selectFrom('devices')
    .select(isWatched.as('isWatched'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const watchedServices = await database
    .selectFrom('serviceWatches')
    .select(['name', 'displayName'])
    .where('deviceId', '=', id)
    .orderBy('displayName')
    .execute();
  return {
    ...watch,
    watchedServices,
    maintenanceUntil: await loadMaintenanceEnd(services, { type: 'device', id }),
    customerMaintenanceUntil: await loadMaintenanceEnd(services, { type: 'customer', id: customerId }),
  };
}

export async function loadCustomerMonitoring(
  services: Services,
  id: string,
): Promise<CustomerMonitoringSettings> {
  const { isCustom } = await loadThresholdSettings(services.database, id);
  return {
    maintenanceUntil: await loadMaintenanceEnd(services, { type: 'customer', id }),
    hasCustomThresholds: isCustom,
  };
}
