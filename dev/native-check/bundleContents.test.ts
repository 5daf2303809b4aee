import { expect, test } from 'vitest';
import { findBundleProblems } from './bundleContents';

const sourcePaths = [
  '__prelude__',
  '/app/src/main.tsx',
  '/contract/src/index.ts',
  '/node_modules/a/dev/b.js',
];

test('a bundle of shipped code within the size limit passes', () => {
  expect(findBundleProblems({ byteCount: 5_500_000, sourcePaths })).toEqual([]);
});

test.each(['/dev/phone/http.ts', '/app/test/setup.ts', '/app/src/a.test.tsx', '/server/src/app.ts'])(
  'a bundle that contains %s fails',
  (path) => {
    const problems = findBundleProblems({ byteCount: 1, sourcePaths: [...sourcePaths, path] });
    expect(problems).toEqual([expect.stringContaining(path)]);
  },
);

test('a source map without the entry point fails', () => {
  expect(findBundleProblems({ byteCount: 1, sourcePaths: [] })).toEqual([
    expect.stringContaining('main.tsx'),
  ]);
});

test('bytecode over the size limit fails', () => {
  expect(findBundleProblems({ byteCount: 5_500_001, sourcePaths })).toEqual([
    expect.stringContaining('limit'),
  ]);
});
