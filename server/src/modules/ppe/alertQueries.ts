import type { Insertable, Kysely, Selectable } from 'kysely';
import type { DB, PpeAlertedItems } from '../../db/schema.generated.ts';

export type AlertedItem = Selectable<PpeAlertedItems>;

export function selectAlertedItems(
  db: Kysely<DB>,
  filter: Partial<AlertedItem>,
): Promise<AlertedItem[]> {
  return db
    .selectFrom('ppeAlertedItems')
    .selectAll()
    .where(eb => eb.and(filter))
    .execute();
}

export async function insertAlertedItems(
  db: Kysely<DB>,
  rows: Insertable<PpeAlertedItems>[],
): Promise<void> {
  await db
    .insertInto('ppeAlertedItems')
    .values(rows)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function deleteAlertedItem(
  db: Kysely<DB>,
  { itemId, kind }: AlertedItem,
): Promise<void> {
  await db
    .deleteFrom('ppeAlertedItems')
    .where('itemId', '=', itemId)
    .where('kind', '=', kind)
    .execute();
}
