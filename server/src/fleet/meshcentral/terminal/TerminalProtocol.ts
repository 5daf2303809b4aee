import { chunk } from 'es-toolkit';
import type { ScriptOperation } from '../../operations';

export type Script = Omit<ScriptOperation, 'type'>;

export type TerminalEvent =
  /** The device waits for the next upload chunk. */
  | { type: 'ready' }
  | { type: 'output'; bytes: Buffer }
  | { type: 'exit'; exitCode: number }
  /** Input that the runner on the device is waiting for. */
  | { type: 'reply'; input: string };

/**
 * Runs one script through an interactive terminal. A short bootstrap command is typed, which reads a runner
 * program, the script and its parameters from the terminal. None of them is typed as a command or written to
 * disk, so they stay out of shell history and a device with a full disk can still run them.
 */
export interface TerminalProtocol {
  bootstrapInput: string;
  uploadChunks: string[];
  /** Makes the runner kill the script's process tree and exit. */
  cancelInput: string;
  decodeOutput(bytes: Buffer): TerminalEvent[];
}

/** The Windows console truncates an input line at 254 characters. */
const uploadLinePattern = /.{1,200}/g;

/**
 * Encodes the upload as blocks of base64 lines, each block ended by a "." line: the runner, the source, one
 * NAME=value per parameter, and "run". The runner starts nothing without that last block.
 *
 * The agent stalls when it is sent more than the terminal's input buffer holds, so the lines are split into
 * chunks. Each chunk but the last ends with a "?" line, which the device answers by reporting that it is ready.
 */
export function encodeUpload(
  runner: string,
  script: Script,
  { linesPerChunk, lineEnding }: { linesPerChunk: number; lineEnding: string },
): string[] {
  const assignments = Object.entries(script.parameters).map(([name, value]) => `${name}=${value}`);
  const lines = [runner, script.source, ...assignments, 'run'].flatMap((block) => [
    ...(Buffer.from(block).toString('base64').match(uploadLinePattern) ?? []),
    '.',
  ]);
  return chunk(lines, linesPerChunk)
    .map((chunkLines, index, chunks) => (index < chunks.length - 1 ? [...chunkLines, '?'] : chunkLines))
    .map((chunkLines) => chunkLines.join(lineEnding) + lineEnding);
}
