import { permissionsByRole, type DeviceRight, type PermissionKey } from '@handrail/contract';
import type { Actor } from './Actor';

/** The role's permissions, without those that would reach beyond the actor's customers and device rights. */
export function computePermissions(
  { role, isLinked, hasWholeWorkspace, rightsByGroupId, rightsByDeviceId }: Omit<Actor, 'permissions'>,
  liveGroupIds: string[],
): readonly PermissionKey[] {
  // A viewer's permissions concern only their own account.
  if (!isLinked) return permissionsByRole.viewer;

  const allRights = [...rightsByGroupId.values(), ...rightsByDeviceId.values()];
  const mayRunCommands = (rights: readonly DeviceRight[] = []): boolean => rights.includes('runCommands');
  const conditions: Partial<Record<PermissionKey, boolean>> = {
    'workspace.update': hasWholeWorkspace,
    // Colleagues run the library's scripts on every device, so editing one amounts to running it there.
    'script.update': hasWholeWorkspace && liveGroupIds.every((id) => mayRunCommands(rightsByGroupId.get(id))),
    // This permission also reads the library.
    'device.action.runScript': allRights.some(mayRunCommands),
  };
  return permissionsByRole[role].filter((permission) => conditions[permission] ?? true);
}
