import { z } from 'zod';

const maxTextLength = 500;

/** Registry strings can carry leftovers after a NUL, and PostgreSQL stores neither NUL nor a lone surrogate. */
function cleanText(text: string): string {
  return text
    .slice(0, maxTextLength)
    .replace(/\0.*/s, '')
    .replace(/\p{Surrogate}/gu, '\uFFFD')
    .trim();
}

export const requiredText = z.string().transform(cleanText).pipe(z.string().min(1));
export const optionalText = requiredText.nullable().catch(null);

/** Agents send some numbers as decimal strings. */
export const quantity = z
  .union([
    z.number(),
    z
      .string()
      .regex(/^\d+(\.\d+)?$/)
      .transform(Number),
  ])
  .pipe(z.number().min(0).max(Number.MAX_SAFE_INTEGER));

export const optionalPercentage = quantity
  .pipe(z.number().max(100))
  .transform((value) => Math.round(value * 10) / 10)
  .nullable()
  .catch(null);

export const optionalTimestamp = z
  .number()
  .positive()
  .max(Date.UTC(9999, 0))
  .transform((epochMs) => new Date(epochMs))
  .nullable()
  .catch(null);

/** A size such as "494G" or "16 GB" in bytes. `base` is 1000 for disks and 1024 for memory. */
export function defineSizeText(base: 1000 | 1024): z.ZodType<number> {
  return z
    .string()
    .transform((text) => {
      const [, amount = '', prefix = ''] =
        /^(\d+(?:[.,]\d+)?) ?([KMGTP]?)I?B?$/.exec(text.toUpperCase()) ?? [];
      const exponent = ['', 'K', 'M', 'G', 'T', 'P'].indexOf(prefix);
      return Math.round(
        parseFloat(amount.replace(',', '.')) * (text.includes('i') ? 1024 : base) ** exponent,
      );
    })
    .pipe(z.number().max(Number.MAX_SAFE_INTEGER));
}

/** An array from which each row that fails `rowSchema` is dropped alone. */
export function defineRows<Row>(rowSchema: z.ZodType<Row>): z.ZodType<Row[]> {
  return z.array(z.unknown()).transform((rows) => parseRows(rowSchema, rows));
}

export function parseRows<Row>(rowSchema: z.ZodType<Row>, rows: unknown[]): Row[] {
  return rows.flatMap((row) => {
    const parsed = rowSchema.safeParse(row);
    return parsed.success ? [parsed.data] : [];
  });
}

export function splitTabSeparatedRows(output: string): string[][] {
  return output.split(/\r?\n/).map((line) => line.split('\t'));
}
