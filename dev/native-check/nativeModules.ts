import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import {
  appDirectory,
  requireFromApp,
  runAppCommand,
  withTemporaryDirectory,
  type NativePlatform,
} from './appProject';

interface PackageManifest {
  dependencies?: Record<string, string>;
  codegenConfig?: { name: string };
}

/** The projects link React Native directly, and on Android burnt only calls ToastAndroid. */
const exemptPackages: Record<NativePlatform, readonly string[]> = {
  ios: ['react-native'],
  android: ['react-native', 'burnt'],
};

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')) as PackageManifest;
}

/** Searches the module paths, because a package's `exports` can hide its package.json from `resolve`. */
function findPackageDirectory(name: string): string {
  const candidates = (requireFromApp.resolve.paths(name) ?? []).map((parent) => join(parent, name));
  const directory = candidates.find((candidate) => existsSync(candidate));
  if (!directory) throw new Error(`Package ${name} is not installed`);
  return directory;
}

function hasNativeCode(name: string, platform: NativePlatform): boolean {
  const entries = readdirSync(findPackageDirectory(name));
  return entries.some((entry) => entry === platform || (platform === 'ios' && entry.endsWith('.podspec')));
}

function listNativeDependencies(platform: NativePlatform): string[] {
  return Object.keys(readManifest(appDirectory).dependencies ?? {}).filter((name) =>
    hasNativeCode(name, platform),
  );
}

async function listLinkedPackages(platform: NativePlatform): Promise<string[]> {
  const expoPlatform = platform === 'ios' ? 'apple' : platform;
  const expoResult = await runAppCommand`expo-modules-autolinking resolve --platform ${expoPlatform} --json`;
  const reactNativeResult =
    await runAppCommand`expo-modules-autolinking react-native-config --platform ${platform} --json`;
  const { modules } = JSON.parse(expoResult.stdout) as { modules: { packageName: string }[] };
  const { dependencies } = JSON.parse(reactNativeResult.stdout) as { dependencies: object };
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}

export async function findAutolinkingProblems(platform: NativePlatform): Promise<string[]> {
  const linkedPackages = await listLinkedPackages(platform);
  return listNativeDependencies(platform)
    .filter((name) => !linkedPackages.includes(name) && !exemptPackages[platform].includes(name))
    .map((name) => `${name} has native code but is not autolinked`);
}

export function findCodegenProblems(platform: NativePlatform): Promise<string[]> {
  return withTemporaryDirectory(async (outputDirectory) => {
    await runAppCommand`react-native codegen --platform ${platform} --outputPath ${outputDirectory}`;
    const fileNames = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' }).map((path) =>
      basename(path),
    );
    return listNativeDependencies(platform)
      .flatMap((name) => readManifest(findPackageDirectory(name)).codegenConfig?.name ?? [])
      .filter((specName) => !fileNames.some((fileName) => fileName.startsWith(specName)))
      .map((specName) => `No code was generated for ${specName}`);
  });
}
