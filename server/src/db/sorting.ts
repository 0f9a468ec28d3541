import type { Expression, SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

/** The `order` parameter, which goes with a list's own `sort` parameter. */
export const sortOrderSchema = z.enum(['asc', 'desc']).meta({ id: 'SortOrder' });

export interface SortQuery<Key extends string> {
  sort?: Key;
  order?: z.infer<typeof sortOrderSchema>;
}

export type SortExpressions<Query extends SortQuery<string>> = Record<
  NonNullable<Query['sort']>,
  Expression<unknown>
>;

/**
 * Rows without a value come last in both directions. Call it before adding the list's default
 * order, which then breaks ties.
 */
export function applySort<Tables, Table extends keyof Tables, Row, Key extends string>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { sort, order = 'asc' }: SortQuery<Key>,
  expressions: Record<Key, Expression<unknown>>,
): SelectQueryBuilder<Tables, Table, Row> {
  return sort ? query.orderBy(expressions[sort], item => item[order]().nullsLast()) : query;
}
