import { maxBytecodeBytes, type BytecodeBuild } from './bytecode';

const entryPath = '/app/src/main.tsx';
const shippedPathPattern = /^\/(app\/index\.js$|(app|contract)\/src\/|(app\/|contract\/)?node_modules\/)/;
const testPathPattern = /\.test\.tsx?$/;

function isShipped(path: string): boolean {
  // Metro's generated modules have a name instead of a path.
  if (!path.startsWith('/')) return true;
  return shippedPathPattern.test(path) && !testPathPattern.test(path);
}

export function findBundleProblems({ byteCount, sourcePaths }: BytecodeBuild): string[] {
  const problems = sourcePaths
    .filter((path) => !isShipped(path))
    .map((path) => `${path} must not be bundled`);
  // Also detects a change in the format of the paths, which would make the check above pass vacuously.
  if (!sourcePaths.includes(entryPath)) problems.push(`The source map does not list ${entryPath}`);
  if (byteCount > maxBytecodeBytes)
    problems.push(`The bytecode is ${byteCount} bytes; the limit is ${maxBytecodeBytes}`);
  return problems;
}
