import type { WebSocket } from 'ws';

export interface ScriptedProcess {
  source: string;
  /** NAME=value for each parameter. */
  assignments: string[];
  print(output: string | Buffer): void;
  exit(exitCode: number): void;
}

interface Encoder {
  encodeReady(): string;
  encodeOutput(bytes: Buffer): string | Buffer;
  encodeExit(exitCode: number): string;
}

function createPosixEncoder(nonce: string): Encoder {
  return {
    encodeReady: () => `\x1e${nonce}rdy`,
    encodeOutput: (bytes) => bytes,
    encodeExit: (exitCode) => `\x1e${nonce}${String(exitCode).padStart(3, '0')}`,
  };
}

function createWindowsEncoder(): Encoder {
  let sequence = 0;
  const encodeFrame = (type: string, data: string) =>
    `<${sequence}:${type}:${data}:${data.length}:${sequence++}>\r\n`;
  return {
    encodeReady: () => encodeFrame('ready', ''),
    encodeOutput: (bytes) => encodeFrame('output', bytes.toString('base64')),
    encodeExit: (exitCode) => encodeFrame('exit', String(exitCode)),
  };
}

/** Sends the agent's consent status: 1 is "waiting", 0 is "granted" and 2 is "denied". */
export function sendConsentStatus(socket: WebSocket, msgid: 0 | 1 | 2): void {
  socket.send(
    JSON.stringify({ ctrlChannel: '102938', type: 'console', msgid, msg: msgid ? 'Status' : null }),
  );
}

/** Plays the device's side of the terminal protocol and passes the uploaded script to `run`. It executes nothing. */
export function createScriptedTerminal(run: (process: ScriptedProcess) => void) {
  return (socket: WebSocket): void => {
    const send = (data: string | Buffer) => socket.send(Buffer.from(data));
    send('prompt> ');
    socket.once('message', (bootstrap: Buffer) => {
      const nonce = /nonce=(\w+)/.exec(String(bootstrap))?.[1];
      const encoder = nonce ? createPosixEncoder(nonce) : createWindowsEncoder();
      let upload = '';
      send(bootstrap);
      send(encoder.encodeReady());

      socket.on('message', function receiveChunk(chunk: Buffer) {
        upload += String(chunk);
        if (upload.trimEnd().endsWith('?')) return send(encoder.encodeReady());
        socket.off('message', receiveChunk);
        const blocks = upload.split('.').map((block) => Buffer.from(block, 'base64').toString());
        run({
          source: blocks[1]!,
          assignments: blocks.slice(2, -2),
          print: (output) => send(encoder.encodeOutput(Buffer.from(output))),
          exit(exitCode) {
            send(encoder.encodeExit(exitCode));
            socket.close();
          },
        });
      });
    });
  };
}
