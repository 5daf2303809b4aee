import { setTimeout as delay } from 'node:timers/promises';
import type { ProcessItem, SoftwareItem, Volume } from '@handrail/contract';
import { z } from 'zod';
import { FleetError } from '../FleetError';
import type { FleetInventory, HealthSample } from '../records';
import { recoverFrom } from '../recoverFrom';
import type { ControlClient } from './control/ControlClient';
import { parseEvent, parseJson, parseReply, type ControlMessage } from './control/messages';
import { readNode, readOnlineNode } from './readNode';
import { hardwareSchema, type Hardware } from './records/hardware';
import { buildInventory, networkInterfacesSchema } from './records/inventory';
import { getPlatform, type MeshNode } from './records/nodes';
import { parseAgentProcesses } from './records/processes';
import { parseAgentServices, type Service } from './records/services';
import { parseSoftware } from './records/software';
import { computeMacosRamPct, utilizationSchema } from './records/utilization';

// What the agent reports over the control channel. None of it prompts or notifies the device's user.

const cpuSampleIntervalMs = 500;
const systemInfoReplySchema = z.object({ hardware: hardwareSchema });
const agentErrorSchema = z.object({ error: z.string() });

export async function readHealth(
  client: ControlClient,
  deviceId: string,
  options: { includeVolumes: boolean },
): Promise<HealthSample> {
  await readOnlineNode(client, deviceId);
  let utilization = await readUtilization(client, deviceId);
  // Linux measures CPU use since the previous request, so its first answer has none.
  if (utilization.cpu.total === null) {
    await delay(cpuSampleIntervalMs);
    utilization = await readUtilization(client, deviceId);
  }
  const { cpu, memory } = utilization;
  const volumes = options.includeVolumes
    ? await readVolumes(client, deviceId).catch(recoverFrom(['timeout'], null))
    : null;
  const ramPct =
    'MemUsed' in memory
      ? computeMacosRamPct(memory, (await readHardware(client, deviceId)).memoryBytes)
      : memory.percentConsumed;
  return { cpuPct: cpu.total, ramPct, volumes };
}

export async function readInventory(client: ControlClient, deviceId: string): Promise<FleetInventory> {
  const node = await readNode(client, deviceId);
  if (!node) return { serialNumber: null, items: [] };
  const [hardware, network] = await Promise.all([
    readHardware(client, deviceId),
    client.request(
      { action: 'getnetworkinfo', nodeid: deviceId },
      { isReply: ({ action, nodeid }) => action === 'getnetworkinfo' && nodeid === deviceId },
    ),
  ]);
  return buildInventory(node.osdesc, hardware, networkInterfacesSchema.parse(network.netif2));
}

/** Resolves when MeshCentral has stored the new inventory. */
export async function refreshInventory(client: ControlClient, deviceId: string): Promise<void> {
  await client.requestFromAgent({ action: 'msg', type: 'sysinfo', nodeid: deviceId }, (message) => {
    const event = parseEvent(message);
    return event?.action === 'sysinfohash' && event.nodeid === deviceId;
  });
}

export async function readSoftware(
  client: ControlClient,
  deviceId: string,
): Promise<Omit<SoftwareItem, 'deviceId'>[]> {
  await readOnlineNode(client, deviceId);
  const reply = await client.requestFromAgent({
    action: 'software',
    type: 'installedapps',
    nodeid: deviceId,
  });
  return parseSoftware(parseValue(z.array(z.unknown()), reply));
}

export async function readAgentServices(client: ControlClient, node: MeshNode): Promise<Service[]> {
  const reply = await client.requestFromAgent({ action: 'msg', type: 'services', nodeid: node._id });
  return parseAgentServices(parseValue(z.array(z.unknown()), reply));
}

export async function readAgentProcesses(client: ControlClient, node: MeshNode): Promise<ProcessItem[]> {
  const reply = await client.requestFromAgent({ action: 'msg', type: 'ps', nodeid: node._id });
  return parseAgentProcesses(parseValue(z.record(z.string(), z.unknown()), reply), getPlatform(node));
}

async function readUtilization(
  client: ControlClient,
  deviceId: string,
): Promise<z.output<typeof utilizationSchema>> {
  const reply = await client.requestFromAgent({ action: 'msg', type: 'cpuinfo', nodeid: deviceId });
  return parseReply(utilizationSchema, reply);
}

/** MeshCentral has no live disk request, so volumes come from a refreshed inventory. */
async function readVolumes(client: ControlClient, deviceId: string): Promise<Volume[] | null> {
  await refreshInventory(client, deviceId);
  return (await readHardware(client, deviceId)).volumes;
}

async function readHardware(client: ControlClient, deviceId: string): Promise<Hardware> {
  const reply = await client.request({ action: 'getsysinfo', nodeid: deviceId });
  // A device that has never reported has no `hardware`.
  return parseReply(systemInfoReplySchema, { hardware: {}, ...reply }).hardware;
}

/** Listings arrive as JSON text in the reply's `value`. */
function parseValue<Value>(schema: z.ZodType<Value>, reply: ControlMessage): Value {
  const value = parseJson(reply.value);
  const { data: failure } = agentErrorSchema.safeParse(value);
  if (failure)
    throw new FleetError('unsupported', `The agent answered "${reply.action}" with: ${failure.error}`);
  return parseReply(z.object({ value: schema }), { ...reply, value }).value as Value;
}
