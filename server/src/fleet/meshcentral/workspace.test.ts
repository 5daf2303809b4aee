import { expect, onTestFinished, test } from 'vitest';
import { waitForJob } from '../../../test/support/features/jobs';
import { deviceIds } from '../../../test/support/meshcentral/records';
import { startPeer } from '../../../test/support/meshcentral/ScriptedPeer';
import {
  createScriptedTerminal,
  sendConsentStatus,
} from '../../../test/support/meshcentral/scriptedTerminal';
import { startWorkspace } from '../../../test/support/workspace';

// The whole server, through its HTTP API, on the connector and the scripted peer.

async function startReboot(deviceName: string, handleTerminal: ReturnType<typeof createScriptedTerminal>) {
  const { peer, fleet } = await startPeer();
  peer.handleTerminal = handleTerminal;
  peer.agentAnswers = { cpuinfo: { cpu: { total: 5 } }, ps: { value: '{}' } };
  const workspace = await startWorkspace({ fleet });
  onTestFinished(workspace.stop);
  const { technician } = workspace;
  const job = await technician.runAction({
    id: (await workspace.findDevice(deviceName)).id,
    actionKey: 'reboot',
  });
  return { peer, workspace, technician, job };
}

const acceptingTerminal = createScriptedTerminal((process) => process.exit(0));
const isAwaitingDevice = ({ statusDetail }: { statusDetail: string | null }) =>
  statusDetail?.includes('come back');

test('a reboot succeeds when the device is back with a new boot time', async () => {
  const { peer, technician, job } = await startReboot('SERVER01', acceptingTerminal);
  await waitForJob(technician, job, isAwaitingDevice);
  peer.updateNode(deviceIds.windows, { conn: 0 });
  peer.updateNode(deviceIds.windows, { conn: 1, lastbootuptime: Date.now() });
  expect(await waitForJob(technician, job)).toMatchObject({ status: 'succeeded', exitCode: 0 });
  expect(peer.requests.map(({ action }) => action)).not.toContain('poweraction');
});

test('a reboot that ends the connection before its exit code can still succeed', async () => {
  const { peer, technician, job } = await startReboot('web-01', (socket) =>
    createScriptedTerminal(() => socket.terminate())(socket),
  );
  await waitForJob(technician, job, isAwaitingDevice);
  peer.updateNode(deviceIds.linux, { lastbootuptime: Date.now() });
  expect(await waitForJob(technician, job)).toMatchObject({ status: 'succeeded', exitCode: null });
});

test('a reboot fails when the device reconnects with its old boot time', async () => {
  const { peer, workspace, technician, job } = await startReboot('SERVER01', acceptingTerminal);
  await waitForJob(technician, job, isAwaitingDevice);
  peer.updateNode(deviceIds.windows, { conn: 0 });
  peer.updateNode(deviceIds.windows, { conn: 1 });
  workspace.clock.advance(31 * 60_000);
  expect(await waitForJob(technician, job)).toMatchObject({ status: 'failed' });
});

test('a job says that it is waiting for consent', async () => {
  const { technician, job } = await startReboot('SERVER01', (socket) => sendConsentStatus(socket, 1));
  await expect.poll(async () => (await technician.getJob({ id: job.id })).statusDetail).toMatch(/consent/);
  await technician.cancelJob({ id: job.id });
});
