import type { ControlClient } from './control/ControlClient';
import { readMeshes, readMeshUsers } from './directory';
import type { MeshNode } from './records/nodes';
import { getUserConsent } from './records/users';

export const consentFlags = {
  desktopNotify: 1,
  terminalNotify: 2,
  desktopPrompt: 8,
  terminalPrompt: 16,
  desktopPrivacyBar: 64,
} as const;

/** The union of the consent flags of the domain, the group, the device, the service account and `fleetUserId`. */
export async function readConsentFlags(
  client: ControlClient,
  node: MeshNode,
  fleetUserId?: string,
): Promise<number> {
  const [login, meshes, users] = await Promise.all([
    client.getLogin(),
    readMeshes(client),
    readMeshUsers(client),
  ]);
  const groupConsent = meshes.find(({ _id }) => _id === node.groupId)?.consent ?? 0;
  const userConsent = users
    .filter(({ _id }) => _id === login.userId || _id === fleetUserId)
    .reduce((flags, user) => flags | getUserConsent(user, [node.groupId, node._id]), 0);
  return login.domainConsent | groupConsent | node.consent | userConsent;
}
