import {
  sql,
  type Insertable,
  type Kysely,
  type Selectable,
  type SelectQueryBuilder,
} from 'kysely';
import { isInMemberScope, type MemberScope } from '../../db/memberScope.ts';
import { selectPage, type Page } from '../../db/pagination.ts';
import type { DB, TrainingRecords } from '../../db/schema.generated.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import type { RecordListQuery, TrainingRecord } from './recordSchemas.ts';

function buildRecordQuery(
  db: Kysely<DB>,
  scope: MemberScope,
): SelectQueryBuilder<DB, 'trainingRecords' | 'members' | 'certifications', TrainingRecord> {
  // A deleted record has no certification, so the join excludes it.
  return db
    .selectFrom('trainingRecords')
    .innerJoin('members', 'members.id', 'trainingRecords.memberId')
    .innerJoin('certifications', 'certifications.trainingRecordId', 'trainingRecords.id')
    .select([
      'trainingRecords.id',
      'trainingRecords.memberId',
      'trainingRecords.courseId',
      'completedOn',
      'hours',
      'displayName as memberName',
      'certifications.name as courseName',
      'certifications.id as certificationId',
    ])
    .where(isInMemberScope(scope))
    .orderBy('completedOn', 'desc')
    .orderBy('searchText')
    .orderBy('trainingRecords.id');
}

export function selectSheetRecords(
  db: Kysely<DB>,
  scope: MemberScope,
  sheetId: string,
): Promise<TrainingRecord[]> {
  return buildRecordQuery(db, scope).where('sheetId', '=', sheetId).execute();
}

export function selectRecordsInPeriod(
  db: Kysely<DB>,
  scope: MemberScope,
  { from, to }: { from: CalendarDate; to: CalendarDate },
): Promise<TrainingRecord[]> {
  return buildRecordQuery(db, scope)
    .where('completedOn', '>=', from)
    .where('completedOn', '<=', to)
    .execute();
}

export async function selectTrainingHours(
  db: Kysely<DB>,
  memberId: string,
  { from, to }: { from: CalendarDate; to: CalendarDate },
): Promise<number> {
  const { total } = await db
    .selectFrom('trainingRecords')
    .select(sql<number>`coalesce(sum(hours), 0)`.as('total'))
    .where(eb => eb.and({ memberId, deleted: false }))
    .where(eb => eb.between('completedOn', from, to))
    .executeTakeFirstOrThrow();
  return total;
}

export function selectRecordPage(
  db: Kysely<DB>,
  scope: MemberScope,
  { memberId, ...page }: RecordListQuery,
): Promise<Page<TrainingRecord>> {
  const query = buildRecordQuery(db, scope);
  return selectPage(memberId ? query.where('members.id', '=', memberId) : query, page);
}

/** Returns the rows that were written. A row with a later `editedAt` is left unchanged. */
export function upsertRecords(
  db: Kysely<DB>,
  rows: Insertable<TrainingRecords>[],
): Promise<Selectable<TrainingRecords>[]> {
  return db
    .insertInto('trainingRecords')
    .values(rows)
    .onConflict(conflict =>
      conflict
        .columns(['departmentId', 'sheetId', 'memberId'])
        .doUpdateSet(eb => ({
          courseId: eb.ref('excluded.courseId'),
          completedOn: eb.ref('excluded.completedOn'),
          hours: eb.ref('excluded.hours'),
          editedAt: eb.ref('excluded.editedAt'),
          deleted: eb.ref('excluded.deleted'),
        }))
        .whereRef('trainingRecords.editedAt', '<=', 'excluded.editedAt'),
    )
    .returningAll()
    .execute();
}

export function updateRecordAsDeleted(
  db: Kysely<DB>,
  id: string,
  editedAt: Date,
): Promise<Selectable<TrainingRecords> | undefined> {
  return db
    .updateTable('trainingRecords')
    .set({ deleted: true, editedAt })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}
