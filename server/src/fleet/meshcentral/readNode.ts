import { FleetError } from '../FleetError';
import type { FleetDevice } from '../records';
import type { ControlClient } from './control/ControlClient';
import { isAgentConnected, parseReply } from './control/messages';
import { optionalTimestamp } from './records/fields';
import {
  agentMeshType,
  nodeSchema,
  nodesReplySchema,
  convertToFleetDevice,
  type MeshNode,
} from './records/nodes';

export async function readNode(client: ControlClient, deviceId: string): Promise<MeshNode | null> {
  // MeshCentral answers an empty id with every node.
  if (!deviceId.startsWith('node/')) return null;
  const { nodes } = parseReply(nodesReplySchema, await client.request({ action: 'nodes', id: deviceId }));
  const [group] = Object.entries(nodes);
  if (!group) return null;
  const [groupId, [record]] = group;
  const { data: node } = nodeSchema.safeParse(record);
  if (node?._id !== deviceId)
    throw new FleetError('malformedResponse', `The record of ${deviceId} is malformed`);
  return node.mtype === agentMeshType ? { ...node, groupId } : null;
}

/** MeshCentral gives the same refusal for an offline device as for a missing right, so this check goes first. */
export async function readOnlineNode(client: ControlClient, deviceId: string): Promise<MeshNode> {
  const node = await readNode(client, deviceId);
  if (!node || !isAgentConnected(node.conn)) throw new FleetError('deviceOffline', 'The device is offline');
  return node;
}

export async function readDevice(client: ControlClient, deviceId: string): Promise<FleetDevice | null> {
  const node = await readNode(client, deviceId);
  if (!node) return null;
  if (isAgentConnected(node.conn)) return convertToFleetDevice(node, null);
  const { time } = await client.request(
    { action: 'lastconnect', nodeid: deviceId },
    { isReply: ({ action, nodeid }) => action === 'lastconnect' && nodeid === deviceId },
  );
  return convertToFleetDevice(node, optionalTimestamp.parse(time));
}
