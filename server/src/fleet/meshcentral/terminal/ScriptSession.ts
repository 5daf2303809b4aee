import { StringDecoder } from 'node:string_decoder';
import type WebSocket from 'ws';
import { z } from 'zod';
import { FleetError } from '../../FleetError';
import type { OperationObserver } from '../../operations';
import { parseJson } from '../control/messages';
import { optionalText } from '../records/fields';
import type { TerminalEvent, TerminalProtocol } from './TerminalProtocol';

/** A relay that the agent never joins stays silent. */
const startTimeoutMs = 60_000;
/** A device without a desktop reports that it is prompting and then never answers. */
const consentTimeoutMs = 120_000;
const closeTimeoutMs = 10_000;

const statusSchema = z.object({
  type: z.literal('console'),
  msgid: z.number().optional(),
  msg: optionalText,
});
const statusIds = { consentGranted: 0, consentRequested: 1 } as const;

export type SessionOutcome =
  | { type: 'exited'; exitCode: number }
  | { type: 'failed'; error: unknown }
  | { type: 'relayClosed'; hasStarted: boolean };

/** Drives one script over one relay socket: consent, bootstrap, upload, output and exit. */
export class ScriptSession {
  /** Resolves when the relay has closed. After `abort`, that is when the runner has killed the script. */
  readonly completion: Promise<SessionOutcome>;
  private phase: 'connecting' | 'awaitingConsent' | 'uploading' | 'running' = 'connecting';
  private sentChunkCount = 0;
  private outcome: SessionOutcome | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly textDecoder = new StringDecoder('utf8');

  constructor(
    private readonly socket: WebSocket,
    private readonly protocol: TerminalProtocol,
    private readonly observer: Omit<OperationObserver, 'signal'>,
  ) {
    this.restartStartTimer();
    socket.on('message', (data: Buffer, isBinary) => {
      if (this.outcome) return;
      try {
        if (isBinary) this.handleTerminalOutput(data);
        else this.handleStatus(data);
      } catch (error) {
        this.abort(error);
      }
    });
    // Every error is followed by "close".
    socket.on('error', () => undefined);
    this.completion = new Promise((resolve) => {
      socket.on('close', () => {
        clearTimeout(this.timer);
        this.outcome ??= { type: 'relayClosed', hasStarted: this.phase === 'running' };
        resolve(this.outcome);
      });
    });
  }

  abort(error: unknown): void {
    if (this.outcome) return;
    this.finish({ type: 'failed', error });
    if (this.phase === 'running') this.sendInput(this.protocol.cancelInput);
    else this.socket.terminate();
  }

  private handleStatus(data: Buffer): void {
    const { data: status } = statusSchema.safeParse(parseJson(data));
    if (!status) return;
    if (this.phase === 'connecting' && status.msgid === statusIds.consentRequested) {
      this.restartTimer(consentTimeoutMs, () => this.abort(createConsentError()));
      this.phase = 'awaitingConsent';
      this.observer.onConsentRequest();
    } else if (this.phase === 'connecting' && status.msg) {
      throw new FleetError('unsupported', `The agent cannot open a terminal: ${status.msg}`);
    } else if (this.phase === 'awaitingConsent') {
      if (status.msgid !== statusIds.consentGranted) throw createConsentError();
      this.phase = 'connecting';
      this.restartStartTimer();
    }
  }

  private handleTerminalOutput(chunk: Buffer): void {
    // The agent discards input until its shell exists, which the shell's first output shows.
    if (this.phase === 'connecting' || this.phase === 'awaitingConsent') {
      this.phase = 'uploading';
      this.restartStartTimer();
      this.sendInput(this.protocol.bootstrapInput);
    }
    for (const event of this.protocol.decodeOutput(chunk)) {
      if (!this.outcome) this.handleTerminalEvent(event);
    }
  }

  private handleTerminalEvent(event: TerminalEvent): void {
    switch (event.type) {
      case 'ready':
        return this.sendUploadChunk();
      case 'reply':
        return this.sendInput(event.input);
      case 'output':
        return this.emitOutput(this.textDecoder.write(event.bytes));
      case 'exit':
        if (!Number.isInteger(event.exitCode))
          throw new FleetError('malformedResponse', 'The exit code is not an integer');
        this.emitOutput(this.textDecoder.end());
        return this.finish({ type: 'exited', exitCode: event.exitCode });
    }
  }

  private sendUploadChunk(): void {
    const chunk = this.protocol.uploadChunks[this.sentChunkCount++];
    if (chunk === undefined) return;
    if (this.sentChunkCount < this.protocol.uploadChunks.length) {
      this.restartStartTimer();
    } else {
      clearTimeout(this.timer);
      this.observer.onStart();
      this.phase = 'running';
    }
    this.sendInput(chunk);
  }

  private emitOutput(text: string): void {
    if (text) this.observer.onOutput(text);
  }

  private sendInput(text: string): void {
    this.socket.send(Buffer.from(text));
  }

  /** The runner's exit closes the relay. Closing it from here first could discard the last input. */
  private finish(outcome: SessionOutcome): void {
    this.outcome ??= outcome;
    this.restartTimer(closeTimeoutMs, () => {
      if (outcome.type === 'failed') this.observer.onAbortTimeout?.();
      this.socket.terminate();
    });
  }

  private restartStartTimer(): void {
    this.restartTimer(startTimeoutMs, () =>
      this.abort(new FleetError('timeout', `The terminal did not respond within ${startTimeoutMs} ms`)),
    );
  }

  private restartTimer(timeoutMs: number, onTimeout: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(onTimeout, timeoutMs);
  }
}

function createConsentError(): FleetError {
  return new FleetError('consentDenied', "The device's user did not grant consent");
}
