import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import type { WebSocket } from 'ws';

/** Stand-ins for the Windows programs that the generated PowerShell starts. */
const programs = {
  // cmd.exe /d /c COMMAND... 2>&1
  'cmd.exe': 'exec setsid --wait "${@:3:$#-3}" 2>&1',
  // taskkill.exe /PID ID /T /F
  'taskkill.exe': '[ "$3 $4" = "/T /F" ] && kill -KILL -- "-$2"',
  'shutdown.exe': 'echo "shutdown.exe $*"',
};

/**
 * Runs the connector's Windows bootstrap command with PowerShell 7 in a pseudo-terminal. `transformOutput` can
 * damage what the terminal sends.
 */
export function createPowerShellTerminal(transformOutput = (text: string) => text) {
  const directory = mkdtempSync(join(tmpdir(), 'handrail-powershell-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [name, source] of Object.entries(programs)) {
    writeFileSync(join(directory, name), `#!/bin/bash\n${source}\n`, { mode: 0o755 });
  }

  return (socket: WebSocket): void => {
    socket.send(Buffer.from('C:\\>'));
    socket.once('message', (typedLine: Buffer) => {
      // cmd.exe would end the argument at a quote and expand a percent sign.
      const [, bootstrap] = /-Command "([^"%\r\n]*)" & exit\r$/.exec(String(typedLine))!;
      const command = 'stty cols 240 rows 150; exec pwsh -NoLogo -NoProfile -Command "$BOOTSTRAP"';
      const child = spawn('script', ['--quiet', '--command', command, '/dev/null'], {
        env: {
          ...process.env,
          BOOTSTRAP: bootstrap,
          ComSpec: join(directory, 'cmd.exe'),
          PATH: `${directory}:${process.env.PATH}`,
          TERM: 'dumb',
          POWERSHELL_TELEMETRY_OPTOUT: '1',
          POWERSHELL_UPDATECHECK: 'Off',
        },
      });
      child.stdout
        .setEncoding('utf8')
        .on('data', (text: string) => socket.send(Buffer.from(transformOutput(text))));
      child.stdin.on('error', () => socket.close());
      child.on('close', () => socket.close());
      socket.on('message', (input: Buffer) => child.stdin.write(input));
      socket.on('close', () => child.kill());
    });
  };
}
