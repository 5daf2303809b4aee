import { statfsSync } from 'node:fs';
import { freemem, hostname, release, totalmem } from 'node:os';
import { pino } from 'pino';
import { startMeshCentral } from '../../dev/meshcentral/startMeshCentral';
import { createMeshCentralFleet } from '../../server/src/fleet/meshcentral/createMeshCentralFleet';
import type { AppDriver } from '../support/AppDriver';
import { test as base, expect } from '../support/fixtures';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async workspaceOptions({}, use) {
    const meshCentral = await startMeshCentral();
    const fleet = createMeshCentralFleet(meshCentral.settings, pino({ level: 'silent' }));
    await use({ fleet });
    await fleet.close();
    await meshCentral.stop();
  },
});

test.describe.configure({ timeout: 300_000, mode: 'default' });

test.beforeEach(async ({ app, page, workspace }) => {
  await app.signIn(workspace.technician);
  await app.openTab('Search');
  await page.getByRole('searchbox').fill(hostname());
  await page.getByRole('button', { name: hostname() }).first().click();
});

async function readMeter(app: AppDriver, label: string) {
  const meterText = await app.getText(label).first().locator('..').innerText();
  return Number(/(\d+)%/.exec(meterText)?.[1]);
}

test("a technician finds the agent's device and reads this machine's health", async ({ app }) => {
  // Other programs change the readings, so each poll compares with the machine's current values.
  const options = { timeout: 120_000 };
  const getRamError = async () =>
    Math.abs((await readMeter(app, 'RAM')) - 100 * (1 - freemem() / totalmem()));
  const getDiskError = async () => {
    const { blocks, bfree, bavail } = statfsSync('/');
    return Math.abs((await readMeter(app, '/')) - (100 * bavail) / (blocks - bfree + bavail));
  };
  await expect.poll(getRamError, options).toBeLessThan(3);
  await expect.poll(getDiskError, options).toBeLessThan(2);
  await expect.poll(() => readMeter(app, 'CPU'), options).toBeGreaterThan(0);
});

test("a command's output arrives while it runs, followed by its exit code", async ({ app }) => {
  await app.pressButton('Actions');
  await app.pressButton('Run command');
  await app.getField('Command').fill('echo "kernel $(uname -r)"; sleep 15; echo "sum $((20 + 22))"; exit 7');
  await app.pressButton('Continue');
  await app.pressButton('Confirm');

  await expect(app.getText(`kernel ${release()}`)).toBeVisible();
  await expect(app.getText('Running')).toBeVisible();
  await expect(app.getText(`kernel ${release()} sum 42`)).toBeVisible({ timeout: 60_000 });
  await expect(app.getText('Failed')).toBeVisible();
  await expect(app.getText(/^Exit code/).locator('..')).toContainText('7');
});
