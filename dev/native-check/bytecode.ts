import { readFile, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import {
  appDirectory,
  requireFromApp,
  runAppCommand,
  withTemporaryDirectory,
  type NativePlatform,
} from './appProject';

export const maxBytecodeBytes = 5_500_000;

export interface BytecodeBuild {
  byteCount: number;
  /** Every bundled module, as a path from the repository root with a leading slash. */
  sourcePaths: string[];
}

function getHermescPath(): string {
  const packageDirectory = dirname(requireFromApp.resolve('hermes-compiler/package.json'));
  if (process.platform === 'win32') return join(packageDirectory, 'hermesc/win64-bin/hermesc.exe');
  return join(
    packageDirectory,
    'hermesc',
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
    'hermesc',
  );
}

/** Bundles the app and compiles it with the flags that Gradle and Xcode use for a release. */
export function buildBytecode(platform: NativePlatform): Promise<BytecodeBuild> {
  return withTemporaryDirectory(async (outputDirectory) => {
    const bundlePath = join(outputDirectory, 'main.js');
    const sourceMapPath = join(outputDirectory, 'main.js.map');
    const bytecodePath = join(outputDirectory, 'main.hbc');
    await runAppCommand`expo export:embed --platform ${platform} --dev false --minify false
      --entry-file ${join(appDirectory, 'index.js')}
      --bundle-output ${bundlePath} --sourcemap-output ${sourceMapPath}`;
    await runAppCommand`${getHermescPath()} -O -w -emit-binary -output-source-map -out ${bytecodePath} ${bundlePath}`;
    const sourceMap = JSON.parse(await readFile(sourceMapPath, 'utf8')) as { sources: string[] };
    return { byteCount: (await stat(bytecodePath)).size, sourcePaths: sourceMap.sources };
  });
}
