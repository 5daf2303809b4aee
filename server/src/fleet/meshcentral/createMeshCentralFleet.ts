import type { Logger } from 'pino';
import type { Fleet } from '../Fleet';
import { readHealth, readInventory, readSoftware } from './agentReports';
import { ControlClient } from './control/ControlClient';
import { DeviceInspector } from './DeviceInspector';
import { listUsers } from './directory';
import { createGuestLink, revokeGuestLink } from './guestLinks';
import { listDevices } from './listDevices';
import type { MeshCentralSettings } from './MeshCentralSettings';
import { readDevice } from './readNode';
import { runDiagnostics } from './runDiagnostics';
import { runOperation } from './runOperation';
import { subscribe } from './subscribe';

export function createMeshCentralFleet(settings: MeshCentralSettings, logger: Logger): Fleet {
  const client = new ControlClient(settings);
  const inspector = new DeviceInspector(client);
  return {
    listDevices: () => listDevices(client),
    listUsers: () => listUsers(client),
    subscribe: (listener) => subscribe(client, logger, listener),
    readDevice: (deviceId) => readDevice(client, deviceId),
    readHealth: (deviceId, options) => readHealth(client, deviceId, options),
    readInventory: (deviceId) => readInventory(client, deviceId),
    readSoftware: (deviceId) => readSoftware(client, deviceId),
    readServices: (deviceId, options) => inspector.readServices(deviceId, options),
    readServiceState: (deviceId, serviceName) => inspector.readServiceState(deviceId, serviceName),
    readProcesses: (deviceId) => inspector.readProcesses(deviceId),
    readRemoteId: (deviceId) => inspector.readRemoteId(deviceId),
    runOperation: (deviceId, operation, observer) => runOperation(client, deviceId, operation, observer),
    createGuestLink: (deviceId, request) => createGuestLink(client, deviceId, request),
    revokeGuestLink: (deviceId, linkId) => revokeGuestLink(client, deviceId, linkId),
    runDiagnostics: () => runDiagnostics(client),
    close: async () => client.close(),
  };
}
