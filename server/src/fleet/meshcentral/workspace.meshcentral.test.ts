import { hostname } from 'node:os';
import { defaultThresholds } from '@handrail/contract';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startMeshCentral, type MeshCentral } from '../../../../dev/meshcentral/startMeshCentral';
import { waitForJob } from '../../../test/support/features/jobs';
import { startWorkspace, type Workspace } from '../../../test/support/workspace';
import type { Fleet } from '../Fleet';
import { createMeshCentralFleet } from './createMeshCentralFleet';
import { meshRights, siteRights } from './records/rights';

// The whole server, through its HTTP API, on a real MeshCentral and agent.

let meshCentral: MeshCentral;
let workspace: Workspace<Fleet>;
let technician: Workspace['technician'];
let id: string;

beforeAll(async () => {
  meshCentral = await startMeshCentral();
  workspace = await startWorkspace({
    fleet: createMeshCentralFleet(meshCentral.settings, pino({ level: 'silent' })),
  });
  technician = workspace.technician;
  id = (await workspace.findDevice(hostname())).id;
});

afterAll(async () => {
  await workspace?.stop();
  await workspace?.fleet.close();
  await meshCentral?.stop();
});

function startCommand(command: string) {
  return technician.runAction({ id, actionKey: 'runCommand', parameters: { shell: 'sh', command } });
}

async function startSavedScript(
  fields: { name: string; source: string; timeoutSeconds?: number },
  value = 'unused',
) {
  const script = await workspace.admin.createScript({
    shell: 'sh',
    supportedOs: ['linux'],
    parameters: [{ name: 'VALUE', label: 'Value' }],
    ...fields,
  });
  const parameters = { scriptId: script.id, scriptVersion: script.version, variables: { VALUE: value } };
  return technician.runAction({ id, actionKey: 'runScript', parameters });
}

async function listProcessNames() {
  return (await technician.listProcesses({ id })).items.map(({ name }) => name);
}

test('opening a device reads its CPU, RAM and disk', async () => {
  const reading = expect.any(Number);
  const openDevice = () => technician.getDeviceHealth({ id }).then(() => technician.getDevice({ id }));
  await expect.poll(openDevice).toMatchObject({ cpuPct: reading, ramPct: reading, diskFreePct: reading });
});

test("the agent's readings raise alerts at thresholds that every machine reaches", async () => {
  const thresholds = {
    ...defaultThresholds,
    ram: { warning: 1, critical: 1 },
    disk: { warning: 100, critical: 100 },
    sustainedMinutes: 0,
  };
  await workspace.admin.updateThresholds({ thresholds });
  onTestFinished(async () => void (await workspace.admin.updateThresholds({ thresholds: null })));
  const listAlertTitles = async () => {
    await technician.getDeviceHealth({ id });
    return (await technician.listAlerts({ deviceId: id })).items.map(({ title }) => title);
  };
  await expect
    .poll(listAlertTitles, { timeout: 120_000, interval: 1000 })
    .toEqual(expect.arrayContaining(['High RAM usage', 'Low disk space on /']));
});

test("a job has the device's output and exit code", async () => {
  const job = await startCommand("uname -n; echo 'è ç 微' >&2; exit 3");
  expect(await waitForJob(technician, job)).toMatchObject({
    status: 'failed',
    exitCode: 3,
    output: `${hostname()}\nè ç 微\n`,
  });
});

test('a 50 KB saved script receives an awkward parameter as data', async () => {
  const value = `it's "quoted" $(id) \`id\` $HOME\nÜberwachung 微信`;
  const source = `${'# Padding.\n'.repeat(5000)}printf '%s\\n' "$VALUE"`;
  const job = await startSavedScript({ name: 'Print a value', source }, value);
  expect(await waitForJob(technician, job)).toMatchObject({ status: 'succeeded', output: `${value}\n` });
});

test('a job with 20 MiB of output succeeds and keeps its beginning and end', async () => {
  const { status, output } = await waitForJob(technician, await startCommand('seq 2800000'));
  expect([status, output.slice(0, 4), output.slice(-8)]).toEqual(['succeeded', '1\n2\n', '2800000\n']);
});

test('cancelling a job ends its process', async () => {
  const job = await startCommand('printf waiting; tail -f /dev/null');
  await waitForJob(technician, job, ({ currentLine }) => currentLine === 'waiting');
  await expect.poll(listProcessNames).toContain('tail');
  await technician.cancelJob({ id: job.id });
  expect(await waitForJob(technician, job)).toMatchObject({ status: 'cancelled' });
  await expect.poll(listProcessNames).not.toContain('tail');
});

test('a script that exceeds its timeout fails and its process ends', async () => {
  const job = await startSavedScript({
    name: 'Hang',
    source: 'echo started; tail -f /dev/null',
    timeoutSeconds: 60,
  });
  await waitForJob(technician, job, ({ output }) => output === 'started\n');
  workspace.clock.advance(61_000);
  expect(await waitForJob(technician, job)).toMatchObject({ status: 'failed', exitCode: null });
  await expect.poll(listProcessNames).not.toContain('tail');
});

test('ending a process succeeds when it is gone', async () => {
  const { output } = await waitForJob(technician, await startCommand('sleep 600 & echo $!'));
  const parameters = { pid: Number(output), processName: 'sleep' };
  const job = await technician.runAction({ id, actionKey: 'endProcess', parameters });
  expect(await waitForJob(technician, job)).toMatchObject({ status: 'succeeded', exitCode: 0 });
});

test('a reboot that only reached the recorder claims no success', async () => {
  const job = await technician.runAction({ id, actionKey: 'reboot' });
  await waitForJob(technician, job, ({ statusDetail }) => statusDetail?.includes('come back'));
  workspace.clock.advance(31 * 60_000);
  expect(await waitForJob(technician, job)).toMatchObject({
    status: 'failed',
    statusDetail: expect.stringContaining('boot time is unchanged'),
  });
  expect(await meshCentral.agent.readRecordedCommands()).toContainEqual(['systemctl', 'reboot']);
});

test('a service command that only reached the recorder claims no success', async () => {
  const job = await technician.runAction({
    id,
    actionKey: 'startService',
    parameters: { serviceName: 'cups' },
  });
  await waitForJob(technician, job, ({ statusDetail }) => statusDetail?.includes('state back'));
  workspace.clock.advance(60_000);
  expect(await waitForJob(technician, job)).toMatchObject({
    status: 'failed',
    statusDetail: 'The service is stopped.',
  });
  expect(await meshCentral.agent.readRecordedCommands()).toContainEqual(['systemctl', 'start', '--', 'cups']);
});

test('a right that is lost in MeshCentral is lost in the workspace', async () => {
  await meshCentral.setUserRights('technician', meshRights.remoteControl);
  onTestFinished(() => meshCentral.setUserRights('technician'));
  const listActionKeys = async () => (await technician.listDeviceActions({ id })).items.map(({ key }) => key);
  await expect.poll(listActionKeys).not.toContain('runCommand');
  await expect(startCommand('id')).rejects.toMatchObject({ status: 403 });
});

test('a user who is locked in MeshCentral can no longer open the device', async () => {
  const canOpenDevice = () => workspace.viewer.getDevice({ id }).then(Boolean, () => false);
  expect(await canOpenDevice()).toBe(true);
  await meshCentral.sendAsAdministrator({
    action: 'edituser',
    id: meshCentral.userIds.viewer,
    siteadmin: siteRights.locked,
  });
  await expect.poll(canOpenDevice).toBe(false);
});
