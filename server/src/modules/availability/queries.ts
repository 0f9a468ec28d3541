import type { Kysely, SelectQueryBuilder } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import { selectPage, type Page, type PageQuery } from '../../db/pagination.ts';
import type { DB } from '../../db/schema.generated.ts';
import type { TimeRange } from '../../time/duration.ts';
import type { Availability } from './schemas.ts';

type EntryQuery = SelectQueryBuilder<DB, 'availabilityEntries', Availability>;

export interface PeriodFilter {
  memberIds: string[];
  period: TimeRange;
  /** Weekly entries whose `repeatUntil` is earlier cannot reach `period`. */
  minRepeatUntil: string;
}

function buildEntryQuery(db: Kysely<DB>): EntryQuery {
  return db
    .selectFrom('availabilityEntries')
    .select(['id', 'memberId', 'startsAt as start', 'endsAt as end', 'available'])
    .select(['weeklyRepeat', 'repeatUntil', 'editedAt', 'deleted']);
}

function buildPeriodQuery(db: Kysely<DB>, filter: PeriodFilter): EntryQuery {
  const { memberIds, period, minRepeatUntil } = filter;
  return buildEntryQuery(db)
    .where(isAnyOf('memberId', memberIds))
    .where('deleted', '=', false)
    .where('startsAt', '<', period.end)
    .where(eb =>
      eb.or([
        eb('weeklyRepeat', '=', false).and('endsAt', '>', period.start),
        eb('weeklyRepeat', '=', true).and(
          eb('repeatUntil', 'is', null).or('repeatUntil', '>=', minRepeatUntil),
        ),
      ]),
    );
}

export function selectEntries(db: Kysely<DB>, filter: PeriodFilter): Promise<Availability[]> {
  return buildPeriodQuery(db, filter).execute();
}

export function selectEntryPage(
  db: Kysely<DB>,
  filter: PeriodFilter,
  page: PageQuery,
): Promise<Page<Availability>> {
  return selectPage(buildPeriodQuery(db, filter).orderBy('startsAt').orderBy('id'), page);
}

/** Includes a tombstone. */
export function selectEntry(db: Kysely<DB>, id: string): Promise<Availability | undefined> {
  return buildEntryQuery(db).where('id', '=', id).executeTakeFirst();
}

/** The last edit of this member, range and repeat, under any id. It may be a tombstone. */
export function selectEntryByRange(
  db: Kysely<DB>,
  { memberId, start, end, weeklyRepeat }: Availability,
): Promise<Availability | undefined> {
  return buildEntryQuery(db)
    .where(eb => eb.and({ memberId, weeklyRepeat, startsAt: start, endsAt: end }))
    .orderBy('deleted')
    .orderBy('editedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function upsertEntry(
  db: Kysely<DB>,
  { start, end, ...fields }: Availability,
): Promise<void> {
  const row = { ...fields, startsAt: start, endsAt: end };
  await db
    .insertInto('availabilityEntries')
    .values(row)
    .onConflict(conflict => conflict.columns(['id', 'departmentId']).doUpdateSet(row))
    .execute();
}
