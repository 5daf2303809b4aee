import initializeSqlite, { type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import { createSqliteEngine, type SqliteFileSystem } from './sqliteEngine';

const maxInstallAttempts = 100;
const installRetryDelayMs = 20;
const poolOptions = { name: 'handrail', preserveOnInitFailure: true, forceReinitIfPreviouslyFailed: true };

const sqlitePromise = initializeSqlite();

/** OPFS access handles are exclusive, so a second tab waits here until the first one closes. */
function acquirePoolLock(): Promise<void> {
  return new Promise((resolve) => {
    void navigator.locks.request('handrail.sqlitePool', () => {
      resolve();
      return new Promise<never>(() => {});
    });
  });
}

/** After a reload, the previous worker's access handles can outlive its lock by a few milliseconds. */
async function installPool(): Promise<SAHPoolUtil> {
  const sqlite = await sqlitePromise;
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await sqlite.installOpfsSAHPoolVfs(poolOptions);
    } catch (error) {
      if (attempt === maxInstallAttempts) throw error;
      await new Promise((resolve) => setTimeout(resolve, installRetryDelayMs));
    }
  }
}

function getPath(fileName: string): string {
  return `/${encodeURIComponent(fileName)}`;
}

async function openFileSystem(): Promise<SqliteFileSystem> {
  await acquirePoolLock();
  const pool = await installPool();
  return {
    // Like the phone's write-ahead log, this avoids a flush on every commit.
    openFile: (fileName) => new pool.OpfsSAHPoolDb(getPath(fileName)).exec('PRAGMA synchronous = OFF'),
    writeFile: async (fileName, contents) => pool.importDb(getPath(fileName), contents),
    deleteFile: async (fileName) => pool.unlink(getPath(fileName)),
  };
}

const fileSystemPromise = openFileSystem();

expose(
  createSqliteEngine(
    () => sqlitePromise,
    () => fileSystemPromise,
  ),
);
