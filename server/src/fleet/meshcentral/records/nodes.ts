import { z } from 'zod';
import type { FleetDevice } from '../../records';
import { isAgentConnected } from '../control/messages';
import { optionalText, optionalTimestamp, requiredText } from './fields';

/** The `mtype` of groups and nodes that run an agent, as opposed to Intel AMT, relayed and IP-KVM ones. */
export const agentMeshType = 2;

const windowsAgentIds = [1, 2, 3, 4, 21, 22, 34, 42, 43];
const macosAgentIds = [11, 16, 29, 10005];
/** Unknown, Android, ChromeOS, Node.js, FreeBSD and OpenBSD. Every remaining agent is a Linux build. */
const unsupportedAgentIds = [0, 12, 14, 17, 23, 30, 31, 37];
const desktopCapability = 1;

export const nodeSchema = z.object({
  _id: z.string(),
  name: requiredText,
  mtype: z.coerce.number().catch(agentMeshType),
  osdesc: optionalText,
  ip: optionalText,
  users: z.array(optionalText).catch([]),
  lastbootuptime: optionalTimestamp,
  conn: z.number().optional(),
  consent: z.number().catch(0),
  agent: z.object({ id: z.number(), caps: z.number().catch(0) }).catch({ id: 0, caps: 0 }),
});
export type MeshNode = z.output<typeof nodeSchema> & { groupId: string };

export const nodesReplySchema = z.object({
  nodes: z.record(z.string(), z.array(z.unknown())),
  /** The page size. Present only where the installation sets `maxDeviceView`. */
  limit: z.number().positive().optional(),
  totalcount: z.number().optional(),
});

export function getPlatform({ agent }: MeshNode): FleetDevice['platform'] {
  if (windowsAgentIds.includes(agent.id)) return 'windows';
  if (macosAgentIds.includes(agent.id)) return 'macos';
  return unsupportedAgentIds.includes(agent.id) ? 'unknown' : 'linux';
}

export function convertToFleetDevice(node: MeshNode, lastSeenAt: Date | null): FleetDevice {
  const platform = getPlatform(node);
  // Windows reports "Microsoft Windows 11 Pro - 23H2/22631".
  const os = node.osdesc?.replace(/^Microsoft /, '').replace(/ - \w+\/\d+$/, '') ?? 'Unknown';
  const hasDesktop = (node.agent.caps & desktopCapability) !== 0;
  return {
    id: node._id,
    groupId: node.groupId,
    name: node.name,
    os,
    platform,
    // Linux distributions do not name a server edition, so a headless one counts as a server.
    isServer: /\bserver\b/i.test(os) || (platform === 'linux' && !hasDesktop),
    online: isAgentConnected(node.conn),
    lastSeenAt,
    bootedAt: node.lastbootuptime,
    ipAddress: node.ip,
    signedInUser: node.users[0] ?? null,
    hasDesktop,
  };
}
