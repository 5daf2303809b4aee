import { expect, test } from 'vitest';
import { deviceIds } from '../../../test/support/meshcentral/records';
import { startPeer } from '../../../test/support/meshcentral/ScriptedPeer';
import { consentFlags } from './consent';

const request = { guestName: 'Guest', viewOnly: true, lifetimeMinutes: 15 };

test('a guest link is for the desktop only and expires', async () => {
  const { peer, fleet } = await startPeer();
  await fleet.createGuestLink(deviceIds.windows, request);
  expect(peer.requests.at(-1)).toMatchObject({ p: 2, viewOnly: true, expire: 15, consent: 0 });
});

test("a guest link keeps the device's consent prompt", async () => {
  const { peer, fleet } = await startPeer();
  peer.updateNode(deviceIds.windows, { consent: consentFlags.desktopPrompt });
  await fleet.createGuestLink(deviceIds.windows, request);
  expect(peer.requests.at(-1)).toMatchObject({ consent: consentFlags.desktopPrompt });
});

test('a guest link keeps the consent prompt that is required of its person', async () => {
  const { peer, fleet } = await startPeer();
  peer.records.users.helpdesk.consent = consentFlags.desktopPrompt;
  await fleet.createGuestLink(deviceIds.windows, { ...request, fleetUserId: 'user//helpdesk' });
  expect(peer.requests.at(-1)).toMatchObject({ consent: consentFlags.desktopPrompt });
});

test('a refused revocation is an error', async () => {
  const { peer, fleet } = await startPeer();
  peer.interceptRequest = ({ action }) =>
    action === 'removeDeviceShare' ? { result: 'Access denied' } : undefined;
  await expect(fleet.revokeGuestLink(deviceIds.windows, 'share')).rejects.toMatchObject({ code: 'refused' });
});
