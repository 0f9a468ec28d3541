import { sql, type Kysely } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import type { AssignmentStatus, DB } from '../../db/schema.generated.ts';
import type { AssignmentRecord } from './queries.ts';

export async function updateCrewStatus(
  db: Kysely<DB>,
  shiftIds: string[],
  { from, to }: { from: AssignmentStatus[]; to: AssignmentStatus },
): Promise<void> {
  await db
    .updateTable('assignments')
    .set({ status: to })
    .where(isAnyOf('shiftId', shiftIds))
    .where('status', 'in', from)
    .execute();
}

/** One statement, so that the exclusion constraints see only the final ranges. */
export async function updateAssignmentRanges(
  db: Kysely<DB>,
  assignments: AssignmentRecord[],
): Promise<void> {
  await sql`
    UPDATE assignments SET start = moved.start, "end" = moved."end"
    FROM json_to_recordset(${JSON.stringify(assignments)})
      AS moved (id uuid, start timestamptz, "end" timestamptz)
    WHERE assignments.id = moved.id
  `.execute(db);
}

/** A member of `assignments` who has an overlapping active assignment on another shift. */
export async function selectOverlappingMember(
  db: Kysely<DB>,
  assignments: AssignmentRecord[],
): Promise<{ id: string; displayName: string } | undefined> {
  return db
    .selectFrom('assignments')
    .innerJoin('members', 'members.id', 'assignments.memberId')
    .select(['members.id', 'members.displayName'])
    .where('status', 'in', ['assigned', 'worked'])
    .where(eb =>
      eb.or(
        assignments.map(({ memberId, shiftId, start, end }) =>
          eb('memberId', '=', memberId)
            .and('shiftId', '<>', shiftId)
            .and('start', '<', end)
            .and('end', '>', start),
        ),
      ),
    )
    .executeTakeFirst();
}

export function selectFutureAssignments(
  db: Kysely<DB>,
  memberId: string,
  now: Date,
): Promise<AssignmentRecord[]> {
  return db
    .selectFrom('assignments')
    .selectAll()
    .where('memberId', '=', memberId)
    .where('status', '=', 'assigned')
    .where('start', '>', now)
    .execute();
}

export async function updateAssignmentsAsCancelled(db: Kysely<DB>, ids: string[]): Promise<void> {
  await db
    .updateTable('assignments')
    .set({ status: 'cancelled' })
    .where(isAnyOf('id', ids))
    .execute();
}
