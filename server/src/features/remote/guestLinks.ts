import { addMinutes } from 'date-fns/addMinutes';
import pMap from 'p-map';
import { hasDeviceRight, type Actor } from '../../core/access/Actor';
import type { DeviceRow } from '../../core/access/authorize';
import { loadActor } from '../../core/access/loadActor';
import { recordAudit } from '../../core/audit';
import type { Caller } from '../../core/feature';
import type { Services } from '../../core/services';

const lifetimeMinutes = 30;

type DeviceScope = Pick<DeviceRow, 'id' | 'groupId'>;

interface StoredLink extends DeviceScope {
  fleetId: string;
  fleetLinkId: string;
  viewOnly: boolean;
  /** Null once the link's session has ended. */
  accountId: string | null;
  epoch: string;
}

/** Anyone who holds a guest link can use it, so it needs the fleet's right to share a device. */
export function mayUseGuestLink(actor: Actor, device: DeviceScope): boolean {
  return (
    actor.permissions.has('device.connect') &&
    hasDeviceRight(actor, device, 'viewDesktop') &&
    hasDeviceRight(actor, device, 'shareDesktop')
  );
}

export async function issueGuestLink(
  { database, fleet, clock }: Services,
  { actor, sessionId }: Caller,
  device: DeviceRow,
): Promise<string> {
  const { name, fleetUserId } = await database
    .selectFrom('accounts')
    .select(['name', 'fleetUserId'])
    .where('id', '=', actor.id)
    .executeTakeFirstOrThrow();
  const viewOnly = !hasDeviceRight(actor, device, 'controlDesktop');
  const request = { guestName: name, fleetUserId: fleetUserId ?? undefined, viewOnly, lifetimeMinutes };
  const link = await fleet.createGuestLink(device.fleetId, request);
  await database
    .insertInto('guestLinks')
    .values({
      fleetLinkId: link.id,
      deviceId: device.id,
      // Null when the session ended during this request, so that the link is revoked.
      sessionId: database.selectFrom('sessions').select('id').where('id', '=', sessionId).forKeyShare(),
      viewOnly,
      expiresAt: addMinutes(clock.getTime(), lifetimeMinutes),
    })
    .execute();
  return link.url;
}

async function reviewGuestLink({ database, fleet }: Services, link: StoredLink): Promise<void> {
  const actor = link.accountId && (await loadActor(database, link.accountId));
  if (
    actor &&
    mayUseGuestLink(actor, link) &&
    (link.viewOnly || hasDeviceRight(actor, link, 'controlDesktop'))
  ) {
    await database
      .updateTable('guestLinks')
      .set({ checkedEpoch: link.epoch })
      .where('fleetLinkId', '=', link.fleetLinkId)
      .execute();
    return;
  }
  await fleet.revokeGuestLink(link.fleetId, link.fleetLinkId);
  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('guestLinks').where('fleetLinkId', '=', link.fleetLinkId).execute();
    await recordAudit(transaction, {
      actorId: null,
      action: 'guestLink.revoke',
      targetType: 'device',
      targetId: link.id,
    });
  });
}

/** Revokes each link whose session has ended, or whose holder has lost a right that it grants. */
export async function reviewGuestLinks(services: Services): Promise<void> {
  const { database, clock } = services;
  const now = clock.getTime().toISOString();
  await database.deleteFrom('guestLinks').where('expiresAt', '<', now).execute();
  const links = await database
    .selectFrom(['accessEpoch', 'guestLinks'])
    .innerJoin('devices', 'devices.id', 'guestLinks.deviceId')
    .leftJoin('sessions', (join) =>
      join.onRef('sessions.id', '=', 'sessionId').on('sessions.expiresAt', '>', now),
    )
    .select([
      'devices.id',
      'groupId',
      'fleetId',
      'fleetLinkId',
      'viewOnly',
      'accountId',
      'accessEpoch.txid as epoch',
    ])
    .where(({ eb, ref }) =>
      eb('accountId', 'is', null).or('checkedEpoch', 'is distinct from', ref('accessEpoch.txid')),
    )
    .execute();
  await pMap(links, (link) => reviewGuestLink(services, link), { concurrency: 4, stopOnError: false });
}
