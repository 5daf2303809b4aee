import { z } from 'zod';
import { timestampSchema } from './fields';

export const commentSchema = z.object({
  id: z.string(),
  /** Null when the author is the server or a requester. */
  authorId: z.string().nullable(),
  authorName: z.string(),
  body: z.string(),
  createdAt: timestampSchema,
});
export type Comment = z.output<typeof commentSchema>;
