import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { expectRecovery } from './support/expectRecovery';
import { test } from './support/fixtures';
import { deviceNames, pollOptions, type Deployment } from './support/startDeployment';

/** Longer than the interval of the check that raises offline alerts. */
const agentReconnectDelayMs = 15_000;

/** The servers use the real clock, so this backdates what the offline rule reads by twice its grace period. */
async function skipTenMinutes({ database, findDevice }: Deployment) {
  const interval = sql`interval '10 minutes'`;
  for (const name of deviceNames) {
    const { id } = await findDevice(name);
    await sql`update devices set online_changed_at = online_changed_at - ${interval} where id = ${id}`.execute(
      database,
    );
    await sql`update latest_readings set sampled_at = sampled_at - ${interval} where device_id = ${id}`.execute(
      database,
    );
  }
  await sql`update fleet_status set since = since - ${interval}`.execute(database);
}

test('after a long MeshCentral outage, only the device that stays offline alerts', async ({
  deployment,
  workload,
}) => {
  const { database, fleet, proxies } = deployment;
  await fleet.waitForExecution();
  proxies.meshCentral.startOutage();
  fleet.setOnline(deviceNames, false);
  await deployment.waitForFleetStatus(false);
  await skipTenMinutes(deployment);

  proxies.meshCentral.endOutage();
  await deployment.waitForFleetStatus(true);
  await delay(agentReconnectDelayMs);
  fleet.setOnline(['web-01', 'web-02'], true);
  const offlineDevices = database.selectFrom('devices').select('name').where('online', '=', false);
  await expect.poll(() => offlineDevices.execute(), pollOptions).toEqual([{ name: 'web-03' }]);
  await skipTenMinutes(deployment);
  fleet.problems.add('web-03 offline');

  await expectRecovery(deployment, workload);
});

test('the workspace replaces connections on which MeshCentral has stopped answering', async ({
  deployment,
  workload,
}) => {
  await deployment.fleet.waitForExecution();
  deployment.proxies.meshCentral.stallAllConnections();

  await expectRecovery(deployment, workload);
});
