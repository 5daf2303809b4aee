import type { DeviceRight, PermissionKey, Role } from '@handrail/contract';
import type { IdPredicate } from '../database/isAnyOf';
import { createForbiddenError } from '../errors';

/** An account with the result of the access rule: its role, within its customers, capped by its fleet user. */
export interface Actor {
  id: string;
  role: Role;
  /** False when the account has no fleet user, or that user is locked. */
  isLinked: boolean;
  /** Every customer and every device group is visible, which a setting that affects them all requires. */
  hasWholeWorkspace: boolean;
  permissions: ReadonlySet<PermissionKey>;
  customerIds: readonly string[];
  rightsByGroupId: ReadonlyMap<string, readonly DeviceRight[]>;
  /** An entry replaces the rights of the device's group. */
  rightsByDeviceId: ReadonlyMap<string, readonly DeviceRight[]>;
  /** The three sets of ids above as SQL, prepared once because nearly every query contains one. */
  idPredicates: Record<'customer' | 'group' | 'device', IdPredicate>;
  /** A hash of the scope and its customers' names. When it changes, a phone must synchronize from the start. */
  accessVersion: string;
}

interface DeviceScope {
  id: string;
  groupId: string;
}

/** Undefined when the device is hidden from the actor. */
export function getDeviceRights(actor: Actor, device: DeviceScope): readonly DeviceRight[] | undefined {
  return actor.rightsByDeviceId.get(device.id) ?? actor.rightsByGroupId.get(device.groupId);
}

export function hasDeviceRight(actor: Actor, device: DeviceScope, right: DeviceRight): boolean {
  return getDeviceRights(actor, device)?.includes(right) ?? false;
}

export function assertPermission(actor: Actor, permission: PermissionKey): void {
  if (!actor.permissions.has(permission)) throw createForbiddenError();
}
