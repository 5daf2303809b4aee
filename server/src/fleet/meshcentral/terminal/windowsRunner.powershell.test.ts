import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { isProcessRunning } from '../../../../test/support/meshcentral/isProcessRunning';
import { createPowerShellTerminal } from '../../../../test/support/meshcentral/powerShellTerminal';
import { deviceIds } from '../../../../test/support/meshcentral/records';
import { startPeer } from '../../../../test/support/meshcentral/ScriptedPeer';
import { observeOperation } from '../../../../test/support/fleet/observeOperation';

async function startScript(source: string, parameters = {}, terminal = createPowerShellTerminal()) {
  const { peer, fleet } = await startPeer();
  peer.handleTerminal = terminal;
  return observeOperation(fleet, deviceIds.windows, {
    type: 'script',
    shell: 'powershell',
    source,
    parameters,
  });
}

async function runScript(...options: Parameters<typeof startScript>) {
  return (await startScript(...options)).result;
}

test('keeps stdout and stderr in order and returns the exit code', async () => {
  const result = await runScript("'one'; [Console]::Error.WriteLine('two'); Write-Host 'è ç 微'; exit 7");
  expect(result).toEqual({ output: 'one\ntwo\nè ç 微\n', exitCode: 7 });
});

const signature = '# SIG # Begin signature block\n# MIIF\n# SIG # End signature block\n';
const failedLookup = '$item = Get-Item /no/such/file -ErrorAction SilentlyContinue';

test.each([
  { ending: 'an empty script', source: '', exitCode: 0 },
  { ending: 'a failed program', source: "sh -c 'exit 5' # comment", exitCode: 5 },
  { ending: 'a success after a failed program', source: "sh -c 'exit 5'; 'recovered'", exitCode: 0 },
  { ending: 'a failed cmdlet', source: 'Get-Item /no/such/file', exitCode: 1 },
  { ending: 'an exception', source: "throw 'broken'", exitCode: 1 },
  { ending: 'an unknown command', source: "Get-Misspelled; 'unreached'", exitCode: 1 },
  { ending: 'a syntax error', source: 'if (', exitCode: 1 },
  { ending: 'an error that the script continues after', source: "Write-Error 'minor'; 'next'", exitCode: 0 },
  { ending: 'named blocks', source: 'param($Code = 4) begin {} process { exit $Code }', exitCode: 4 },
  { ending: 'a failed program in a named block', source: "process { sh -c 'exit 5' }", exitCode: 5 },
  { ending: 'a failed program in a branch', source: "if ($false) {} else { sh -c 'exit 5' }", exitCode: 5 },
  { ending: 'a failed program with unparsed arguments', source: '/bin/false --% a', exitCode: 1 },
  {
    ending: 'a failed program and a cleanup',
    source: "try { sh -c 'exit 5' } finally { 'cleanup' }",
    exitCode: 5,
  },
  {
    ending: 'a caught and reported exception',
    source: "try { throw 'broken' } catch { Write-Error $_ }",
    exitCode: 1,
  },
  { ending: 'a failed program and a signature', source: `'😀'; sh -c 'exit 5'\n${signature}`, exitCode: 5 },
  {
    ending: 'an error and a return',
    source: "if ($true) { Write-Error 'broken'; return }; 'unreached'",
    exitCode: 1,
  },
  {
    ending: 'a failed lookup and a guard clause',
    source: `${failedLookup}; if (-not $item) { return }`,
    exitCode: 0,
  },
  {
    ending: 'a failed lookup and a skipped branch',
    source: `${failedLookup}; if ($item) { $item }`,
    exitCode: 0,
  },
  {
    ending: 'a failed lookup and an empty loop',
    source: `${failedLookup}; foreach ($file in $item) { $file }`,
    exitCode: 0,
  },
  {
    ending: "the error record that Windows PowerShell makes of a successful program's stderr",
    source: "sh -c 'exit 0'; Write-Error 'warning' -ErrorId NativeCommandError",
    exitCode: 0,
  },
  { ending: 'a prompt', source: 'Read-Host', exitCode: 1 },
])('exits with $exitCode after $ending', async ({ source, exitCode }) => {
  expect(await runScript(source)).toMatchObject({ exitCode });
});

