import { z } from 'zod';
import type { EndpointTable } from '../core/endpoint';
import { defineOpenEnum, idSchema } from '../core/fields';
import { deviceSchema } from './devices';

export const viewers = ['companion', 'alternative'] as const;
export type Viewer = (typeof viewers)[number];

export const viewerSchemes: Record<Viewer, string> = {
  companion: 'handrail-remote',
  alternative: 'rustdesk',
};

// Neither form can be an IP address or a host name, which RustDesk would connect to directly.
const remoteIdPattern = String.raw`(?:\d{6,16}|[A-Za-z][\w-]{5,15})`;
/** A host name or IPv4 address, and a port. RustDesk does not read an IPv6 address from a link. */
export const rustDeskServerPattern = String.raw`[A-Za-z\d.-]+(?::\d{1,5})?`;
const rustDeskParameterPattern = String.raw`(?:key|password)=[\w%.~-]+`;
const rustDeskLinkPattern = new RegExp(
  String.raw`^rustdesk://connect/${remoteIdPattern}(?:/r)?(?:@${rustDeskServerPattern})?` +
    String.raw`(?:\?${rustDeskParameterPattern}(?:&${rustDeskParameterPattern})?)?$`,
);
const companionLinkPrefix = `${viewerSchemes.companion}://connect?url=`;
const guestUrlPattern = /^https:\/\/(?:[A-Za-z\d.-]+|\[[\da-f:]+\])(?::\d{1,5})?\/[!-~]*$/;

/** Spaces are removed, and a numeric id is regrouped as RustDesk displays it. */
export const remoteIdSchema = z
  .string()
  .max(40)
  .overwrite((id) => id.replace(/\s/g, ''))
  .regex(new RegExp(`^${remoteIdPattern}$`), 'Enter the ID that RustDesk shows, such as 482 115 907')
  .overwrite((id) => (/^\d{6,16}$/.test(id) ? id.replace(/\B(?=(\d{3})+$)/g, ' ') : id));

export function buildRustDeskLink(
  remoteId: string,
  selfHosted: { server: string; key: string | null } | null,
): string {
  const link = `rustdesk://connect/${remoteId.replace(/ /g, '')}`;
  if (!selfHosted) return link;
  return `${link}@${selfHosted.server}${selfHosted.key ? `?key=${encodeURIComponent(selfHosted.key)}` : ''}`;
}

export function buildCompanionLink(guestUrl: string): string {
  return companionLinkPrefix + encodeURIComponent(guestUrl);
}

/** The HTTPS guest link inside a companion link. Undefined unless the whole link has the expected form. */
export function extractGuestUrl(companionLink: string): string | undefined {
  const encodedUrl = companionLink.slice(companionLinkPrefix.length);
  // Only escapes of ASCII characters pass, so decoding cannot throw.
  if (/%(?![2-7][\dA-F])/.test(encodedUrl)) return undefined;
  const guestUrl = decodeURIComponent(encodedUrl);
  return guestUrlPattern.test(guestUrl) && buildCompanionLink(guestUrl) === companionLink
    ? guestUrl
    : undefined;
}

/** Other `rustdesk://` links can replace the viewer's server settings, so the scheme alone proves nothing. */
export function isViewerLink(viewer: Viewer, url: string): boolean {
  return viewer === 'companion' ? extractGuestUrl(url) !== undefined : rustDeskLinkPattern.test(url);
}

export const remoteEndpoints = {
  createRemoteSession: {
    method: 'POST',
    path: '/devices/:id/remote-session',
    summary: "Authorize a remote connection and return the viewer's link, which is a secret",
    permission: 'device.connect',
    input: z.object({ id: idSchema, viewer: z.enum(viewers).default('alternative') }),
    response: z.object({ viewer: defineOpenEnum(viewers), url: z.string() }),
  },
  setRemoteId: {
    method: 'PUT',
    path: '/devices/:id/remote-id',
    summary: "Set a device's RustDesk id. With null, the id is read from the device again.",
    permission: 'device.update',
    input: z.object({ id: idSchema, remoteId: remoteIdSchema.nullable() }),
    response: deviceSchema,
  },
} as const satisfies EndpointTable;
