import { uniq } from 'es-toolkit';
import { FleetError } from '../FleetError';
import type { DiagnosticResult } from '../records';
import type { ControlClient } from './control/ControlClient';
import { readMeshes, readMeshUsers, type Mesh } from './directory';
import { agentMeshType } from './records/nodes';
import { meshRights, siteRights } from './records/rights';
import { getEffectiveRights, listLinkedIds, type MeshUser } from './records/users';

// The keys are the labels in MeshCentral's permission dialogs.
const requiredSiteRights = {
  'Manage Users': siteRights.manageUsers,
  'Manage User Groups': siteRights.manageUserGroups,
};
const requiredGrants = {
  'Remote Control & Relay': meshRights.remoteControl,
  'Guest Sharing': meshRights.guestSharing,
  'Wake Devices': meshRights.wake,
  'Remote Commands': meshRights.runCommands,
  'Reset / Power Off': meshRights.power,
  'Device Details': meshRights.deviceDetails,
};
const blockingRestrictions = {
  'Remote View Only': meshRights.viewOnly,
  'Limited Input Only': meshRights.limitedInput,
  'No Desktop Access': meshRights.noDesktop,
  'No Terminal Access': meshRights.noTerminal,
  'No Software': meshRights.noSoftware,
};

export async function runDiagnostics(client: ControlClient): Promise<DiagnosticResult[]> {
  const check = 'MeshCentral connection';
  try {
    const login = await client.getLogin();
    const connectionResult = { check, passed: true, detail: `Signed in as ${login.userId}.` };
    const siteRightsResult = checkSiteRights(login.siteRights);
    if (!siteRightsResult.passed) return [connectionResult, siteRightsResult];

    const [meshes, users] = await Promise.all([readMeshes(client), readMeshUsers(client)]);
    const serviceAccount = users.find(({ _id }) => _id === login.userId);
    if (!serviceAccount) throw new FleetError('malformedResponse', 'The user list lacks the service account');
    return [
      connectionResult,
      siteRightsResult,
      checkGroupVisibility(meshes, users),
      checkGroupRights(meshes, serviceAccount),
    ];
  } catch (error) {
    const advice =
      error instanceof FleetError && error.code === 'refused'
        ? ''
        : " Check the address (with the domain's sub-path), that any proxy passes WebSockets, and that the" +
          ' certificate is issued for this host name by a public authority or the configured private one.';
    return [
      { check, passed: false, detail: `${error instanceof Error ? error.message : String(error)}.${advice}` },
    ];
  }
}

function checkSiteRights(rights: number): DiagnosticResult {
  const missing = formatLabels(requiredSiteRights, ~rights);
  return {
    check: 'MeshCentral server rights',
    passed: !missing,
    detail: missing
      ? `In My Users, open the service account and add ${missing} under Server Rights.`
      : 'The service account can read users and user groups.',
  };
}

/** A group that the service account cannot see is known only by its id, from other users' links. */
function checkGroupVisibility(meshes: Mesh[], users: MeshUser[]): DiagnosticResult {
  const visibleIds = new Set(meshes.map(({ _id }) => _id));
  const listHiddenIds = (user: MeshUser): string[] =>
    listLinkedIds(user, 'mesh').filter((id) => !visibleIds.has(id));
  const hiddenCount = uniq(users.flatMap(listHiddenIds)).length;
  const memberNames = users.filter((user) => listHiddenIds(user).length > 0).map(({ name }) => name);
  const passed = hiddenCount === 0 && meshes.length > 0;
  const sentences = [
    `The service account sees ${meshes.length} of ${meshes.length + hiddenCount} device groups.`,
    hiddenCount > 0 && `Members of the hidden ones: ${memberNames.join(', ')}.`,
    !passed && 'Open each device group in MeshCentral and add the service account with Add Users.',
  ];
  return { check: 'MeshCentral device groups', passed, detail: sentences.filter(Boolean).join(' ') };
}

function checkGroupRights(meshes: Mesh[], serviceAccount: MeshUser): DiagnosticResult {
  const corrections = meshes
    .filter(({ mtype }) => mtype === agentMeshType)
    .flatMap(({ _id, name }) => {
      const rights = getEffectiveRights(serviceAccount, [_id]);
      const missing = formatLabels(requiredGrants, ~rights);
      const blocking = formatLabels(blockingRestrictions, rights);
      const steps = [missing && `add ${missing}`, blocking && `remove ${blocking}`].filter(Boolean);
      return steps.length > 0
        ? [`In the service account's permissions on ${name}, ${steps.join(' and ')}.`]
        : [];
    });
  return {
    check: 'MeshCentral device rights',
    passed: corrections.length === 0,
    detail:
      corrections.join(' ') || 'The service account has the required rights in each group that it sees.',
  };
}

function formatLabels(bitsByLabel: Record<string, number>, mask: number): string {
  return Object.entries(bitsByLabel)
    .filter(([, bit]) => (mask & bit) !== 0)
    .map(([label]) => `"${label}"`)
    .join(', ');
}
