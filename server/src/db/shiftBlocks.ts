import { sql, type RawBuilder } from 'kysely';

/** True when `column` is one of `shiftIds`, or the id of another segment of their on-call blocks. */
export function isInBlockOf(column: string, shiftIds: readonly string[]): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(column)} = ANY(ARRAY(
    SELECT unnest(${shiftIds}::uuid[])
    UNION ALL
    SELECT segment.id FROM shifts AS listed JOIN shifts AS segment USING (block_id)
    WHERE listed.id = ANY(${shiftIds})
  ))`;
}
