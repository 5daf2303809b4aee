/** A problem of the developer's machine or settings. Its message says how to correct it. */
export class SetupError extends Error {
  constructor(...lines: string[]) {
    super(lines.join('\n'));
    this.name = 'SetupError';
  }
}
