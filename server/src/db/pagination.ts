import { sql, type Kysely, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { DB } from './schema.generated.ts';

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

/** Selects one more row than the page has, which tells whether another page follows. */
function limitToPage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { cursor, limit }: PageQuery,
): SelectQueryBuilder<Tables, Table, Row> {
  return (cursor ? query.offset(Number(cursor)) : query).limit(limit + 1);
}

function toPage<Row>(rows: Row[], { cursor, limit }: PageQuery): Page<Row> {
  const nextCursor = rows.length > limit ? String(Number(cursor ?? 0) + limit) : null;
  return { items: rows.slice(0, limit), nextCursor };
}

/** Runs `query`, which must have a total order, for one page. */
export async function selectPage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  page: PageQuery,
): Promise<Page<Row>> {
  return toPage(await limitToPage(query, page).execute(), page);
}

/** Pages over `idQuery` first, so that `rowQuery` computes nothing for the rows that are skipped. */
export async function selectPageByIds<Table extends keyof DB, Row extends { id: string }>(
  db: Kysely<DB>,
  idQuery: SelectQueryBuilder<DB, Table, { id: string }>,
  rowQuery: SelectQueryBuilder<DB, Table, Row>,
  page: PageQuery,
): Promise<Page<Row>> {
  const { rows } = await sql<Row>`
    SELECT item.* FROM unnest(ARRAY${limitToPage(idQuery, page)}) WITH ORDINALITY AS page (id, index)
    JOIN ${rowQuery} AS item USING (id)
    ORDER BY page.index
  `.execute(db);
  return toPage(rows, page);
}

/** Wraps a list whose size is already bounded. */
export function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
