import { fullRights } from '../../../src/fleet/meshcentral/records/rights';

export type Fields = Record<string, unknown>;

export const groupId = 'mesh//office';
export const deviceIds = { windows: 'node//windows@$', macos: 'node//macos', linux: 'node//linux' };

export function createNode(_id: string, fields: Fields = {}): Fields {
  const defaults = { meshid: groupId, name: _id, mtype: 2, conn: 1, agent: { id: 6, caps: 14 } };
  return { _id, ...defaults, lastbootuptime: Date.UTC(2025, 0), ...fields };
}

function createUser(name: string, fields: Fields = {}): Fields {
  return { _id: `user//${name}`, name, links: { [groupId]: { rights: fullRights } }, ...fields };
}

/** The scripted peer's database. The Windows and macOS shapes follow the agent's source code. */
export function createInitialRecords() {
  return {
    domain: {} as Fields,
    meshes: [{ _id: groupId, name: 'Office', mtype: 2 }] as Fields[],
    nodes: [
      createNode(deviceIds.windows, {
        name: 'SERVER01',
        osdesc: 'Microsoft Windows Server 2022 Standard - 21H2/20348',
        agent: { id: 4, caps: 15 },
        users: ['OFFICE\\frontdesk'],
      }),
      createNode(deviceIds.macos, { name: 'studio', osdesc: 'macOS 15.3', agent: { id: 29, caps: 15 } }),
      createNode(deviceIds.linux, { name: 'web-01', osdesc: 'Debian GNU/Linux 12 (bookworm)' }),
    ],
    users: {
      handrail: createUser('handrail', { siteadmin: 258 }),
      admin: createUser('admin'),
      technician: createUser('technician'),
      helpdesk: createUser('helpdesk'),
      viewer: createUser('viewer'),
    },
    userGroups: null as Record<string, Fields> | null,
    lastConnects: {} as Record<string, number>,
    hardware: undefined as Fields | undefined,
    networkInterfaces: null as Fields | null,
  };
}
