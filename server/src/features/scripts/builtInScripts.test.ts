import { existsSync } from 'node:fs';
import type { BuiltInScriptKey } from '@handrail/contract';
import { execa } from 'execa';
import { expect } from 'vitest';
import { test } from '../../../test/support/features/scriptSandbox';
import { builtInScripts } from '../../core/database/migrations/0007_builtInScripts';

/**
 * Moves every absolute path that `find` is given below the sandbox, so that it deletes nothing outside it.
 * A test cannot set a file's ctime, so CMIN_REPLACEMENT names a predicate to use for `-cmin`.
 */
const confineFind = `find() {
  for argument; do
    shift
    case $argument in /*) argument=$SANDBOX$argument ;; -cmin) argument=\${CMIN_REPLACEMENT:--cmin} ;; esac
    set -- "$@" "$argument"
  done
  command find "$@"
}`;

function runScript(key: BuiltInScriptKey, directory: string, variables: Record<string, string> = {}) {
  const source = builtInScripts.find((script) => script.key === key)!.sourceByShell.sh;
  const env = { ...variables, SANDBOX: directory, PATH: `${directory}/bin:${process.env.PATH}` };
  return execa('sh', ['-c', `${confineFind}\n${source}`], { env, cwd: directory, reject: false });
}

const printArguments = { content: '#!/bin/sh\necho "${0##*/} $*"\n' };

test('largestDirectories lists the largest first', async ({ sandbox }) => {
  await sandbox.createFile('small/file', { content: 'x' });
  await sandbox.createFile('large $one/file', { content: 'x'.repeat(3 * 2 ** 20) });
  const { stdout } = await runScript('largestDirectories', sandbox.directory, { FOLDER: sandbox.directory });
  expect(stdout).toMatch(/3 MB .*\/large \$one\n +0 MB .*\/small$/);
});

test('clearTempFiles deletes only old files in the temporary directories', async ({ sandbox }) => {
  const deleted = [
    await sandbox.createFile('tmp/a b/old', { ageDays: 9 }),
    await sandbox.createFile('var/tmp/old', { ageDays: 9 }),
  ];
  const kept = [
    await sandbox.createFile('tmp/recent', { ageDays: 7 }),
    await sandbox.createFile('home/old', { ageDays: 9 }),
  ];
  const variables = { MIN_AGE_DAYS: '08', CMIN_REPLACEMENT: '-mmin' };
  const { stdout, exitCode } = await runScript('clearTempFiles', sandbox.directory, variables);
  expect([exitCode, stdout]).toEqual([0, expect.stringContaining('Files deleted: 2')]);
  expect([...deleted, ...kept].filter(existsSync)).toEqual(kept);
});

test('clearTempFiles keeps a new file that has old timestamps, as one from an archive does', async ({
  sandbox,
}) => {
  const paths = [
    await sandbox.createFile('tmp/extracted', { ageDays: 9 }),
    await sandbox.createFile('var/tmp/moved', { ageDays: 9 }),
  ];
  const { exitCode } = await runScript('clearTempFiles', sandbox.directory, { MIN_AGE_DAYS: '08' });
  expect([exitCode, paths.filter(existsSync)]).toEqual([0, paths]);
});

test('clearTempFiles deletes nothing when the age is not a number', async ({ sandbox }) => {
  const path = await sandbox.createFile('tmp/old', { ageDays: 9 });
  const { exitCode } = await runScript('clearTempFiles', sandbox.directory, { MIN_AGE_DAYS: '-1' });
  expect([exitCode, existsSync(path)]).toEqual([2, true]);
});

test('clearPrintQueue cancels every CUPS job', async ({ sandbox }) => {
  await sandbox.createFile('bin/cancel', printArguments);
  expect((await runScript('clearPrintQueue', sandbox.directory)).stdout).toBe(
    'cancel -a\nCleared the print queue.',
  );
});

test.for([
  { system: 'Linux', expected: 'journalctl --priority err --since 6 hours ago' },
  { system: 'Darwin', expected: 'log show --last 6h' },
])('recentErrors reads the log of $system', async ({ system, expected }, { sandbox }) => {
  await sandbox.createFile('bin/uname', { content: `#!/bin/sh\necho ${system}\n` });
  await sandbox.createFile('bin/journalctl', printArguments);
  await sandbox.createFile('bin/log', printArguments);
  expect((await runScript('recentErrors', sandbox.directory, { HOURS: '6' })).stdout).toContain(expected);
});

test('recentErrors fails when the log of a Mac cannot be read', async ({ sandbox }) => {
  await sandbox.createFile('bin/uname', { content: '#!/bin/sh\necho Darwin\n' });
  await sandbox.createFile('bin/log', { content: '#!/bin/sh\nexit 64\n' });
  expect((await runScript('recentErrors', sandbox.directory, { HOURS: '6' })).exitCode).toBe(64);
});
