import type { Insertable, Kysely } from 'kysely';
import type { DB, FlowTests } from '../../db/schema.generated.ts';
import type { FlowTest } from './schemas.ts';

type FlowTestRow = Omit<FlowTest, 'flowClass'>;

export function selectFlowTests(db: Kysely<DB>, waterPointId: string): Promise<FlowTestRow[]> {
  return db
    .selectFrom('flowTests')
    .innerJoin('members', 'members.id', 'flowTests.testerId')
    .selectAll('flowTests')
    .select('members.displayName as testerName')
    .where('waterPointId', '=', waterPointId)
    .orderBy('date', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .execute();
}

export function upsertFlowTest(
  db: Kysely<DB>,
  row: Insertable<FlowTests>,
): Promise<Omit<FlowTestRow, 'testerName'>> {
  return db
    .insertInto('flowTests')
    .values(row)
    .onConflict(conflict => conflict.columns(['waterPointId', 'id']).doUpdateSet(row))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function deleteFlowTestRow(
  db: Kysely<DB>,
  waterPointId: string,
  id: string,
): Promise<{ id: string } | undefined> {
  return db
    .deleteFrom('flowTests')
    .where('waterPointId', '=', waterPointId)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
}
