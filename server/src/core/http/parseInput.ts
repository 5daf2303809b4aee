import type { z } from 'zod';
import { createValidationError } from '../errors';

const maxReportedIssues = 10;

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
const unstorableCharacter = /[\0\p{Surrogate}]/u;

function assertStorable(value: unknown, path: string[]): void {
  if (typeof value === 'string' && unstorableCharacter.test(value)) {
    throw createValidationError({ field: path.join('.'), message: 'Contains a character that is not text' });
  }
  if (typeof value !== 'object' || value === null) return;
  for (const [key, child] of Object.entries(value)) {
    assertStorable(key, path);
    assertStorable(child, [...path, key]);
  }
}

export function parseInput<Input>(schema: z.ZodType<Input>, input: unknown): Input {
  const result = schema.safeParse(input);
  if (!result.success) {
    const issues = result.error.issues.slice(0, maxReportedIssues);
    throw createValidationError(
      ...issues.map(({ path, message }) => ({ field: path.join('.') || 'body', message })),
    );
  }
  assertStorable(result.data, []);
  return result.data;
}
