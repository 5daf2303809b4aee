import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { statfs } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { get } from 'node:https';
import { freemem, hostname, release, totalmem, uptime } from 'node:os';
import { range } from 'es-toolkit';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startMeshCentral, type MeshCentral } from '../../../../dev/meshcentral/startMeshCentral';
import { describeFleet } from '../../../test/support/fleet/fleetSuite';
import { observeOperation } from '../../../test/support/fleet/observeOperation';
import type { Fleet, FleetEvent } from '../Fleet';
import { createMeshCentralFleet } from './createMeshCentralFleet';
import { fullRights, meshRights, siteRights } from './records/rights';

const importedGroupId = 'mesh/ops/imported';
const importedDeviceIds = range(25).map((index) => `node/ops/imported-${index}`);
const lastConnectedAt = new Date('2025-03-02T09:14:00Z');

let meshCentral: MeshCentral;
let fleet: Fleet;
let deviceId: string;

// This installation serves its domain under a sub-path and pages its device list.
beforeAll(async () => {
  meshCentral = await startMeshCentral({
    domainId: 'ops',
    domain: { maxDeviceView: 10 },
    transformDatabase: (records) => [
      ...records.map((record) =>
        record.type === 'user' ? { ...record, links: { [importedGroupId]: { rights: fullRights } } } : record,
      ),
      {
        _id: importedGroupId,
        type: 'mesh',
        domain: 'ops',
        name: 'Imported',
        mtype: 2,
        links: { 'user/ops/owner': { rights: fullRights } },
      },
      ...importedDeviceIds.flatMap((_id) => [
        {
          _id,
          type: 'node',
          domain: 'ops',
          meshid: importedGroupId,
          mtype: 2,
          name: _id,
          agent: { id: 4, caps: 15 },
        },
        {
          _id: `lc${_id}`,
          type: 'lastconnect',
          domain: 'ops',
          meshid: importedGroupId,
          time: lastConnectedAt.getTime(),
        },
      ]),
    ],
  });
  await meshCentral.sendAsAdministrator({
    action: 'addmeshuser',
    meshid: importedGroupId,
    usernames: ['handrail'],
    meshadmin: fullRights,
  });
  fleet = createMeshCentralFleet(meshCentral.settings, pino({ level: 'silent' }));
  deviceId = meshCentral.deviceId;
});

afterAll(async () => {
  await fleet?.close();
  await meshCentral?.stop();
});

async function recordEvents() {
  const events: FleetEvent[] = [];
  onTestFinished(fleet.subscribe((event) => events.push(event)));
  await expect.poll(() => events).toContainEqual({ type: 'connected' });
  return events;
}

async function findUser(userName: string) {
  return (await fleet.listUsers()).find(({ name }) => name === userName)!;
}

async function getStatusCode(url: string) {
  const [response] = (await once(get(url, { ca: meshCentral.settings.caCertificate }), 'response')) as [
    IncomingMessage,
  ];
  return response.resume().statusCode;
}

async function setGroupConsent(consent: number) {
  const editGroup = (flags: number) =>
    meshCentral.sendAsAdministrator({ action: 'editmesh', meshid: meshCentral.groupId, consent: flags });
  await editGroup(consent);
  onTestFinished(async () => void (await editGroup(0)));
}

describeFleet('The MeshCentral connector', () => ({ fleet, deviceId }));

test("reports this machine's name and boot time", async () => {
  const { name, bootedAt } = (await fleet.readDevice(deviceId))!;
  expect(name).toBe(hostname());
  expect(Math.abs(bootedAt!.getTime() - (Date.now() - uptime() * 1000))).toBeLessThan(60_000);
});

test("reports this machine's RAM use", async () => {
  const measureError = async () => {
    const { ramPct } = await fleet.readHealth(deviceId, { includeVolumes: false });
    return Math.abs(ramPct! - 100 * (1 - freemem() / totalmem()));
  };
  await expect.poll(measureError).toBeLessThan(1);
});

test('reports high CPU use while every core is busy', async () => {
  const source =
    'for core in $(seq "$(grep -c "^cpu[0-9]" /proc/stat)"); do nice yes >/dev/null & done; wait';
  const load = observeOperation(fleet, deviceId, { type: 'script', shell: 'sh', source, parameters: {} });
  onTestFinished(async () => {
    load.abort(new Error('cancelled'));
    await load.result.catch(() => undefined);
  });
  const readCpuPct = async () => (await fleet.readHealth(deviceId, { includeVolumes: false })).cpuPct;
  await expect.poll(readCpuPct, { interval: 500 }).toBeGreaterThan(90);
});

test("reports this machine's free disk space", async () => {
  const measureError = async () => {
    const { volumes } = await fleet.readHealth(deviceId, { includeVolumes: true });
    const { bavail, bsize } = await statfs('/');
    return Math.abs(volumes!.find(({ name }) => name === '/')!.freeBytes - bavail * bsize);
  };
  await expect.poll(measureError).toBeLessThan(50e6);
});

