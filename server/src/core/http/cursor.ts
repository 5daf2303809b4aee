import type { z } from 'zod';
import { createValidationError } from '../errors';
import { parseInput } from './parseInput';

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
