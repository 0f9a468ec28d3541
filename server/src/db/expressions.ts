import { sql, type RawBuilder } from 'kysely';

/** Increments `version` in an update, so that an edit based on the earlier row is refused. */
export const NEXT_VERSION = sql<number>`version + 1`;

/** True when `column`, a normalized search column, contains every word of `search`. */
export function matchesSearch(column: string, search: string): RawBuilder<boolean> {
  // The subquery makes a reused plan normalize each word once, rather than once per row.
  const conditions = search
    .trim()
    .split(/\s+/)
    .map(word => sql`strpos(${sql.ref(column)}, (SELECT normalize_search_text(${word}))) > 0`);
  return sql<boolean>`(${sql.join(conditions, sql` AND `)})`;
}

/** Like SQL's IN, but valid for an empty array and bound as one parameter. */
export function isAnyOf(column: string, values: readonly string[]): RawBuilder<boolean> {
  // A reused plan assumes ten elements in an array, so a single value gets its own statement.
  if (values.length === 1) return sql<boolean>`${sql.ref(column)} = ${values[0]}`;
  return sql<boolean>`${sql.ref(column)} = ANY(${values})`;
}
