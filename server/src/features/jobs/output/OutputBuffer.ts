import { maxChunkLength } from './outputChunks';
import { splitText } from './splitText';
import { TerminalDecoder } from './TerminalDecoder';

/** Of a longer output, only the first `headLength` and the last `tailLength` characters are kept. */
export const outputLimits = { headLength: 5 * 1024 * 1024, tailLength: 256 * 1024 };

interface OutputChunk {
  endOffset: number;
  text: string;
}

/** Turns a job's raw output into the chunks to store, in bounded memory. */
export class OutputBuffer {
  private readonly decoder = new TerminalDecoder();
  private unsavedChunks: OutputChunk[] = [];
  private chunkedLength = 0;
  private unchunkedText = '';
  /** The last of the text that followed the head, and the length of all that text. */
  private tail = '';
  private overflowLength = 0;
  private isAtLineStart = true;

  constructor(private readonly limits = outputLimits) {}

  appendOutput(rawText: string): void {
    this.appendText(this.decoder.decodeChunk(rawText));
  }

  /** Appends a line of the server's own. */
  appendLine(line: string): void {
    this.appendText(this.decoder.flushLine());
    this.appendText(`${this.isAtLineStart ? '' : '\n'}${line}\n`);
  }

  getCurrentLine(): string {
    return this.overflowLength > 0
      ? '[This output is very long. Its end appears when the job finishes.]'
      : this.decoder.getCurrentLine();
  }

  /** Releases the unfinished line and the tail. Nothing may be appended afterwards. */
  endOutput(): void {
    this.appendText(this.decoder.flushLine());
    this.trimTail();
    const omittedLength = this.overflowLength - this.tail.length;
    if (omittedLength > 0) {
      this.unchunkedText += `\n[${omittedLength.toLocaleString('en-US')} characters omitted]\n`;
    }
    this.unchunkedText += this.tail;
    this.overflowLength = 0;
  }

  /** A chunk never changes once it has been listed, so a save with an unknown result can be repeated. */
  listUnsavedChunks(): OutputChunk[] {
    while (this.unchunkedText) {
      const [text, rest] = splitText(this.unchunkedText, maxChunkLength);
      this.unchunkedText = rest;
      this.chunkedLength += text.length;
      this.unsavedChunks.push({ endOffset: this.chunkedLength, text });
    }
    return [...this.unsavedChunks];
  }

  releaseChunks(savedChunks: OutputChunk[]): void {
    this.unsavedChunks = this.unsavedChunks.filter((chunk) => !savedChunks.includes(chunk));
  }

  private appendText(text: string): void {
    if (!text) return;
    this.isAtLineStart = text.endsWith('\n');
    const headCapacity = this.limits.headLength - this.chunkedLength - this.unchunkedText.length;
    const [head, overflow] = splitText(text, this.overflowLength > 0 ? 0 : headCapacity);
    this.unchunkedText += head;
    this.tail += overflow;
    this.overflowLength += overflow.length;
    // Trimming copies the tail, so it is not done for every append.
    if (this.tail.length > 2 * this.limits.tailLength) this.trimTail();
  }

  private trimTail(): void {
    [, this.tail] = splitText(this.tail, Math.max(0, this.tail.length - this.limits.tailLength));
  }
}
