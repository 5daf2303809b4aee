import { test as base } from '@playwright/test';
import { startGateway, type Gateway } from '../../dev/workspace/gateway';
import { startWorkspace } from '../../server/test/support/workspace';
import { AppDriver } from './AppDriver';

interface Fixtures {
  workspaceOptions: Parameters<typeof startWorkspace>[0];
  workspace: Awaited<ReturnType<typeof startWorkspace>>;
  gateway: Gateway;
  app: AppDriver;
}

/** Each test has its own database, server, simulated fleet and phone, and starts at Sign-in. */
export const test = base.extend<Fixtures>({
  workspaceOptions: [{}, { option: true }],
  async workspace({ workspaceOptions }, use) {
    const workspace = await startWorkspace(workspaceOptions);
    await use(workspace);
    await workspace.stop();
  },
  async gateway({ workspace }, use) {
    const gateway = await startGateway(workspace.apiUrl, process.env.PREVIEW_DIRECTORY);
    await use(gateway);
    await gateway.stop();
  },
  async app({ page, gateway }, use) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.goto(`${gateway.url}/phone.html`);
    await use(new AppDriver(page));
    test.expect(pageErrors).toEqual([]);
  },
});

export const { expect } = test;
