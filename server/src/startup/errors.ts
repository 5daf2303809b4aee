/** One line for an operator's terminal: the error's message, followed by those of its causes. */
export function describeError(error: unknown): string {
  // Node reports a host whose every address refused the connection with an empty message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join(', ');
  if (!(error instanceof Error)) return String(error);
  const cause = error.cause ? describeError(error.cause) : '';
  return error.message.includes(cause) ? error.message : `${error.message}: ${cause}`;
}

export function createDatabaseSetupError(cause: unknown): Error {
  return new Error('Cannot use the database that DATABASE_URL or the PG* variables name', { cause });
}
