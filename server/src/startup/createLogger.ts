import pg from 'pg';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

const maxCauseDepth = 4;

/** Keeps the scheme and host: the rest of a URL can hold a password, a guest link or an ntfy topic. */
function redactUrls(text: string): string {
  return text.replace(/:\/\/(?:\S*@)?([^\s/?#]*)\S*/g, '://$1');
}

/** Lists the fields to keep, because libraries attach requests, commands and rows to their errors. */
function serializeError(error: unknown, depth = 0): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const stack = error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm);
  if (error instanceof pg.DatabaseError) {
    // `message`, `detail` and `where` can quote the values of a row.
    const { code, routine, table, column, constraint } = error;
    return { type: 'DatabaseError', code, routine, table, column, constraint, stack };
  }
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: redactUrls(error.message),
    stack,
    cause: error.cause && depth < maxCauseDepth ? serializeError(error.cause, depth + 1) : undefined,
  };
}

/** Writes one JSON object a line, to standard output by default. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: (error: unknown) => serializeError(error) },
    },
    destination,
  );
}
