import { chown, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa, type ResultPromise } from 'execa';
import { vi } from 'vitest';
import { getUnprivilegedUser } from '../../support/services/unprivilegedUser';

/** `immediate` skips the checkpoint, so the next start runs crash recovery. */
const signalsByShutdownMode = { fast: 'SIGINT', immediate: 'SIGQUIT' } as const;

/** A cluster in a temporary directory that listens only on a Unix socket there, set up as docs/server.md says. */
export async function createPostgresCluster() {
  const { stdout: binaryDirectory } = await execa`pg_config --bindir`;
  const { uid, gid } = await getUnprivilegedUser();
  const directory = await mkdtemp(join(tmpdir(), 'handrail-postgres-'));
  await chown(directory, uid, gid);
  const dataDirectory = join(directory, 'data');
  const logPath = join(directory, 'postgres.log');
  const runProgram = execa({
    ...(process.getuid!() === 0 && { uid, gid }),
    cwd: directory,
    extendEnv: false,
    env: {
      PATH: `${binaryDirectory}:/usr/bin:/bin`,
      PGDATA: dataDirectory,
      PGHOST: directory,
      PGUSER: 'postgres',
      LC_ALL: 'C',
    },
  });
  let postmaster: ResultPromise | undefined;

  async function start() {
    const runDaemon = runProgram({
      reject: false,
      stderr: { file: logPath, append: true },
      buffer: false,
      forceKillAfterDelay: false,
    });
    postmaster = runDaemon`postgres -k ${directory} -c listen_addresses= -c fsync=off`;
    await vi.waitFor(() => runProgram`pg_isready`, { timeout: 60_000, interval: 100 });
  }

  async function stop(mode: keyof typeof signalsByShutdownMode) {
    postmaster?.kill(signalsByShutdownMode[mode]);
    await postmaster;
  }

  /** Replaces the cluster with a new one that has an empty database at the same address. */
  async function initializeCluster() {
    await stop('immediate');
    await rm(dataDirectory, { recursive: true, force: true });
    await runProgram`initdb --username postgres --auth trust --no-sync --encoding UTF8`;
    await start();
    await runProgram`createuser handrail`;
    await runProgram`createdb --owner handrail --encoding UTF8 --template template0 handrail`;
  }

  await initializeCluster();
  return {
    url: `postgresql:///handrail?${new URLSearchParams({ host: directory, port: '5432', user: 'handrail' })}`,
    start,
    stop,
    readLog: () => readFile(logPath, 'utf8'),
    createBackup: () => runProgram`pg_dump --format custom --file handrail.dump handrail`,
    async restoreBackup() {
      await initializeCluster();
      await runProgram`pg_restore --no-owner --role handrail --single-transaction --dbname handrail handrail.dump`;
    },
    async destroy() {
      await stop('immediate');
      await rm(directory, { recursive: true });
    },
  };
}
