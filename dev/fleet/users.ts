import { deviceRights, type DeviceRight, type Role } from '@handrail/contract';
import type { FleetUser } from '../../server/src/fleet/records';

/** Every fleet starts with one user for each role, named after it, who has these rights in every group. */
export const defaultRightsByRole: Record<Role, DeviceRight[]> = {
  admin: [...deviceRights],
  technician: [...deviceRights],
  helpdesk: deviceRights.filter((right) => right !== 'power'),
  viewer: ['readInventory', 'readSoftware', 'inspect', 'viewDesktop'],
};

export function createUser(name: string, groupIds: string[], rights: DeviceRight[]): FleetUser {
  return {
    id: `user//${name}`,
    name,
    displayName: null,
    email: `${name}@handrail.example`,
    locked: false,
    hasSecondFactor: false,
    groupRights: Object.fromEntries(groupIds.map((groupId) => [groupId, rights])),
    deviceRights: {},
  };
}
