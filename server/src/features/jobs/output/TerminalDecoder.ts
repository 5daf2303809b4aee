/* eslint-disable no-control-regex -- Terminal output is delimited by control characters. */
import { splitText } from './splitText';

/** A longer line is emitted in pieces, and a carriage return then overwrites only its last piece. */
export const maxBufferedLength = 4096;

/** CSI, control strings such as OSC, and the short sequences. One that the text ends within also matches. */
const escapeSequence = /\x1b(?:\[[0-?]*[ -/]*[@-~]?|[\]PX^_][^\x07\x1b]*|[ -/]*[0-~]?)/g;
/** All but tab and backspace. */
const controlCharacter = /[\x00-\x07\x0a-\x1f\x7f-\x9f]/g;

function renderSegment(segment: string): string {
  const text = segment.replace(escapeSequence, '').replace(controlCharacter, '');
  if (!text.includes('\b')) return text;
  const characters: string[] = [];
  for (const character of text) {
    if (character === '\b') characters.pop();
    else characters.push(character);
  }
  return characters.join('');
}

/** Converts a terminal's output to plain lines. The result does not depend on how the input is chunked. */
export class TerminalDecoder {
  /** The input since the last carriage return or line feed. */
  private segment = '';
  /** The text before the last carriage return, which stays unless new text overwrites it. */
  private overwritableText = '';

  /** Returns the text that no later input can change. */
  decodeChunk(chunk: string): string {
    let text = '';
    for (const token of chunk.split(/([\r\n])/)) {
      if (token === '\n') text += `${this.flushLine()}\n`;
      else if (token === '\r') this.overwritableText = this.flushLine();
      else text += this.appendToSegment(token);
    }
    return text;
  }

  getCurrentLine(): string {
    return renderSegment(this.segment) || this.overwritableText;
  }

  /** Returns the unfinished line and starts a new one. */
  flushLine(): string {
    const line = this.getCurrentLine();
    this.segment = '';
    this.overwritableText = '';
    return line;
  }

  /** Returns the text that overflows the buffer. */
  private appendToSegment(token: string): string {
    let overflow = '';
    this.segment += token;
    while (this.segment.length > maxBufferedLength) {
      const [head] = splitText(this.segment, maxBufferedLength);
      // The last escape sequence may continue past `head`.
      const escapeIndex = head.lastIndexOf('\x1b');
      const pieceLength = escapeIndex > 0 ? escapeIndex : head.length;
      overflow += renderSegment(head.slice(0, pieceLength));
      this.segment = this.segment.slice(pieceLength);
    }
    if (overflow) this.overwritableText = '';
    return overflow;
  }
}
