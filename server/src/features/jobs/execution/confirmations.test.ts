import type { EndpointInput } from '@handrail/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { millisecondsInHour } from 'date-fns/constants';
import { expect, vi } from 'vitest';
import { test } from '../../../../test/support/fixtures';
import { waitForJob } from '../../../../test/support/features/jobs';
import type { Workspace } from '../../../../test/support/workspace';

interface Scenario extends Omit<EndpointInput<'runAction'>, 'id'> {
  deviceName: string;
}

const reboot: Scenario = { deviceName: 'SRV-DC-01', actionKey: 'reboot' };
const startSpooler: Scenario = {
  deviceName: 'SRV-PRINT-01',
  actionKey: 'startService',
  parameters: { serviceName: 'Spooler' },
};
const scenarios: (Scenario & { confirmed: string; refuted: string })[] = [
  { ...reboot, confirmed: 'back online with a new boot time', refuted: "didn't restart" },
  { deviceName: 'ACCOUNTS-01', actionKey: 'shutdown', confirmed: 'gone offline', refuted: 'still online' },
  { deviceName: 'LT-SALES-01', actionKey: 'wake', confirmed: 'is online', refuted: "didn't come online" },
  { ...startSpooler, confirmed: 'The service is running', refuted: 'The service is stopped' },
  {
    deviceName: 'FRONTDESK-02',
    actionKey: 'endProcess',
    parameters: { pid: 7312, processName: 'SearchIndexer.exe' },
    confirmed: 'is gone',
    refuted: 'still running',
  },
];

async function startJob(workspace: Workspace, { deviceName, actionKey, parameters }: Scenario) {
  const { id } = await workspace.findDevice(deviceName);
  return workspace.technician.runAction({ id, actionKey, parameters });
}

async function expireConfirmation({ technician, clock }: Workspace, job: { id: string }) {
  await waitForJob(technician, job, ({ statusDetail }) => statusDetail);
  clock.advance(millisecondsInHour);
  return waitForJob(technician, job);
}

test.for(scenarios)('$actionKey succeeds once its effect is observed', async (scenario, { workspace }) => {
  const job = await waitForJob(workspace.technician, await startJob(workspace, scenario));
  expect(job).toMatchObject({ status: 'succeeded', output: expect.stringContaining(scenario.confirmed) });
});

test.for(scenarios)(
  '$actionKey fails when it is accepted but has no effect',
  async (scenario, { workspace }) => {
    workspace.fleet.controls.overrideOperations({ hasEffect: false });
    const job = await expireConfirmation(workspace, await startJob(workspace, scenario));
    expect(job).toMatchObject({ status: 'failed', statusDetail: expect.stringContaining(scenario.refuted) });
  },
);

test('a reboot that ends the connection before its exit code is confirmed by boot time', async ({
  workspace,
}) => {
  const { fleet, technician } = workspace;
  fleet.controls.overrideOperations({ ending: 'disconnect' });
  const job = await waitForJob(
    technician,
    await startJob(workspace, reboot),
    ({ statusDetail }) => statusDetail,
  );
  fleet.controls.updateDevice((await workspace.findDevice(reboot.deviceName)).fleetId, {
    bootedAt: new Date(),
  });
  expect(await waitForJob(technician, job)).toMatchObject({ status: 'succeeded', exitCode: null });
});

test('jitter in the boot time is not a reboot', async ({ workspace }) => {
  const { fleet, technician } = workspace;
  const { fleetId, bootedAt } = await workspace.findDevice(reboot.deviceName);
  fleet.controls.overrideOperations({ hasEffect: false });
  const job = await waitForJob(
    technician,
    await startJob(workspace, reboot),
    ({ statusDetail }) => statusDetail,
  );
  fleet.controls.updateDevice(fleetId, { bootedAt: addSeconds(bootedAt!, 2) });
  expect((await expireConfirmation(workspace, job)).status).toBe('failed');
});

test('a service whose state cannot be read is reported as unconfirmed', async ({ workspace }) => {
  vi.spyOn(workspace.fleet, 'readServiceState').mockResolvedValue('unknown');
  const job = await expireConfirmation(workspace, await startJob(workspace, startSpooler));
  expect(job).toMatchObject({
    status: 'failed',
    exitCode: 0,
    statusDetail: expect.stringMatching(/^Unconfirmed/),
  });
});

test('a device that is offline after an outage of the fleet server does not confirm a shutdown', async ({
  workspace,
}) => {
  const { fleet, technician } = workspace;
  fleet.controls.overrideOperations({ hasEffect: false });
  const job = await startJob(workspace, { deviceName: 'ACCOUNTS-01', actionKey: 'shutdown' });
  await waitForJob(technician, job, ({ statusDetail }) => statusDetail);

  fleet.controls.setReachable(false);
  const readDevice = vi.spyOn(fleet, 'readDevice');
  await expect.poll(() => readDevice.mock.settledResults.map(({ type }) => type)).toContain('rejected');
  fleet.controls.updateDevice((await workspace.findDevice('ACCOUNTS-01')).fleetId, { online: false });
  fleet.controls.setReachable(true);

  expect(await expireConfirmation(workspace, job)).toMatchObject({
    status: 'failed',
    statusDetail: "Unconfirmed. The device wasn't seen going offline.",
  });
});
