import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

const sourceDirectories = '{contract,server,dev}';
const globalSetup = 'server/test/support/globalSetup.ts';

/** Suites named `<file>.<suite>.test.ts` need more than Node and PostgreSQL, or run for minutes. */
const optionalSuites = ['meshcentral', 'powershell', 'mailbox', 'ntfy', 'faults'];

function defineOptionalSuite(name: string): TestProjectInlineConfiguration {
  return {
    extends: true,
    test: {
      name,
      globalSetup,
      include: [`${sourceDirectories}/**/*.${name}.test.ts`],
      fileParallelism: false,
      testTimeout: 180_000,
      hookTimeout: 600_000,
      // Each fault test creates a PostgreSQL cluster of its own, and waits for recovery in real time.
      ...(name === 'faults' && { globalSetup: [], testTimeout: 720_000 }),
    },
  };
}

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    exclude: ['**/node_modules/**'],
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          globalSetup,
          include: [`${sourceDirectories}/**/*.test.ts`],
          exclude: optionalSuites.map((name) => `**/*.${name}.test.ts`),
        },
      },
      ...optionalSuites.map(defineOptionalSuite),
    ],
  },
});
