import { expect, test } from 'vitest';
import { startPeer } from '../../../test/support/meshcentral/ScriptedPeer';
import type { Fleet } from '../Fleet';
import { meshRights, siteRights } from './records/rights';

async function listFailures(fleet: Fleet) {
  return (await fleet.runDiagnostics()).filter(({ passed }) => !passed).map(({ detail }) => detail);
}

test('names a wrong password as the cause without repeating it', async () => {
  const { peer } = await startPeer();
  const [failure] = await listFailures(peer.createFleet({ password: 'mistyped-secret' }));
  expect(failure).toContain('password is wrong');
  expect(failure).not.toContain('mistyped-secret');
});

test('names an untrusted certificate as the cause', async () => {
  const { peer } = await startPeer();
  const failures = await listFailures(peer.createFleet({ caCertificate: undefined }));
  expect(failures).toEqual([expect.stringMatching(/self.signed certificate.*private one/)]);
});

test('names a missing server right', async () => {
  const { peer, fleet } = await startPeer();
  peer.records.users.handrail.siteadmin = siteRights.manageUsers;
  expect(await listFailures(fleet)).toEqual([expect.stringContaining('add "Manage User Groups"')]);
});

test('names the missing rights and the restrictions in a group', async () => {
  const { peer, fleet } = await startPeer();
  peer.records.users.handrail.removeRights = meshRights.wake | meshRights.noTerminal;
  expect(await listFailures(fleet)).toEqual([
    'In the service account\'s permissions on Office, add "Wake Devices" and remove "No Terminal Access".',
  ]);
});
