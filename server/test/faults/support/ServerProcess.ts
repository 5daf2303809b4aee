import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { execa, execaNode, type ResultPromise } from 'execa';
import { vi } from 'vitest';

const serverDirectory = join(import.meta.dirname, '../../..');

/** Builds the production bundle into a directory of its own, and returns the bundle's path. */
export async function buildServerBundle(): Promise<string> {
  const outputDirectory = join(serverDirectory, 'dist', `faults-${crypto.randomUUID()}`);
  await execa({ cwd: serverDirectory })`npm run build -- --outdir=${outputDirectory}`;
  return join(outputDirectory, 'main.js');
}

/** One server of a deployment, which can be started again after it has ended. */
export class ServerProcess {
  /** Null unless the process is listening. */
  url: string | null = null;
  /** When this process last became the leader, or 0. */
  electedAtMs = 0;
  /** The last line of output of each process that ended without `stop`. */
  readonly crashReports: string[] = [];
  readonly errorLogLines: string[] = [];
  child: ResultPromise | undefined;
  private isExitExpected = false;

  constructor(
    private readonly bundlePath: string,
    private readonly environment: Record<string, string>,
  ) {}

  async start(): Promise<void> {
    const child = execaNode(this.bundlePath, {
      cwd: dirname(this.bundlePath),
      env: { ...this.environment, PORT: '0' },
      extendEnv: false,
      nodeOptions: [],
      ipc: false,
      all: true,
      buffer: false,
      reject: false,
      forceKillAfterDelay: false,
    });
    this.child = child;
    this.isExitExpected = false;

    let lastLine = '';
    createInterface(child.all).on('line', (line) => {
      lastLine = line;
      if (/^{"level":"(error|fatal)"/.test(line)) this.errorLogLines.push(line);
      if (this.isExitExpected) return;
      this.url ??= /listening at (http:[^"]+)/.exec(line)?.[1] ?? null;
      if (line.includes('This process is the leader')) this.electedAtMs = Date.now();
    });
    void child.then(() => {
      this.url = null;
      this.electedAtMs = 0;
      if (!this.isExitExpected) this.crashReports.push(lastLine);
    });

    await vi.waitUntil(() => this.url ?? child.exitCode !== null, { timeout: 60_000 });
    if (!this.url) throw new Error(`The server did not start: ${lastLine}`);
  }

  /** Resolves to the exit code. */
  async stop(signal: 'SIGKILL' | 'SIGTERM'): Promise<number | undefined> {
    this.isExitExpected = true;
    this.url = null;
    this.child?.kill(signal);
    return (await this.child)?.exitCode;
  }
}
