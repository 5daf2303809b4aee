import type { Platform } from '@handrail/contract';
import { range } from 'es-toolkit';
import stripAnsi from 'strip-ansi';
import type { ScriptOperation } from '../../fleet/operations';
import type { DiagnosticResult } from '../../fleet/records';

const lineCount = 200;
const expectedExitCode = 7;
const nonAsciiText = 'è ç Ü Ж 微';

const powerShellSource = `1..${lineCount} | ForEach-Object { "line $_" }
'script ${nonAsciiText}'
"parameter $env:PROBE_TEXT"
exit ${expectedExitCode}`;

const posixSource = `n=0
while [ "$n" -lt ${lineCount} ]; do n=$((n + 1)); echo "line $n"; done
echo 'script ${nonAsciiText}'
echo "parameter $PROBE_TEXT"
exit ${expectedExitCode}`;

/** A script that only prints and exits. */
export function buildProbe(platform: Platform): ScriptOperation {
  const script =
    platform === 'windows'
      ? ({ shell: 'powershell', source: powerShellSource } as const)
      : ({ shell: 'sh', source: posixSource } as const);
  return { type: 'script', ...script, parameters: { PROBE_TEXT: nonAsciiText } };
}

function compareValues(check: string, actual: string, expected: string): DiagnosticResult {
  const passed = actual === expected;
  return {
    check,
    passed,
    detail: passed ? `Received ${actual}.` : `Expected ${expected}, but received ${actual}.`,
  };
}

export function evaluateProbe(output: string, exitCode: number | null): DiagnosticResult[] {
  const lines = stripAnsi(output).split(/[\r\n]+/);
  const listValues = (label: string): string[] =>
    lines.filter((line) => line.startsWith(`${label} `)).map((line) => line.slice(label.length).trim());
  const numbers = listValues('line');
  const isOrdered = numbers.join() === range(1, numbers.length + 1).join();
  return [
    compareValues(
      'Output',
      `${numbers.length} lines ${isOrdered ? 'in order' : 'with gaps or repeats'}`,
      `${lineCount} lines in order`,
    ),
    compareValues('Exit code', String(exitCode), String(expectedExitCode)),
    compareValues('Non-ASCII text in a script', `"${listValues('script').join()}"`, `"${nonAsciiText}"`),
    compareValues(
      'Non-ASCII text in a parameter',
      `"${listValues('parameter').join()}"`,
      `"${nonAsciiText}"`,
    ),
  ];
}
