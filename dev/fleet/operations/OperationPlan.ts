/** What an operation prints, how it exits, and what it then changes on the device. */
export interface OperationPlan {
  lines: string[];
  exitCode: number | null;
  applyEffect?(): void;
}
