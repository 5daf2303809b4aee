import { existsSync } from 'node:fs';
import { symlink } from 'node:fs/promises';
import { join } from 'node:path';
import type { BuiltInScriptKey } from '@handrail/contract';
import { execa } from 'execa';
import { expect } from 'vitest';
import { test } from '../../../test/support/features/scriptSandbox';
import { builtInScripts } from '../../core/database/migrations/0007_builtInScripts';

function getSource(key: BuiltInScriptKey) {
  return builtInScripts.find((script) => script.key === key)!.sourceByShell.powershell;
}

async function runPowerShell(command: string, env: Record<string, string>) {
  return (await execa('pwsh', ['-NoProfile', '-NonInteractive', '-Command', command], { env })).stdout;
}

test.for(builtInScripts)('$key parses', async ({ key }) => {
  const command = `$errors = $null
    [void][Management.Automation.Language.Parser]::ParseInput($env:SOURCE, [ref]$null, [ref]$errors)
    "$($errors.Count) errors $errors"`;
  expect((await runPowerShell(command, { SOURCE: getSource(key) })).trim()).toBe('0 errors');
});

test('largestDirectories sums nested files and lists the largest first', async ({ sandbox }) => {
  await sandbox.createFile('a small/file', { content: 'x' });
  await sandbox.createFile('large [1]/nested/file', { content: 'x'.repeat(3 * 2 ** 20) });
  const output = await runPowerShell(getSource('largestDirectories'), { FOLDER: sandbox.directory });
  expect(output).toMatch(/^ +3 MB .*large \[1\]\n +0 MB .*a small$/);
});

test('clearTempFiles deletes only old files, and follows no link out of a temporary directory', async ({
  sandbox,
}) => {
  const { directory, createFile } = sandbox;
  const deleted = [
    await createFile('Windows/Temp/a/old', { ageDays: 9 }),
    await createFile('Users/ada/AppData/Local/Temp/old', { ageDays: 9 }),
  ];
  const kept = [await createFile('Windows/Temp/recent'), await createFile('Data/old', { ageDays: 9 })];
  await symlink(join(directory, 'Data'), join(directory, 'Windows/Temp/link'));

  const env = { SystemDrive: directory, SystemRoot: join(directory, 'Windows'), MIN_AGE_DAYS: '7' };
  expect(await runPowerShell(getSource('clearTempFiles'), env)).toContain('Files deleted: 2');
  expect([...deleted, ...kept].filter(existsSync)).toEqual(kept);
});
