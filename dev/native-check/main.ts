import { findAndroidProjectProblems } from './androidProject';
import { nativePlatforms, readAppFile } from './appProject';
import { findBundleProblems } from './bundleContents';
import { buildBytecode } from './bytecode';
import { findIosProjectProblems } from './iosProject';
import { findAutolinkingProblems, findCodegenProblems } from './nativeModules';
import { findSqliteOptionProblems } from './sqliteOptions';

function printResult(checkName: string, problems: readonly string[]): void {
  console.log(`${problems.length === 0 ? 'pass' : 'FAIL'}  ${checkName}`);
  for (const problem of problems) console.log(`      ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

printResult('ios project', await findIosProjectProblems(readAppFile));
printResult('android project', await findAndroidProjectProblems(readAppFile));
printResult('SQLite build options', await findSqliteOptionProblems(readAppFile));

for (const platform of nativePlatforms) {
  printResult(`${platform} autolinking`, await findAutolinkingProblems(platform));
  printResult(`${platform} codegen`, await findCodegenProblems(platform));
  const build = await buildBytecode(platform);
  const summary = `${build.sourcePaths.length} modules, ${(build.byteCount / 1e6).toFixed(2)} MB of bytecode`;
  printResult(`${platform} release bundle (${summary})`, findBundleProblems(build));
}
