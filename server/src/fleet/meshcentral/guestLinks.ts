import { z } from 'zod';
import type { GuestLink, GuestLinkRequest } from '../records';
import { consentFlags, readConsentFlags } from './consent';
import type { ControlClient } from './control/ControlClient';
import { createRefusalError, parseReply } from './control/messages';
import { readNode, readOnlineNode } from './readNode';

const desktopProtocol = 2;
const maxGuestNameLength = 128;
const desktopConsentMask =
  consentFlags.desktopNotify | consentFlags.desktopPrompt | consentFlags.desktopPrivacyBar;

const shareReplySchema = z.object({ publicid: z.string(), url: z.url({ protocol: /^https$/ }) });

export async function createGuestLink(
  client: ControlClient,
  deviceId: string,
  request: GuestLinkRequest,
): Promise<GuestLink> {
  const node = await readOnlineNode(client, deviceId);
  const reply = await client.request({
    action: 'createDeviceShareLink',
    nodeid: deviceId,
    guestname: request.guestName.slice(0, maxGuestNameLength),
    p: desktopProtocol,
    viewOnly: request.viewOnly,
    // An expiry of 0 means "never".
    expire: Math.max(1, request.lifetimeMinutes),
    // For a guest, MeshCentral itself applies only the domain's and the group's flags.
    consent: (await readConsentFlags(client, node, request.fleetUserId)) & desktopConsentMask,
  });
  const { publicid, url } = parseReply(shareReplySchema, reply);
  return { id: publicid, url };
}

export async function revokeGuestLink(
  client: ControlClient,
  deviceId: string,
  linkId: string,
): Promise<void> {
  // A link stops working when its device is removed or hidden from the account that created it.
  if (!(await readNode(client, deviceId))) return;
  const reply = await client.request({ action: 'removeDeviceShare', nodeid: deviceId, publicid: linkId });
  if (!('removed' in reply)) throw createRefusalError(reply);
}
