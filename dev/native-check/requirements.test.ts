import { expect, test } from 'vitest';
import { findAndroidProjectProblems } from './androidProject';
import { readAppFile } from './appProject';
import { findIosProjectProblems } from './iosProject';
import type { ReadAppFile } from './requirements';
import { findSqliteOptionProblems } from './sqliteOptions';

async function findProblems(readFile: ReadAppFile) {
  const checks = [findAndroidProjectProblems, findIosProjectProblems, findSqliteOptionProblems];
  return (await Promise.all(checks.map((check) => check(readFile)))).flat();
}

test('the committed projects meet every requirement', async () => {
  expect(await findProblems(readAppFile)).toEqual([]);
});

test.each([
  ['<string>rustdesk</string>', '', 'LSApplicationQueriesSchemes'],
  ['<string>processing</string>', '', 'UIBackgroundModes'],
  ['<key>NSFaceIDUsageDescription', '<key>Other', 'NSFaceIDUsageDescription'],
  ['<key>NSLocationWhenInUseUsageDescription', '<key>Other', 'NSLocationWhenInUseUsageDescription'],
  ['<key>UIApplicationSceneManifest', '<key>Other', 'UIApplicationSceneManifest'],
  ['diskCapacity: 0', 'diskCapacity: 1024', 'AppDelegate'],
  ['android:scheme="handrail-remote"', 'android:scheme="other"', 'viewer scheme'],
  ['android:allowBackup="false"', 'android:allowBackup="true"', 'backup'],
  ['tools:node="remove"', '', 'external storage'],
  ['cleartextTrafficPermitted="false"', 'cleartextTrafficPermitted="true"', 'Cleartext'],
  ['device-transfer>', 'other>', 'Device transfer'],
  ['minSdkVersion=30', 'minSdkVersion=24', 'minSdkVersion'],
  ['signingConfigs.findByName("release")', 'signingConfigs.debug', 'debug key'],
  ['"sqlcipher": true', '"sqlcipher": false', 'sqlcipher'],
])('changing %s is reported', async (original, replacement, expectedText) => {
  const problems = await findProblems(async (path) =>
    (await readAppFile(path)).replaceAll(original, replacement),
  );
  expect(problems).toEqual([expect.stringContaining(expectedText)]);
});
