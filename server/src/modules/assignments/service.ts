// The writes in this file check no permission and send no alert. Callers hold the shift's lock.
import type { DepartmentContext } from '../../context.ts';
import type { AssignmentStatus } from '../../db/schema.generated.ts';
import { requireFound } from '../../http/errors.ts';
import {
  insertAssignment,
  selectAssignment,
  selectShiftAssignments,
  updateAssignmentRow,
  type AssignmentRecord,
} from './queries.ts';

export type { AssignmentRecord };

type AssignmentFields = Pick<
  AssignmentRecord,
  'shiftId' | 'slotId' | 'memberId' | 'start' | 'end'
> &
  Partial<Pick<AssignmentRecord, 'status' | 'replacedAssignmentId'>>;

/** An active assignment fills its slot, and cannot overlap another one of its member. */
export function isActiveAssignment({ status }: { status: AssignmentStatus }): boolean {
  return status === 'assigned' || status === 'worked';
}

export async function getAssignment(
  { db }: DepartmentContext,
  id: string,
): Promise<AssignmentRecord> {
  return requireFound(await selectAssignment(db, id), 'assignment', id);
}

export async function listActiveAssignments(
  { db }: DepartmentContext,
  shiftId: string,
): Promise<AssignmentRecord[]> {
  return (await selectShiftAssignments(db, shiftId)).filter(isActiveAssignment);
}

export function createAssignment(
  { db }: DepartmentContext,
  fields: AssignmentFields,
): Promise<AssignmentRecord> {
  return insertAssignment(db, fields);
}

export function setAssignmentStatus(
  { db }: DepartmentContext,
  id: string,
  status: AssignmentStatus,
): Promise<AssignmentRecord> {
  return updateAssignmentRow(db, id, { status });
}

/** Marks the assignment as replaced, and gives its slot and time range to `memberId`. */
export async function replaceAssignment(
  context: DepartmentContext,
  { id, shiftId, slotId, start, end }: AssignmentRecord,
  memberId: string,
): Promise<AssignmentRecord> {
  await setAssignmentStatus(context, id, 'replaced');
  return createAssignment(context, {
    shiftId,
    slotId,
    start,
    end,
    memberId,
    replacedAssignmentId: id,
  });
}
