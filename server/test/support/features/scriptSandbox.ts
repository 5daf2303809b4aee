import { mkdir, mkdtemp, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { subDays } from 'date-fns/subDays';
import { test as baseTest } from 'vitest';

interface ScriptSandbox {
  directory: string;
  /** Creates an executable file below `directory`, and returns its absolute path. */
  createFile(path: string, options?: { content?: string; ageDays?: number }): Promise<string>;
}

/** A `test` that gives each test a temporary directory for a script to work in. */
export const test = baseTest.extend<{ prefix: string; sandbox: ScriptSandbox }>({
  prefix: join(tmpdir(), 'handrail-script-'),
  sandbox: async ({ prefix }, use) => {
    const directory = await mkdtemp(prefix);
    await use({
      directory,
      async createFile(path, { content = '', ageDays = 0 } = {}) {
        const absolutePath = join(directory, path);
        const time = subDays(new Date(), ageDays);
        await mkdir(dirname(absolutePath), { recursive: true });
        await writeFile(absolutePath, content, { mode: 0o755 });
        await utimes(absolutePath, time, time);
        return absolutePath;
      },
    });
    await rm(directory, { recursive: true });
  },
});
