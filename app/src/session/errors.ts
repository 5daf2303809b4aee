/** The request got no response: no network, a refused connection or a timeout. */
export class UnreachableError extends Error {
  constructor() {
    super('The workspace server did not respond');
    this.name = 'UnreachableError';
  }
}

/** The session was locked or ended before the response arrived, so the response is discarded. */
export class SessionClosedError extends Error {
  constructor() {
    super('The session is closed');
    this.name = 'SessionClosedError';
  }
}

/** The session could not be written to the phone, most likely because its storage is full. */
export class SessionSaveError extends Error {
  constructor(cause: unknown) {
    super('The session could not be saved', { cause });
    this.name = 'SessionSaveError';
  }
}

export const saveFailureMessage = "Can't save to this phone. Free up some storage.";
