import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { createSqliteEngine, type SqliteEngine, type SqliteFileSystem } from './sqliteEngine';

let sqlitePromise: Promise<Sqlite3Static> | undefined;

/** Uses Node's own loader, because Jest's CommonJS loader cannot evaluate the package's `import.meta`. */
function initializeSqlite(): Promise<Sqlite3Static> {
  const requireModule = process.getBuiltinModule('node:module').createRequire(`${process.cwd()}/`);
  const sqliteModule = requireModule('@sqlite.org/sqlite-wasm') as { default(): Promise<Sqlite3Static> };
  return sqliteModule.default();
}

function loadSqlite(): Promise<Sqlite3Static> {
  sqlitePromise ??= initializeSqlite();
  return sqlitePromise;
}

/** Keeps files in the WebAssembly module's in-memory file system, under a prefix unique to this engine. */
export function createNodeEngine(): SqliteEngine {
  const prefix = crypto.randomUUID();
  const getPath = (fileName: string): string => `/${prefix}-${encodeURIComponent(fileName)}`;

  async function loadFileSystem(): Promise<SqliteFileSystem> {
    const { capi, oo1, wasm } = await loadSqlite();

    async function writeFile(fileName: string, contents: Uint8Array): Promise<void> {
      // The library's `instanceof Uint8Array` check rejects arrays from Jest's realm, so pass a pointer.
      const pointer = wasm.alloc(Math.max(contents.length, 1));
      wasm.heap8u().set(contents, pointer);
      capi.sqlite3_js_posix_create_file(getPath(fileName), pointer, contents.length);
      wasm.dealloc(pointer);
    }

    return {
      openFile: (fileName) => new oo1.DB(getPath(fileName), 'c', 'unix-none'),
      writeFile,
      // SQLite treats an empty file as a new database.
      deleteFile: (fileName) => writeFile(fileName, new Uint8Array()),
    };
  }

  return createSqliteEngine(loadSqlite, loadFileSystem);
}
