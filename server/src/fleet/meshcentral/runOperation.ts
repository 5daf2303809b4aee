import { shellsByPlatform } from '@handrail/contract';
import { FleetError } from '../FleetError';
import type { FleetOperation, OperationObserver, OperationResult } from '../operations';
import { refreshInventory } from './agentReports';
import type { ControlClient } from './control/ControlClient';
import { createRefusalError } from './control/messages';
import { readOnlineNode } from './readNode';
import { getPlatform } from './records/nodes';
import { diagnoseDiskScripts, diagnoseNetworkScripts } from './scripts/diagnostics';
import { flushDnsScripts, rebootScripts, shutdownScripts } from './scripts/maintenance';
import { endProcessScripts } from './scripts/processes';
import { controlServiceScripts } from './scripts/services';
import { runScriptWhenAvailable } from './terminal/runScript';

const scriptsByOperation = {
  reboot: rebootScripts,
  shutdown: shutdownScripts,
  flushDns: flushDnsScripts,
  diagnoseNetwork: diagnoseNetworkScripts,
  diagnoseDisk: diagnoseDiskScripts,
  controlService: controlServiceScripts,
  endProcess: endProcessScripts,
};

export async function runOperation(
  client: ControlClient,
  deviceId: string,
  operation: FleetOperation,
  observer: OperationObserver,
): Promise<OperationResult> {
  if (operation.type === 'wake') {
    await client.connect();
    return runControlRequest(observer, () => sendWakePackets(client, deviceId));
  }
  const platform = getPlatform(await readOnlineNode(client, deviceId));
  if (operation.type === 'refreshInventory') {
    return runControlRequest(observer, async () => {
      await refreshInventory(client, deviceId);
      return 'The device sent its current inventory.\n';
    });
  }
  if (platform === 'unknown')
    throw new FleetError('unsupported', "The device's operating system is not supported");
  const script =
    operation.type === 'script'
      ? operation
      : {
          shell: shellsByPlatform[platform][0],
          source: scriptsByOperation[operation.type][platform],
          parameters: getBuiltInParameters(operation),
        };
  return { exitCode: await runScriptWhenAvailable(client, { deviceId, platform }, script, observer) };
}

function getBuiltInParameters(operation: FleetOperation): Record<string, string> {
  switch (operation.type) {
    case 'controlService':
      return { SERVICE_COMMAND: operation.command, SERVICE_NAME: operation.serviceName };
    case 'endProcess':
      return { PROCESS_ID: String(operation.pid), PROCESS_NAME: operation.processName };
    default:
      return {};
  }
}

/** Runs an operation that starts no process. `sendRequest` resolves to its output. */
async function runControlRequest(
  observer: OperationObserver,
  sendRequest: () => Promise<string>,
): Promise<OperationResult> {
  observer.signal.throwIfAborted();
  observer.onStart();
  const output = await sendRequest();
  observer.signal.throwIfAborted();
  observer.onOutput(output);
  return { exitCode: null };
}

async function sendWakePackets(client: ControlClient, deviceId: string): Promise<string> {
  const reply = await client.request({ action: 'wakedevices', nodeids: [deviceId] });
  const result = String(reply.result);
  if (result.startsWith('No '))
    throw new FleetError('unsupported', 'MeshCentral knows no MAC address of the device');
  const senderCount = /^Used (\d+) /.exec(result)?.[1];
  if (senderCount === undefined) throw createRefusalError(reply);
  return `Asked ${senderCount} online ${senderCount === '1' ? 'device' : 'devices'} to send wake packets.\n`;
}
