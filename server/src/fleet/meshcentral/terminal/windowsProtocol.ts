import stripAnsi from 'strip-ansi';
import { encodeUpload, type Script, type TerminalEvent, type TerminalProtocol } from './TerminalProtocol';
import { windowsBootstrap, windowsRunner } from './windowsRunner';

// A Windows terminal sends a rendering of its screen, in which text can repeat, be cut or be missing. Output
// therefore crosses it as frames, <sequence:type:data:length:sequence>. A message is any number of "part" frames
// and one frame that names its type, and the runner repeats a message until it is acknowledged.

const framePattern = /<(\d+):(ready|part|output|exit):([A-Za-z0-9+/=-]*):(\d+):\1>/g;
const maxPendingLength = 16 * 1024;
const acknowledgement: TerminalEvent = { type: 'reply', input: 'a' };

// The terminal is cmd.exe, which keeps no history on disk. An interactive PowerShell would.
const bootstrapLines = [
  // For a 32-bit agent on 64-bit Windows, System32 is redirected to the 32-bit programs and Sysnative is not.
  'if defined PROCESSOR_ARCHITEW6432 (set "HANDRAIL_SYSTEM=Sysnative") else (set "HANDRAIL_SYSTEM=System32")',
  String.raw`%SystemRoot%\%HANDRAIL_SYSTEM%\WindowsPowerShell\v1.0\powershell.exe` +
    ` -NoLogo -NoProfile -Command "${windowsBootstrap}" & exit`,
];

export function createWindowsProtocol(script: Script): TerminalProtocol {
  return {
    bootstrapInput: `${bootstrapLines.join('\r')}\r`,
    uploadChunks: encodeUpload(windowsRunner, script, { linesPerChunk: 16, lineEnding: '\r' }),
    cancelInput: 'c',
    decodeOutput: createFrameDecoder(),
  };
}

function createFrameDecoder(): TerminalProtocol['decodeOutput'] {
  let expectedSequence = 0;
  let pending = '';

  return (chunk) => {
    pending += chunk.toString('latin1');
    const completeLength = pending.lastIndexOf('>') + 1;
    const screenText = stripAnsi(pending.slice(0, completeLength)).replace(/\s/g, '');
    pending = pending.slice(completeLength).slice(-maxPendingLength);

    const events: TerminalEvent[] = [];
    for (const [, sequence, type, data = '', length] of screenText.matchAll(framePattern)) {
      if (Number(sequence) !== expectedSequence || Number(length) !== data.length) continue;
      expectedSequence += 1;
      if (type === 'ready') events.push({ type: 'ready' });
      else if (type === 'exit') events.push(acknowledgement, { type: 'exit', exitCode: Number(data) });
      else events.push({ type: 'output', bytes: Buffer.from(data, 'base64') });
      if (type === 'output') events.push(acknowledgement);
    }
    return events;
  };
}
