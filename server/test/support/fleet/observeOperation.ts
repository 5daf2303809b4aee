import type { Fleet } from '../../../src/fleet/Fleet';
import type { FleetOperation } from '../../../src/fleet/operations';

export interface ObservedOperation {
  /** The output so far. */
  output: string;
  /** The observer callbacks so far, in order. */
  calls: ('consentRequest' | 'start' | 'output' | 'abortTimeout')[];
  abort(reason: unknown): void;
  result: Promise<{ exitCode: number | null; output: string }>;
}

/** Starts an operation and records what its observer is told. */
export function observeOperation(
  fleet: Fleet,
  deviceId: string,
  operation: FleetOperation,
): ObservedOperation {
  const controller = new AbortController();
  const observed: Omit<ObservedOperation, 'result'> = {
    output: '',
    calls: [],
    abort: (reason) => controller.abort(reason),
  };
  const result = fleet
    .runOperation(deviceId, operation, {
      signal: controller.signal,
      onConsentRequest: () => observed.calls.push('consentRequest'),
      onStart: () => observed.calls.push('start'),
      onAbortTimeout: () => observed.calls.push('abortTimeout'),
      onOutput(text) {
        observed.calls.push('output');
        observed.output += text;
      },
    })
    .then(({ exitCode }) => ({ exitCode, output: observed.output }));
  return Object.assign(observed, { result });
}
