import { z } from 'zod';

type EnumValues = readonly [string, ...string[]];

export const timestampSchema = z.iso.datetime({ offset: true });

/** A record id in a request. Responses use `z.string()`, because ids are opaque to the app. */
export const idSchema = z.string().regex(/^[1-9]\d{0,17}$/, 'Not a valid id');

/** A response enum. A value added by a newer server parses as `unknown`. */
export function defineOpenEnum<const Values extends EnumValues>(
  values: Values,
): z.ZodType<Values[number] | 'unknown'> {
  return z.enum([...new Set<Values[number] | 'unknown'>([...values, 'unknown'])]).catch('unknown');
}

/** Required user text, trimmed. */
export function defineText(maxLength: number): z.ZodString {
  return z.string().trim().min(1, 'Enter some text').max(maxLength, `Use at most ${maxLength} characters`);
}

/** Required user text on one line: each run of white space becomes one space. */
export function defineLine(maxLength: number): z.ZodString {
  return defineText(maxLength).overwrite((text) => text.replace(/\s+/g, ' '));
}

/** A query filter that accepts an array, or comma-separated values in any letter case. */
export function defineEnumFilter<const Values extends EnumValues>(
  values: Values,
): z.ZodOptional<z.ZodType<Values[number][], readonly Values[number][]>> {
  return z
    .preprocess(
      (filter: readonly Values[number][]) =>
        String(filter)
          .toLowerCase()
          .split(',')
          .map((value) => value.trim()),
      z.array(z.enum(values)).max(20),
    )
    .optional();
}
