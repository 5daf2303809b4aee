import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { get } from 'node:https';
import { text } from 'node:stream/consumers';
import { mapValues, retry } from 'es-toolkit';
import { ControlClient } from '../../server/src/fleet/meshcentral/control/ControlClient';
import type { ControlMessage } from '../../server/src/fleet/meshcentral/control/messages';
import { listDevices } from '../../server/src/fleet/meshcentral/listDevices';
import type { MeshCentralSettings } from '../../server/src/fleet/meshcentral/MeshCentralSettings';
import { fullRights, meshRights, siteRights } from '../../server/src/fleet/meshcentral/records/rights';
import { assertSandboxAvailable, startAgent, type Agent } from './sandbox/startAgent';
import { startMeshCentralServer, type MeshCentralServerOptions } from './startMeshCentralServer';

const { remoteControl, deviceDetails, wake, runCommands, power, guestSharing, viewOnly } = meshRights;
const technicianRights = remoteControl | deviceDetails | wake | runCommands | power | guestSharing;

const rightsByUser = {
  admin: fullRights,
  technician: technicianRights,
  helpdesk: technicianRights & ~power,
  viewer: remoteControl | viewOnly | deviceDetails,
};
type UserName = keyof typeof rightsByUser;

export interface MeshCentral {
  /** Connector settings for a service account with the least rights that docs/meshcentral.md lists. */
  settings: Required<MeshCentralSettings>;
  groupId: string;
  deviceId: string;
  /** Fleet user ids by sign-in name. */
  userIds: Record<UserName, string>;
  agent: Agent;
  /** Sends a control message as the site administrator, and rejects unless its result is "ok". */
  sendAsAdministrator(message: ControlMessage): Promise<ControlMessage>;
  /** Sets a user's rights on the device group. Without `rights`, restores the initial ones. */
  setUserRights(name: UserName, rights?: number): Promise<void>;
  stop(): Promise<void>;
}

/** Starts a throwaway MeshCentral with one device group, four users and one sandboxed Linux agent. */
export async function startMeshCentral(options: MeshCentralServerOptions = {}): Promise<MeshCentral> {
  assertSandboxAvailable();
  const server = await startMeshCentralServer(options);
  const client = new ControlClient(server.administrator);
  let agent: Agent | undefined;

  const stop = async (): Promise<void> => {
    client.close();
    await agent?.stop();
    await server.stop();
  };
  const sendAsAdministrator = async (message: ControlMessage): Promise<ControlMessage> => {
    const reply = await client.request(message);
    if (String(reply.result).toLowerCase() === 'ok' || reply.success) return reply;
    throw new Error(`MeshCentral answered "${message.action}" with: ${String(reply.result)}`);
  };

  try {
    const group = await sendAsAdministrator({ action: 'createmesh', meshname: 'Sandbox', meshtype: 2 });
    const groupId = String(group.meshid);
    const getUserId = (name: string): string => `user/${options.domainId ?? ''}/${name}`;
    const grantRights = async (name: string, rights: number): Promise<void> => {
      await sendAsAdministrator({
        action: 'addmeshuser',
        meshid: groupId,
        userids: [getUserId(name)],
        meshadmin: rights,
      });
    };

    const settings = { ...server.administrator, username: 'handrail', password: randomUUID() };
    await sendAsAdministrator({ action: 'adduser', username: settings.username, pass: settings.password });
    await sendAsAdministrator({
      action: 'edituser',
      id: getUserId(settings.username),
      siteadmin: siteRights.manageUsers | siteRights.manageUserGroups,
    });
    await grantRights(settings.username, technicianRights);
    for (const [username, rights] of Object.entries(rightsByUser)) {
      await sendAsAdministrator({ action: 'adduser', username, pass: randomUUID() });
      await grantRights(username, rights);
    }

    agent = await startAgent(await downloadMeshSettings(settings, groupId), server.port);
    return {
      settings,
      groupId,
      deviceId: await waitForDevice(client, agent),
      userIds: mapValues(rightsByUser, (_rights, name) => getUserId(name)),
      agent,
      sendAsAdministrator,
      setUserRights: (name, rights = rightsByUser[name]) => grantRights(name, rights),
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}

async function downloadMeshSettings(settings: MeshCentralSettings, groupId: string): Promise<string> {
  const url = new URL('meshsettings', settings.url);
  url.searchParams.set('id', groupId.slice(groupId.lastIndexOf('/') + 1));
  const [response] = (await once(get(url, { ca: settings.caCertificate }), 'response')) as [IncomingMessage];
  return text(response);
}

/** The boot time arrives with the first inventory, after the agent has loaded its JavaScript core. */
function waitForDevice(client: ControlClient, agent: Agent): Promise<string> {
  return retry(
    async () => {
      const device = (await listDevices(client)).devices.find(({ online }) => online);
      if (device?.bootedAt) return device.id;
      throw new Error(`The agent did not report to MeshCentral. Its output:\n${agent.getOutput()}`);
    },
    { retries: 240, delay: 500 },
  );
}
