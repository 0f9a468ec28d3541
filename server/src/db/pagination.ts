import type { SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,9}$/)
    .optional(),
  limit: z.coerce.number().int().min(1).max(1000).default(100),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Runs `query`, which must have a total order, for one page. */
export async function selectPage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const offset = Number(cursor ?? 0);
  const rows = await query
    .offset(offset)
    .limit(limit + 1)
    .execute();
  return {
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? String(offset + limit) : null,
  };
}

/** Wraps a list whose size is already bounded. */
export function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
