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

/** Compiles the script's C# as written, and again with Linux equivalents in place of its kernel32.dll imports. */
const addTypeStub = String.raw`function Add-Type($Namespace, $Name, $UsingNamespace, $MemberDefinition) {
  Microsoft.PowerShell.Utility\Add-Type @PSBoundParameters -Name Original -ErrorAction Stop
  $linuxDefinition = ($MemberDefinition -replace '\[DllImport[^;]+;') + '
    static SafeFileHandle CreateFileW(string path, params object[] options) => System.IO.File.OpenHandle(path[4..]);
    static string ResolvePath(SafeFileHandle file) =>
      new System.IO.FileInfo("/proc/self/fd/" + file.DangerousGetHandle()).LinkTarget;
    static int GetFinalPathNameByHandleW(SafeFileHandle file, StringBuilder path, int capacity, uint flags) =>
      path.Append(@"\\?\" + ResolvePath(file)).Length;
    static bool SetFileInformationByHandle(SafeFileHandle file, int informationClass, ref byte value, int size) {
      System.IO.File.Delete(ResolvePath(file));
      return true;
    }'
  Microsoft.PowerShell.Utility\Add-Type @PSBoundParameters -MemberDefinition $linuxDefinition -ErrorAction Stop
}`;

function clearTempFiles(systemDrive: string, stubs = '') {
  const env = { SystemDrive: systemDrive, SystemRoot: join(systemDrive, 'Windows'), MIN_AGE_DAYS: '7' };
  return runPowerShell([addTypeStub, stubs, getSource('clearTempFiles')].join('\n'), env);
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

  expect(await clearTempFiles(directory)).toContain('Files deleted: 2');
  expect([...deleted, ...kept].filter(existsSync)).toEqual(kept);
});

test('clearTempFiles deletes nothing through a directory that becomes a link after it was listed', async ({
  sandbox,
}) => {
  await sandbox.createFile('Windows/Temp/swapped/old', { ageDays: 9 });
  const protectedPath = await sandbox.createFile('Data/old', { ageDays: 9 });
  const stub = String.raw`function Get-ChildItem($LiteralPath) {
    $items = Microsoft.PowerShell.Management\Get-ChildItem -LiteralPath $LiteralPath
    if ($LiteralPath -like '*swapped') { rm -r $LiteralPath; ln -s "$env:SystemDrive/Data" $LiteralPath }
    $items
  }`;
  await clearTempFiles(sandbox.directory, stub);
  expect(existsSync(protectedPath)).toBe(true);
});

test('clearTempFiles keeps a new file that has old timestamps, as one from an archive does', async ({
  sandbox,
}) => {
  const path = await sandbox.createFile('Windows/Temp/extracted', { ageDays: 9 });
  // On Linux, .NET derives the creation time from the modification time.
  const stub =
    'Update-TypeData -TypeName System.IO.FileInfo -MemberType NoteProperty -MemberName CreationTime -Value (Get-Date)';
  await clearTempFiles(sandbox.directory, stub);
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
