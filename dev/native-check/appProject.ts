import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';

export const nativePlatforms = ['ios', 'android'] as const;
export type NativePlatform = (typeof nativePlatforms)[number];

export const appDirectory = fileURLToPath(new URL('../../app/', import.meta.url));

/** Resolves modules as the app does, from app/node_modules and then the repository root. */
export const requireFromApp = createRequire(appDirectory);

/** A tagged template that runs one of the app's installed command-line tools. */
export const runAppCommand = execa({
  cwd: appDirectory,
  preferLocal: true,
  env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
});

export function readAppFile(relativePath: string): Promise<string> {
  return readFile(join(appDirectory, relativePath), 'utf8');
}

export async function withTemporaryDirectory<Result>(
  run: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), 'handrail-native-'));
  try {
    return await run(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
