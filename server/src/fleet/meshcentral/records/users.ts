import { uniq } from 'es-toolkit';
import { z } from 'zod';
import type { FleetUser } from '../../records';
import { optionalText, requiredText } from './fields';
import { combineRights, fullRights, siteRights, convertToDeviceRights } from './rights';

const bitMask = z
  .number()
  .nullish()
  .transform((bits) => bits ?? 0);

export const userGroupSchema = z.object({
  _id: z.string(),
  links: z.record(z.string(), z.object({ rights: bitMask })).default({}),
  consent: bitMask,
});
type UserGroup = z.output<typeof userGroupSchema>;

export const userSchema = userGroupSchema.extend({
  name: requiredText,
  realname: optionalText,
  email: optionalText,
  siteadmin: bitMask,
  removeRights: bitMask,
  // Second factors: authenticator app, security keys, e-mail, Duo and push.
  otpsecret: z.unknown().optional(),
  otphkeys: z.unknown().optional(),
  otpekey: z.unknown().optional(),
  otpduo: z.unknown().optional(),
  otpdev: z.unknown().optional(),
  // MeshCentral sends a code to a verified phone number or messaging handle.
  phone: z.unknown().optional(),
  msghandle: z.unknown().optional(),
});
export type MeshUser = z.output<typeof userSchema> & { userGroups: UserGroup[] };

/** The device groups or devices that the user is linked to, directly or through a user group. */
export function listLinkedIds(user: MeshUser, type: 'mesh' | 'node'): string[] {
  const ids = [user, ...user.userGroups].flatMap(({ links }) => Object.keys(links));
  return uniq(ids.filter((id) => id.startsWith(`${type}/`)));
}

/** `targetIds` is a device group's id, or a device's id together with its group's. */
export function getEffectiveRights(user: MeshUser, targetIds: string[]): number {
  const linkRights = [user, ...user.userGroups].flatMap(({ links }) =>
    targetIds.map((id) => links[id]?.rights ?? 0),
  );
  return combineRights(linkRights, user.removeRights);
}

/** A user group's consent flags apply only where the user has no direct link to `targetIds`. */
export function getUserConsent(user: MeshUser, targetIds: string[]): number {
  const isLinked = ({ links }: UserGroup): boolean => targetIds.some((id) => id in links);
  const userGroups = isLinked(user) ? [] : user.userGroups.filter(isLinked);
  return userGroups.reduce((flags, group) => flags | group.consent, user.consent);
}

export function convertToFleetUser(user: MeshUser, groupIdByDeviceId: Map<string, string>): FleetUser {
  const groupRights: FleetUser['groupRights'] = {};
  for (const groupId of listLinkedIds(user, 'mesh')) {
    groupRights[groupId] = convertToDeviceRights(getEffectiveRights(user, [groupId]));
  }
  const deviceRights: FleetUser['deviceRights'] = {};
  for (const deviceId of listLinkedIds(user, 'node')) {
    const groupId = groupIdByDeviceId.get(deviceId);
    if (groupId)
      deviceRights[deviceId] = convertToDeviceRights(getEffectiveRights(user, [groupId, deviceId]));
  }
  const { otpsecret, otphkeys, otpekey, otpduo, otpdev, phone, msghandle } = user;
  return {
    id: user._id,
    name: user.name,
    displayName: user.realname,
    email: user.email,
    locked: user.siteadmin !== fullRights && (user.siteadmin & siteRights.locked) !== 0,
    hasSecondFactor: [otpsecret, otphkeys, otpekey, otpduo, otpdev, phone, msghandle].some(Boolean),
    groupRights,
    deviceRights,
  };
}
