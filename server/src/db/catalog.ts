import { sql, type Kysely } from 'kysely';
import type { DB } from './schema.generated.ts';

/** Names are those of the database, in snake_case. */
export interface CatalogColumn {
  tableName: string;
  columnName: string;
  /** Such as `text` or `timestamptz`; `_uuid` for `uuid[]`; `enum` for every enum type. */
  typeName: string;
}

/** The columns of the tables under row-level security, optionally of `tableNames` only. */
export async function selectDepartmentColumns(
  db: Kysely<DB>,
  tableNames?: string[],
): Promise<CatalogColumn[]> {
  const { rows } = await sql<CatalogColumn>`
    SELECT relname AS table_name, attname AS column_name,
      CASE typtype WHEN 'e' THEN 'enum' ELSE typname END AS type_name
    FROM pg_class
      JOIN pg_attribute ON attrelid = pg_class.oid AND attnum > 0
      JOIN pg_type ON pg_type.oid = atttypid
    WHERE relnamespace = 'public'::regnamespace AND relrowsecurity
      AND ${tableNames ? sql`relname = ANY(${tableNames})` : sql`true`}
    ORDER BY relname, attnum
  `.execute(db);
  return rows;
}
