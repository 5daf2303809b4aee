import type { z } from 'zod';

/** Null when `text` is missing, is not JSON or does not match `schema`. */
export function parseJson<Output>(schema: z.ZodType<Output>, text: string | null): Output | null {
  try {
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
