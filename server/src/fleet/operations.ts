import type { Shell } from '@handrail/contract';

export interface ScriptOperation {
  type: 'script';
  shell: Shell;
  source: string;
  /** Passed as environment variables, never interpolated into `source`. */
  parameters: Record<string, string>;
}

export type FleetOperation =
  | { type: 'reboot' | 'shutdown' | 'wake' | 'refreshInventory' }
  | { type: 'flushDns' | 'diagnoseNetwork' | 'diagnoseDisk' }
  | { type: 'controlService'; command: 'start' | 'stop' | 'restart'; serviceName: string }
  /** Fails without killing anything when `pid` no longer belongs to `processName`. */
  | { type: 'endProcess'; pid: number; processName: string }
  | ScriptOperation;

export interface OperationObserver {
  /** Aborting terminates the process on the device and rejects with `signal.reason`. */
  signal: AbortSignal;
  /** The device is prompting its user for consent. Followed by `onStart` once it is granted. */
  onConsentRequest(): void;
  /** Called immediately before the operation is sent. Until then, nothing has run on the device. */
  onStart(): void;
  /** Decoded stdout and stderr, complete and in order. May contain escape sequences and carriage returns. */
  onOutput(text: string): void;
  /** The device did not answer the abort in time, so the process may still be running. */
  onAbortTimeout?(): void;
}

export interface OperationResult {
  /** Null for operations that run no process, such as wake. */
  exitCode: number | null;
}
