import pMap from 'p-map';
import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { FleetError } from '../FleetError';
import type { FleetUser } from '../records';
import { recoverFrom } from '../recoverFrom';
import type { ControlClient } from './control/ControlClient';
import { parseReply } from './control/messages';
import { readNode } from './readNode';
import { defineRows, requiredText } from './records/fields';
import {
  listLinkedIds,
  convertToFleetUser,
  userGroupSchema,
  userSchema,
  type MeshUser,
} from './records/users';

const nodeReadConcurrency = 8;

const meshSchema = z.object({
  _id: z.string(),
  name: requiredText.catch('Unnamed group'),
  mtype: z.coerce.number(),
  consent: z.number().catch(0),
});
export type Mesh = z.output<typeof meshSchema>;

// A malformed group fails the whole reply, because skipping it would remove its devices.
const meshesReplySchema = z.object({ meshes: z.array(meshSchema) });
const usersReplySchema = z.object({ users: defineRows(userSchema) });
const userGroupsReplySchema = z.object({
  ugroups: z.record(z.string(), userGroupSchema.nullable().catch(null)).nullable(),
});

export async function readMeshes(client: ControlClient): Promise<Mesh[]> {
  return parseReply(meshesReplySchema, await client.request({ action: 'meshes' })).meshes;
}

export async function readMeshUsers(client: ControlClient): Promise<MeshUser[]> {
  const { users } = parseReply(usersReplySchema, await client.request({ action: 'users' }));
  const { ugroups } = parseReply(userGroupsReplySchema, await client.request({ action: 'usergroups' }));
  // Without the right, MeshCentral sends only names. A group's links can hold restrictions, so none is skipped.
  if (Object.values(ugroups ?? {}).includes(null)) {
    throw new FleetError(
      'refused',
      'The service account cannot read user groups: it lacks "Manage User Groups"',
    );
  }
  return users.map((user) => ({
    ...user,
    userGroups: Object.keys(user.links).flatMap((id) => ugroups?.[id] ?? []),
  }));
}

export async function listUsers(client: ControlClient): Promise<FleetUser[]> {
  const users = await readMeshUsers(client);
  const groupIdByDeviceId = new Map<string, string>();
  const findGroup = async (deviceId: string): Promise<void> => {
    const node = await readNode(client, deviceId).catch(recoverFrom(['malformedResponse'], null));
    if (node) groupIdByDeviceId.set(deviceId, node.groupId);
  };
  const linkedDeviceIds = uniq(users.flatMap((user) => listLinkedIds(user, 'node')));
  await pMap(linkedDeviceIds, findGroup, { concurrency: nodeReadConcurrency });
  return users.map((user) => convertToFleetUser(user, groupIdByDeviceId));
}
