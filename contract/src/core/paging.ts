import { z } from 'zod';

export const defaultPageSize = 50;
export const maxPageSize = 200;

export const pageRequestSchema = z.object({
  cursor: z.string().max(4000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(maxPageSize).default(defaultPageSize),
});
export type PageRequest = z.output<typeof pageRequestSchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function definePage<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
