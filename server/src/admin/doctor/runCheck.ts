import type { DiagnosticResult } from '../../fleet/records';
import { describeError } from '../../startup/errors';

/** `advice` says how to correct the failure. */
export function describeFailure(check: string, advice: string, error: unknown): DiagnosticResult {
  return { check, passed: false, detail: `${describeError(error)}\n${advice}` };
}

/** `inspect` returns what it observed, or throws. */
export function runCheck(
  check: string,
  advice: string,
  inspect: () => Promise<string>,
): Promise<DiagnosticResult> {
  return inspect().then(
    (detail) => ({ check, passed: true, detail }),
    (error: unknown) => describeFailure(check, advice, error),
  );
}
