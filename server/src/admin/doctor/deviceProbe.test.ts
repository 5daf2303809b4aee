import { execaSync } from 'execa';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildProbe, evaluateProbe } from './deviceProbe';

const { source, parameters } = buildProbe('linux');
const { stdout, exitCode = null } = execaSync('sh', ['-c', source], { env: parameters, reject: false });

function listFailedChecks(output: string, reportedExitCode = exitCode) {
  return evaluateProbe(output, reportedExitCode).flatMap(({ check, passed }) => (passed ? [] : check));
}

test("the probe's output passes, also with a terminal's line endings", () => {
  expect(listFailedChecks(stdout.replaceAll('\n', '\r\n'))).toEqual([]);
});

test('a lost line fails', () => {
  expect(listFailedChecks(stdout.replace('line 200\n', ''))).toEqual(['Output']);
});

test('swapped lines fail', () => {
  expect(listFailedChecks(stdout.replace('line 1\nline 2\n', 'line 2\nline 1\n'))).toEqual(['Output']);
});

test('a wrong exit code fails', () => {
  expect(listFailedChecks(stdout, 0)).toEqual(['Exit code']);
});

test('a replaced character fails', () => {
  expect(listFailedChecks(stdout.replace('微', '?'))).toEqual(['Non-ASCII text in a script']);
});

test('output that is cut off anywhere fails', () => {
  const property = fc.property(fc.nat(stdout.length - 1), (length) => {
    expect(listFailedChecks(stdout.slice(0, length))).not.toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});
