import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { describe, expect, onTestFinished, test } from 'vitest';
import { isProcessRunning } from '../../../../test/support/meshcentral/isProcessRunning';
import { createPosixProtocol } from './posixProtocol';

/** Runs the protocol in a local pseudo-terminal, with `systemShell` in place of /bin/sh. */
function startScript(systemShell: string, source: string, parameters = {}) {
  const protocol = createPosixProtocol({ shell: 'sh', source, parameters }, 'linux');
  const terminal = spawn('script', ['--quiet', '--command', 'bash --norc', '/dev/null']);
  onTestFinished(() => void terminal.kill());
  const result: { output: string; exitCode?: number } = { output: '' };
  terminal.stdout.once('data', () =>
    terminal.stdin.write(protocol.bootstrapInput.replace('/bin/sh', systemShell)),
  );
  terminal.stdout.on('data', (chunk: Buffer) => {
    for (const event of protocol.decodeOutput(chunk)) {
      if (event.type === 'ready') terminal.stdin.write(protocol.uploadChunks.shift()!);
      if (event.type === 'reply') terminal.stdin.write(event.input);
      if (event.type === 'output' && result.exitCode === undefined) result.output += String(event.bytes);
      if (event.type === 'exit') result.exitCode = event.exitCode;
    }
  });
  return {
    result,
    closed: once(terminal, 'close'),
    cancel: () => terminal.stdin.write(protocol.cancelInput),
    hangUp: () => terminal.kill('SIGKILL'),
  };
}

// /bin/sh is dash on Debian, and bash on Red Hat and macOS.
describe.each(['/bin/sh', 'bash --posix'])('the runner under %s', (systemShell) => {
  test('runs a long script with a parameter', async () => {
    const source = `${'# Padding.\n'.repeat(2000)}printf %s "$VALUE"; exit 3`;
    const { result, closed } = startScript(systemShell, source, { VALUE: '$a `b`\n' });
    await closed;
    expect(result).toEqual({ output: '$a `b`\n', exitCode: 3 });
  });

  test.each(['cancel', 'hangUp'] as const)(
    '%s kills the script and an orphaned child',
    async (interruption) => {
      const script = startScript(systemShell, '(sleep 600 & echo $!); echo $$ started; sleep 600');
      await expect.poll(() => script.result.output).toContain('started');
      const listRunning = () => Promise.all(script.result.output.match(/^\d+/gm)!.map(isProcessRunning));
      expect(await listRunning()).toEqual([true, true]);
      script[interruption]();
      await expect.poll(listRunning).toEqual([false, false]);
    },
  );

  test('leaves a daemon running after the script exits', async () => {
    const { result, closed } = startScript(systemShell, 'sleep 600 & echo $!');
    await closed;
    const pid = /^\d+/.exec(result.output)![0];
    expect(await isProcessRunning(pid)).toBe(true);
    process.kill(Number(pid));
  });
});
