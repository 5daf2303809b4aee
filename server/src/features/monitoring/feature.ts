import type { monitoringEndpoints } from '@handrail/contract';
import { authorizeCustomer, authorizeDevice } from '../../core/access/authorize';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';
import { getFleetStatus } from '../mirror/fleetStatus';
import { authorizeWholeCustomer } from './authorizeWholeCustomer';
import { checkConnectivity } from './checkConnectivity';
import { checkServices } from './checkServices';
import { loadCustomerMonitoring, loadDeviceMonitoring } from './loadMonitoring';
import { updateMaintenance } from './maintenance';
import { reportFleetOutage } from './reportFleetOutage';
import { loadThresholdSettings, updateThresholds } from './thresholds';
import { updateDeviceWatch, updateServiceWatch } from './watches';

export function createMonitoringFeature(services: Services): Feature<typeof monitoringEndpoints> {
  const { database, clock, settings } = services;
  let leaderSince = clock.getTime();
  return {
    handlers: {
      async getThresholds({ customerId }, { actor }) {
        if (customerId) authorizeCustomer(actor, customerId);
        return loadThresholdSettings(database, customerId);
      },
      updateThresholds: (input, { actor }) => updateThresholds(database, actor, input),
      getDeviceMonitoring: async ({ id }, { actor }) =>
        loadDeviceMonitoring(services, await authorizeDevice(database, actor, id)),
      updateDeviceWatch: (input, { actor }) => updateDeviceWatch(services, actor, input),
      updateServiceWatch: (input, { actor }) => updateServiceWatch(services, actor, input),
      async updateDeviceMaintenance({ id, minutes }, { actor }) {
        const device = await authorizeDevice(database, actor, id);
        await updateMaintenance(services, actor, { type: 'device', id }, minutes);
        return loadDeviceMonitoring(services, device);
      },
      async getCustomerMonitoring({ id }, { actor }) {
        authorizeCustomer(actor, id);
        return loadCustomerMonitoring(services, id);
      },
      async updateCustomerMaintenance({ id, minutes }, { actor }) {
        await authorizeWholeCustomer(database, actor, id);
        await updateMaintenance(services, actor, { type: 'customer', id }, minutes);
        return loadCustomerMonitoring(services, id);
      },
    },
    startAsLeader() {
      leaderSince = clock.getTime();
      return () => Promise.resolve();
    },
    periodicTasks: [
      { name: 'checkConnectivity', intervalMs: 10_000, run: () => checkConnectivity(services) },
      {
        name: 'checkServices',
        intervalMs: settings.sampleIntervalSeconds * 1000,
        async run(signal) {
          if ((await getFleetStatus(services)).reachable) await checkServices(services, { signal });
        },
      },
      { name: 'reportFleetOutage', intervalMs: 15_000, run: () => reportFleetOutage(services, leaderSince) },
    ],
  };
}
