import { sql, type SelectQueryBuilder } from 'kysely';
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

/** How many rows of a list a dashboard widget shows. */
export const SUMMARY_ROW_COUNT = 5;

/** A column that repeats, on each row, the number of rows before the query's limit. */
export const TOTAL_COUNT = sql<number>`count(*) OVER ()`.as('totalCount');

/** The first `SUMMARY_ROW_COUNT` items of a list, with the size of the whole list. */
export function createSummarySchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ totalCount: z.ZodInt; items: z.ZodArray<ItemSchema> }> {
  return z.object({ totalCount: z.int(), items: z.array(itemSchema) });
}

/** Runs `query`, which must have a total order, for one page. */
export async function selectPage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const offset = Number(cursor ?? 0);
  const rows = await (offset > 0 ? query.offset(offset) : query).limit(limit + 1).execute();
  return {
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? String(offset + limit) : null,
  };
}

/** Pages over `idQuery` first, so that `selectRows` computes nothing for the rows that are skipped. */
export async function selectPageByIds<
  Tables,
  Table extends keyof Tables,
  Row extends { id: string },
>(
  idQuery: SelectQueryBuilder<Tables, Table, { id: string }>,
  page: PageQuery,
  selectRows: (ids: string[]) => Promise<Row[]>,
): Promise<Page<Row>> {
  const { items, nextCursor } = await selectPage(idQuery, page);
  const ids = items.map(({ id }) => id);
  const rowsById = new Map((await selectRows(ids)).map(row => [row.id, row]));
  return { items: ids.flatMap(id => rowsById.get(id) ?? []), nextCursor };
}

/** Wraps a list whose size is already bounded. */
export function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