test.each([
  ['-Version 99', 'requires PowerShell 99'],
  ['-Modules MissingModule', 'MissingModule'],
])('does not run a script that requires %s', async (requirement, message) => {
  const result = await runScript(`#Requires ${requirement}\nexit 7`);
  expect(result).toEqual({ output: expect.stringContaining(message), exitCode: 1 });
});

test('runs a script whose requirements are met', async () => {
  const result = await runScript('#Requires -Version 5.1 -Modules Microsoft.PowerShell.Utility\nexit 7');
  expect(result).toEqual({ output: '', exitCode: 7 });
});

test('prints a table that is followed by exit', async () => {
  const { output } = await runScript("[pscustomobject]@{ Name = 'Spooler' }; exit 0");
  expect(output).toContain('Spooler');
});

test('prints the message of an exception', async () => {
  const { output } = await runScript("'before'; throw 'The spooler ' + 'is missing'");
  expect(output).toMatch(/^before\n.*The spooler is missing/s);
});

test('passes awkward parameters as data', async () => {
  const value = `'single' "double" $(exit 9) \`n %PATH% a=b, & |\nè ç 微\n`;
  const { output } = await runScript('[Console]::Write($env:FIRST + $env:name)', {
    FIRST: value,
    name: 'MSSQL$BACKUP',
  });
  expect(output).toBe(`${value}MSSQL$BACKUP`);
});

test('gives a program an empty stdin', async () => {
  expect(await runScript("cat; 'after'")).toEqual({ output: 'after\n', exitCode: 0 });
});

test('runs a 100 KB script', async () => {
  const lines = range(2000).map((index) => `line ${index}`.padEnd(50, '.'));
  const { output } = await runScript(lines.map((line) => `'${line}'`).join('\r\n'));
  expect(output).toBe(`${lines.join('\n')}\n`);
});

test('delivers 20 MiB of output', async () => {
  const { output, exitCode } = await runScript("1..20 | ForEach-Object { [Console]::Write('x' * 1MB) }");
  expect({ length: output.length, exitCode }).toEqual({ length: 20 * 1024 ** 2, exitCode: 0 });
});

test('repeats a frame that the terminal never painted', async () => {
  let hasDropped = false;
  const terminal = createPowerShellTerminal((text) => {
    if (hasDropped || !text.includes(':part:')) return text;
    hasDropped = true;
    return text.replace(':part:', '');
  });
  const { output } = await runScript("'x' * 5000", {}, terminal);
  expect({ hasDropped, output }).toEqual({ hasDropped: true, output: `${'x'.repeat(5000)}\n` });
});

test('aborting kills the script and its child', async () => {
  const operation = await startScript(`
    $child = Start-Process sleep 600 -PassThru
    Write-Host -NoNewline "$PID $($child.Id) started"
    Start-Sleep 600`);
  await expect.poll(() => operation.output).toContain('started');
  const pids = operation.output.match(/\d+/g)!;
  expect(await Promise.all(pids.map(isProcessRunning))).toEqual([true, true]);

  operation.abort(new Error('cancelled'));
  await expect(operation.result).rejects.toThrow('cancelled');
  await expect.poll(() => Promise.all(pids.map(isProcessRunning))).toEqual([false, false]);
});

test('finishes although a process that the script started holds its output open', async () => {
  const { output, exitCode } = await runScript('(Start-Process sleep 600 -PassThru).Id');
  const pid = /^\d+/.exec(output)![0];
  expect({ exitCode, isRunning: await isProcessRunning(pid) }).toEqual({ exitCode: 0, isRunning: true });
  process.kill(Number(pid));
});
