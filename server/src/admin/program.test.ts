import { expect, test } from 'vitest';
import { runAdmin } from '../../test/support/commandLine';

test('help needs no settings', async () => {
  expect(await runAdmin({}, ['--help'])).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('reset-password'),
  });
});

test.for([
  { command: 'create sam', message: 'Enter an e-mail address' },
  { command: 'create sam@handrail.example --role boss', message: 'Use one of admin, technician' },
  { command: 'create sam@handrail.example --password', message: "unknown option '--password'" },
  { command: 'audit --since 03/04/2027', message: 'Use 2027-01-31' },
])('$command is a usage error', async ({ command, message }) => {
  expect(await runAdmin({}, command.split(' '))).toMatchObject({
    exitCode: 2,
    stderr: expect.stringContaining(message),
  });
});

test('a command asks only for the settings that it uses', async () => {
  const { exitCode, stderr } = await runAdmin({}, ['list']);

  expect(exitCode).toBe(1);
  expect(stderr).toContain('DATABASE_URL is not set');
  expect(stderr).not.toMatch(/MESHCENTRAL|SECRET_KEY/);
});
