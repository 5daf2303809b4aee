import { deviceRights, type DeviceRight } from '@handrail/contract';

/** Sets every restriction bit too, so it must be tested before any single bit. */
export const fullRights = 0xffffffff;

export const meshRights = {
  remoteControl: 8,
  wake: 64,
  runCommands: 131072,
  power: 262144,
  guestSharing: 524288,
  deviceDetails: 1048576,
  // Restrictions
  viewOnly: 256,
  noTerminal: 512,
  limitedInput: 4096,
  noDesktop: 65536,
  noSoftware: 8388608,
} as const;

export const siteRights = { manageUsers: 2, locked: 32, manageUserGroups: 256 } as const;

const { remoteControl, wake, runCommands, power, guestSharing, deviceDetails } = meshRights;
const { viewOnly, noTerminal, limitedInput, noDesktop, noSoftware } = meshRights;

const removableGrants = remoteControl | wake | runCommands | power;
const allGrants = removableGrants | guestSharing | deviceDetails;
const allRestrictions = viewOnly | noTerminal | limitedInput | noDesktop | noSoftware;

const conditionsByRight: Record<DeviceRight, { grants: number; restrictions?: number }> = {
  readInventory: { grants: deviceDetails },
  readSoftware: { grants: remoteControl, restrictions: noSoftware },
  inspect: { grants: remoteControl },
  control: { grants: remoteControl, restrictions: viewOnly },
  runCommands: { grants: runCommands },
  power: { grants: power },
  wake: { grants: wake },
  viewDesktop: { grants: remoteControl, restrictions: noDesktop },
  controlDesktop: { grants: remoteControl, restrictions: noDesktop | viewOnly | limitedInput },
  shareDesktop: { grants: remoteControl | guestSharing, restrictions: noDesktop | limitedInput },
};

/** Combines the rights of a user's links with the user's `removeRights`. The result is never `fullRights`. */
export function combineRights(linkRights: number[], removedRights: number): number {
  const linked = linkRights.includes(fullRights)
    ? allGrants
    : linkRights.reduce((sum, rights) => sum | rights, 0);
  return (linked & ~(removedRights & removableGrants)) | (removedRights & allRestrictions);
}

export function convertToDeviceRights(combinedRights: number): DeviceRight[] {
  return deviceRights.filter((right) => {
    const { grants, restrictions = 0 } = conditionsByRight[right];
    return (combinedRights & (grants | restrictions)) === grants;
  });
}
