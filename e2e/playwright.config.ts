import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from '../dev/chromium';

export default defineConfig({
  globalSetup: ['../server/test/support/globalSetup.ts', './support/buildApp.ts'],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getChromiumOptions(),
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'app', testIgnore: ['meshcentral/**', 'screenshots/**'] },
    { name: 'meshcentral', testDir: 'meshcentral' },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      use: { deviceScaleFactor: 1.5, viewport: { width: 414, height: 896 } },
    },
  ],
});
