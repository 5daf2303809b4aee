import { z } from 'zod';

/** RFC 9457 problem details. `code` is stable; `detail` is written for the app's users. */
export const problemSchema = z.object({
  title: z.string(),
  status: z.number(),
  code: z.string(),
  detail: z.string(),
  errors: z.array(z.object({ field: z.string(), message: z.string() })).default([]),
});
export type Problem = z.output<typeof problemSchema>;
export type FieldError = Problem['errors'][number];

/** A refusal by the server: thrown by its handlers, and again by the client that receives it. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly errors: FieldError[] = [],
  ) {
    super(detail);
    this.name = 'ApiError';
  }
}
