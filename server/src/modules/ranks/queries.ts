import { sql, type Kysely } from 'kysely';
import type { DB } from '../../db/schema.generated.ts';
import type { Rank } from './schemas.ts';

export function selectRanks(db: Kysely<DB>): Promise<Rank[]> {
  return db.selectFrom('ranks').selectAll().orderBy('level').execute();
}

export function insertRank(db: Kysely<DB>, row: Omit<Rank, 'id'>): Promise<Rank> {
  return db.insertInto('ranks').values(row).returningAll().executeTakeFirstOrThrow();
}

export function updateRankRow(
  db: Kysely<DB>,
  id: string,
  row: Partial<Rank>,
): Promise<Rank | undefined> {
  return db.updateTable('ranks').set(row).where('id', '=', id).returningAll().executeTakeFirst();
}

export function deleteRankRow(db: Kysely<DB>, id: string): Promise<Rank | undefined> {
  return db.deleteFrom('ranks').where('id', '=', id).returningAll().executeTakeFirst();
}

export async function isRankHeld(db: Kysely<DB>, id: string): Promise<boolean> {
  const holder = await db
    .selectFrom('members')
    .select('id')
    .where('rankId', '=', id)
    .limit(1)
    .executeTakeFirst();
  return holder !== undefined;
}

export function selectCourseScopedToRank(
  db: Kysely<DB>,
  id: string,
): Promise<{ name: string } | undefined> {
  return db
    .selectFrom('courses')
    .select('name')
    .where(sql<boolean>`${id} = ANY(scope_rank_ids)`)
    .executeTakeFirst();
}
