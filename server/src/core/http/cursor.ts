import { z } from 'zod';
import { createValidationError } from '../errors';
import { parseInput } from './parseInput';

/** A time as the server writes it. PostgreSQL rejects year 0, large offsets and long fractions. */
export const cursorTimeSchema = z.iso.datetime({ precision: 3 }).regex(/^[12]/);

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<Position>(cursor: string, schema: z.ZodType<Position>): Position {
  try {
    return parseInput(schema, JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createValidationError({ field: 'cursor', message: 'Not a cursor that this endpoint returned' });
  }
}