test("reports this machine's kernel", async () => {
  const { items } = await fleet.readInventory(deviceId);
  expect(items).toContainEqual({ category: 'Operating system', label: 'Kernel', value: release() });
});

test("reports this machine's version of bash", async () => {
  const version = execFileSync('bash', ['-c', 'printf %s.%s "${BASH_VERSINFO[@]:0:2}"'], {
    encoding: 'utf8',
  });
  const software = await fleet.readSoftware(deviceId);
  expect(software.find(({ name }) => name === 'bash')!.version).toContain(version);
});

test('has no remote id for a device without RustDesk', async () => {
  expect(await fleet.readRemoteId(deviceId)).toBeNull();
});

test('lists the devices of every page with their last contact', async () => {
  const offlineDevices = (await fleet.listDevices()).devices.filter(({ online }) => !online);
  expect(offlineDevices.map(({ id }) => id).sort()).toEqual([...importedDeviceIds].sort());
  expect(offlineDevices.map(({ lastSeenAt }) => lastSeenAt)).toEqual(
    importedDeviceIds.map(() => lastConnectedAt),
  );
});

test('emits a change of a device on any page after a listing', async () => {
  const events = await recordEvents();
  await fleet.listDevices();
  for (const nodeid of importedDeviceIds)
    await meshCentral.sendAsAdministrator({ action: 'changedevice', nodeid, name: 'Renamed' });
  const countRenamed = () =>
    events.filter((event) => event.type === 'deviceChanged' && event.device.name === 'Renamed').length;
  await expect.poll(countRenamed).toBe(importedDeviceIds.length);
});

test('emits the removal of a device', async () => {
  const events = await recordEvents();
  const removedId = importedDeviceIds.pop();
  await meshCentral.sendAsAdministrator({ action: 'removedevices', nodeids: [removedId] });
  await expect.poll(() => events).toContainEqual({ type: 'deviceRemoved', deviceId: removedId });
});

test('rejects a live read of an offline device', async () => {
  await expect(fleet.readSoftware(importedDeviceIds[0]!)).rejects.toMatchObject({ code: 'deviceOffline' });
});

test('reads an empty inventory of a device that never reported one', async () => {
  expect(await fleet.readInventory(importedDeviceIds[0]!)).toEqual({ serialNumber: null, items: [] });
});

test('emits and reflects a lost right', async () => {
  const events = await recordEvents();
  await meshCentral.setUserRights('helpdesk', meshRights.wake);
  await expect.poll(() => events).toContainEqual({ type: 'usersChanged' });
  expect((await findUser('helpdesk')).groupRights).toEqual({ [meshCentral.groupId]: ['wake'] });
});

test("adds a user group's rights on a device to the user's rights on its group", async () => {
  await meshCentral.setUserRights('helpdesk', meshRights.wake);
  const { ugrpid } = await meshCentral.sendAsAdministrator({ action: 'createusergroup', name: 'On call' });
  await meshCentral.sendAsAdministrator({ action: 'addusertousergroup', ugrpid, usernames: ['helpdesk'] });
  await meshCentral.sendAsAdministrator({
    action: 'adddeviceuser',
    nodeid: deviceId,
    userids: [ugrpid],
    rights: meshRights.power,
  });
  await expect
    .poll(async () => (await findUser('helpdesk')).deviceRights)
    .toEqual({ [deviceId]: ['power', 'wake'] });
});

test('reports a locked user', async () => {
  await meshCentral.sendAsAdministrator({
    action: 'edituser',
    id: meshCentral.userIds.admin,
    siteadmin: siteRights.locked,
  });
  expect((await findUser('admin')).locked).toBe(true);
});

test('a guest link opens until it is revoked', async () => {
  const link = await fleet.createGuestLink(deviceId, {
    guestName: 'Guest',
    viewOnly: true,
    lifetimeMinutes: 5,
  });
  await expect.poll(() => getStatusCode(link.url)).toBe(200);
  await fleet.revokeGuestLink(deviceId, link.id);
  await expect.poll(() => getStatusCode(link.url)).toBe(404);
});

test('a job waits for consent and does not start without it', async () => {
  await setGroupConsent(16);
  const operation = observeOperation(fleet, deviceId, { type: 'flushDns' });
  await expect.poll(() => operation.calls).toContain('consentRequest');
  operation.abort(new Error('cancelled'));
  await expect(operation.result).rejects.toThrow(/cancelled|did not grant consent/);
  expect(operation.calls).toEqual(['consentRequest']);
});

test('lists processes without a terminal where one needs consent', async () => {
  await setGroupConsent(16);
  expect(await fleet.readProcesses(deviceId)).toContainEqual(
    expect.objectContaining({ name: 'meshagent', cpuPct: null }),
  );
});

test('diagnostics report a group that the service account cannot see', async () => {
  await meshCentral.sendAsAdministrator({ action: 'createmesh', meshname: 'Hidden', meshtype: 2 });
  expect(await fleet.runDiagnostics()).toContainEqual({
    check: 'MeshCentral device groups',
    passed: false,
    detail: expect.stringContaining('sees 2 of 3 device groups. Members of the hidden ones: owner.'),
  });
});
