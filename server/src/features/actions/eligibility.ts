import { actionDefinitions, type ActionKey } from '@handrail/contract';
import { hasDeviceRight, type Actor } from '../../core/access/Actor';
import type { DeviceRow } from '../../core/access/authorize';
import type { ActionPlan } from './planAction';

/** Each key is the `code` of a 409. A bulk run skips the device and shows the message instead. */
export const conflictMessages = {
  deviceRemoved: 'The device has left the fleet',
  unsupportedOs: "This doesn't run on the device's operating system",
  deviceOffline: 'The device is offline',
  deviceOnline: 'The device is already online',
  duplicateJob: 'This is already queued or running on the device',
};
export type ConflictCode = keyof typeof conflictMessages;

export function isActionPermitted(
  actor: Actor,
  device: Pick<DeviceRow, 'id' | 'groupId'>,
  actionKey: ActionKey,
): boolean {
  return (
    actor.permissions.has(`device.action.${actionKey}`) &&
    hasDeviceRight(actor, device, actionDefinitions[actionKey].right)
  );
}

/** Why the device's state prevents the action. A unique index detects duplicates. */
export function findConflict(
  device: Pick<DeviceRow, 'removedAt' | 'platform' | 'online'>,
  { actionKey, supportedOs }: Pick<ActionPlan, 'actionKey' | 'supportedOs'>,
): ConflictCode | null {
  if (device.removedAt) return 'deviceRemoved';
  if (!supportedOs.includes(device.platform)) return 'unsupportedOs';
  if (actionDefinitions[actionKey].requiredState === 'online') return device.online ? null : 'deviceOffline';
  return device.online ? 'deviceOnline' : null;
}
