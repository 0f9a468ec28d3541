import { sql, type Kysely, type NotNull, type RawBuilder } from 'kysely';
import type { DB } from '../../db/schema.generated.ts';

const BATCH_ROW_COUNT = 500;

export interface TableSelection {
  tableName: string;
  columnNames: string[];
  condition: RawBuilder<unknown>;
}

/** Reads through a cursor, so that memory use does not depend on the size of the table. */
export async function* selectRowBatches(
  db: Kysely<DB>,
  { tableName, columnNames, condition }: TableSelection,
): AsyncGenerator<unknown[][]> {
  await sql`
    DECLARE exported_rows CURSOR FOR
    SELECT ${sql.join(columnNames.map(name => sql.id(name)))} FROM ${sql.id(tableName)}
    WHERE ${condition}
  `.execute(db);
  const fetchBatch = sql<
    Record<string, unknown>
  >`FETCH ${sql.lit(BATCH_ROW_COUNT)} FROM exported_rows`;
  while (true) {
    const { rows } = await fetchBatch.execute(db);
    if (rows.length === 0) break;
    yield rows.map(row => Object.values(row));
  }
  await sql`CLOSE exported_rows`.execute(db);
}

export function selectUploadedFiles(
  db: Kysely<DB>,
  condition: RawBuilder<unknown>,
): Promise<{ key: string; fileName: string }[]> {
  return db
    .selectFrom('media')
    .select(['key', 'fileName'])
    .where('fileName', 'is not', null)
    .where(condition.$castTo<boolean>())
    .$narrowType<{ fileName: NotNull }>()
    .execute();
}
