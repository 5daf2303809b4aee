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

test('clearTempFiles keeps a new file that has old timestamps, as one from an archive does', async ({
  sandbox,
}) => {
  const path = await sandbox.createFile('Windows/Temp/extracted', { ageDays: 9 });
  // On Linux, .NET derives the creation time from the modification time.
  const stub =
    'Update-TypeData -TypeName System.IO.FileInfo -MemberType NoteProperty -MemberName CreationTime -Value (Get-Date)';
  const env = {
    SystemDrive: sandbox.directory,
    SystemRoot: join(sandbox.directory, 'Windows'),
    MIN_AGE_DAYS: '7',
  };
  await runPowerShell(`${stub}\n${getSource('clearTempFiles')}`, env);
  expect(existsSync(path)).toBe(true);
});

test('clearPrintQueue starts the running services that were stopped with the spooler', async ({
  sandbox,
}) => {
  await sandbox.createFile('System32/spool/PRINTERS/00001.SPL');
  const stubs = `
    function Get-Service { @{ Name = 'LPDSVC'; Status = 'Running' }; @{ Name = 'Fax'; Status = 'Stopped' } }
    function Stop-Service {}
    function Start-Service($Name) { "start $Name" }`;
  const output = await runPowerShell(`${stubs}\n${getSource('clearPrintQueue')}`, {
    SystemRoot: sandbox.directory,
  });
  expect(output.match(/^start .*/gm)).toEqual(['start Spooler', 'start LPDSVC']);
});
