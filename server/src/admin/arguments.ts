import { defineText, emailSchema, roles, signInDurations } from '@handrail/contract';
import { InvalidArgumentError } from 'commander';
import { z } from 'zod';

function defineParser<Value>(schema: z.ZodType<Value>): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text);
    if (result.success) return result.data;
    throw new InvalidArgumentError(`${result.error.issues[0]?.message}.`);
  };
}

const keywordSchema = z.string().trim().toLowerCase();

export const parseEmail = defineParser(emailSchema);
export const parseName = defineParser(defineText(100));
export const parseRole = defineParser(keywordSchema.pipe(z.enum(roles, `Use one of ${roles.join(', ')}`)));
export const parseSwitch = defineParser(keywordSchema.pipe(z.stringbool('Use on or off')));
export const parseRowCount = defineParser(
  z.coerce.number('Use a number from 1 to 10000').int().min(1).max(10_000),
);

export const parseDuration = defineParser(
  keywordSchema
    .transform((text) => text.replace(/\s*(d|days?)?$/, 'd'))
    .pipe(z.enum(signInDurations, `Use one of ${signInDurations.join(', ')}`)),
);

/** A date alone means its start in UTC. */
export const parseTimestamp = defineParser(
  z
    .string()
    .trim()
    .toUpperCase()
    .pipe(z.union([z.iso.date(), z.iso.datetime({ offset: true })], 'Use 2027-01-31 or 2027-01-31T09:00:00Z'))
    .transform((text) => new Date(text).toISOString()),
);
