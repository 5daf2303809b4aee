import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import type { Fleet } from '../../server/src/fleet/Fleet';
import { FleetError } from '../../server/src/fleet/FleetError';
import { buildInventory } from './catalog/inventory';
import { buildProcesses } from './catalog/processes';
import { buildServices } from './catalog/services';
import { buildSoftware } from './catalog/software';
import { computeHealth } from './computeHealth';
import { FleetControls } from './FleetControls';
import { FleetState, type SimulatedFleetOptions } from './FleetState';
import { runOperation } from './operations/runOperation';
import { convertToFleetDevice } from './SimulatedDevice';

export interface SimulatedFleet extends Fleet {
  controls: FleetControls;
}

/** A seeded, in-memory fleet. It opens no socket and executes nothing. */
export function createSimulatedFleet(options: SimulatedFleetOptions = {}): SimulatedFleet {
  const state = new FleetState(options);
  const { clock } = state;

  return {
    controls: new FleetControls(state),

    async listDevices() {
      state.assertReachable();
      const listing = {
        groups: [...state.groups.values()],
        devices: Array.from(state.devices.values(), convertToFleetDevice),
        malformedDeviceIds: [],
      };
      return state.listingInterceptor?.(listing) ?? listing;
    },
    async listUsers() {
      state.assertReachable();
      return structuredClone([...state.usersByName.values()]);
    },
    subscribe(listener) {
      state.emitter.on('event', listener);
      listener({ type: state.isReachable ? 'connected' : 'disconnected' });
      return () => void state.emitter.off('event', listener);
    },

    async readDevice(deviceId) {
      state.assertReachable();
      const device = state.devices.get(deviceId);
      return device ? convertToFleetDevice(device) : null;
    },
    async readHealth(deviceId, { includeVolumes }) {
      const device = state.getOnlineDevice(deviceId);
      const health = { ...computeHealth(device, clock.getTime()), ...device.healthOverride };
      return includeVolumes ? health : { ...health, volumes: null };
    },
    async readInventory(deviceId) {
      state.assertReachable();
      return buildInventory(state.getDevice(deviceId));
    },
    readSoftware: async (deviceId) => buildSoftware(state.getOnlineDevice(deviceId)),
    readServices: async (deviceId) => buildServices(state.getOnlineDevice(deviceId)),
    async readServiceState(deviceId, serviceName) {
      const services = buildServices(state.getOnlineDevice(deviceId));
      return services.find(({ name }) => name === serviceName)?.state ?? 'unknown';
    },
    readProcesses: async (deviceId) => buildProcesses(state.getOnlineDevice(deviceId), clock.getTime()),
    async readRemoteId(deviceId) {
      const device = state.getOnlineDevice(deviceId);
      if (state.getConsent(device) === 'notRequired') return device.remoteId;
      throw new FleetError('unsupported', `Reading the remote id of ${device.name} would prompt its user`);
    },

    runOperation: (deviceId, operation, observer) => runOperation(state, deviceId, operation, observer),

    async createGuestLink(deviceId, request) {
      state.assertReachable();
      const link = { id: randomUUID(), url: `https://mesh.handrail.example/sharing?c=${randomUUID()}` };
      const expiresAt = addMinutes(clock.getTime(), request.lifetimeMinutes);
      state.guestLinks.set(link.id, { ...link, ...request, deviceId, expiresAt });
      return link;
    },
    async revokeGuestLink(_deviceId, linkId) {
      state.assertReachable();
      state.guestLinks.delete(linkId);
    },

    async runDiagnostics() {
      const detail = state.isReachable ? `${state.devices.size} simulated devices` : 'Set to unreachable';
      return [{ check: 'Simulated fleet', passed: state.isReachable, detail }];
    },
    async close() {
      state.isReachable = false;
      state.emitter.emit('change');
    },
  };
}
