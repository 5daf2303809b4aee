import {
  ApiError,
  buildCompanionLink,
  buildRustDeskLink,
  type EndpointResponse,
  type ParsedInput,
} from '@handrail/contract';
import { hasDeviceRight } from '../../core/access/Actor';
import { authorizeDevice, type DeviceRow } from '../../core/access/authorize';
import { recordAudit } from '../../core/audit';
import type { Caller } from '../../core/feature';
import type { Services } from '../../core/services';
import { FleetError } from '../../fleet/FleetError';
import { issueGuestLink, mayUseGuestLink } from './guestLinks';
import { discoverRemoteId } from './remoteIds';

async function createRustDeskLink(services: Services, { actor }: Caller, device: DeviceRow): Promise<string> {
  // A RustDesk link cannot be limited to viewing.
  if (!hasDeviceRight(actor, device, 'controlDesktop')) {
    throw new ApiError(
      403,
      'viewerNotPermitted',
      "You don't have permission to control this desktop, only to view it",
    );
  }
  const remoteId = device.remoteId ?? (await discoverRemoteId(services, device));
  if (!remoteId) throw new ApiError(409, 'viewerUnavailable', 'No RustDesk ID is known for this device');
  return buildRustDeskLink(remoteId, services.settings.rustDesk);
}

async function createCompanionLink(services: Services, caller: Caller, device: DeviceRow): Promise<string> {
  if (!mayUseGuestLink(caller.actor, device)) {
    throw new ApiError(
      403,
      'viewerNotPermitted',
      "You don't have permission to share this device in MeshCentral",
    );
  }
  if (!device.hasDesktop)
    throw new ApiError(409, 'viewerUnavailable', 'MeshCentral finds no desktop on this device');
  return buildCompanionLink(await issueGuestLink(services, caller, device));
}

export async function createRemoteSession(
  services: Services,
  caller: Caller,
  { id, viewer }: ParsedInput<'createRemoteSession'>,
): Promise<EndpointResponse<'createRemoteSession'>> {
  const { database, clock } = services;
  const actorId = caller.actor.id;
  const device = await authorizeDevice(database, caller.actor, id, 'viewDesktop');
  if (!device.online) throw new FleetError('deviceOffline', `Device ${id} is offline`);

  const createLink = viewer === 'companion' ? createCompanionLink : createRustDeskLink;
  const url = await createLink(services, caller, device);
  await database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('connections')
      .values({ deviceId: id, accountId: actorId, viewer, createdAt: clock.getTime() })
      .execute();
    await recordAudit(transaction, {
      actorId,
      action: 'device.connect',
      targetType: 'device',
      targetId: id,
      details: { viewer },
    });
  });
  return { viewer, url };
}
