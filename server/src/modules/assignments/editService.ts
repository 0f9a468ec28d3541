import type { MemberContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { getEnclosingRange } from '../../time/timeRanges.ts';
import { lockMembers } from '../members/service.ts';
import {
  handleAssignmentsCancelled,
  handleSlotAssigned,
} from '../replacements/lifecycleService.ts';
import { SHIFT_UNASSIGNED } from '../shifts/alertKinds.ts';
import { alertCrew } from '../shifts/alertService.ts';
import { lockShiftForEdit } from '../shifts/permissions.ts';
import type { Shift } from '../shifts/schemas.ts';
import { listLinkedAssignments } from './blockService.ts';
import { cancelAssignments } from './crewService.ts';
import { updateAssignmentRow, type AssignmentRecord } from './queries.ts';
import { getVisibleAssignment } from './readService.ts';
import type { Assignment, AssignmentChanges } from './schemas.ts';
import { getAssignment } from './service.ts';

function toOverrideColumns({
  hoursWorked,
  overrideReason,
}: AssignmentChanges): Partial<AssignmentRecord> {
  if (hoursWorked === undefined) return { overrideReason };
  if (hoursWorked === null) return { overrideMinutes: null, overrideReason: null };
  return { overrideMinutes: Math.round(hoursWorked * 60), overrideReason };
}

async function recordAttendance(
  context: MemberContext,
  shift: Shift,
  previous: AssignmentRecord,
  changes: AssignmentChanges,
): Promise<void> {
  if (shift.status === 'planned') {
    throw new ApiError(409, 'shift_not_published', `Shift ${shift.id} is a draft`);
  }
  const { id, memberId } = previous;
  const requestedStatus = changes.status ?? previous.status;
  const status =
    requestedStatus === 'assigned' && shift.status === 'completed' ? 'worked' : requestedStatus;

  await lockMembers(context, [memberId]);
  const updated = await updateAssignmentRow(context.db, id, {
    ...toOverrideColumns(changes),
    status,
  });

  if (status === previous.status) return;
  if (previous.status === 'assigned') await handleAssignmentsCancelled(context, [id]);
  if (previous.status === 'absent') await handleSlotAssigned(context, updated);
}

export async function updateAssignment(
  context: MemberContext,
  id: string,
  changes: AssignmentChanges,
): Promise<Assignment> {
  const { shiftId } = await getAssignment(context, id);
  const shift = await lockShiftForEdit(context, shiftId);
  // Read again, since it may have changed before the lock was granted.
  const assignment = await getAssignment(context, id);
  if (assignment.status === 'replaced' || assignment.status === 'cancelled') {
    throw new ApiError(409, 'assignment_closed', `Assignment ${id} is ${assignment.status}`);
  }

  if (changes.status === 'cancelled') {
    const linked = await listLinkedAssignments(context, shift, assignment);
    await cancelAssignments(context, linked);
    await alertCrew(context, SHIFT_UNASSIGNED, { ...shift, ...getEnclosingRange(linked) }, linked);
  } else {
    await recordAttendance(context, shift, assignment, changes);
  }
  return getVisibleAssignment(context, shift, id);
}

export async function unassignMember(context: MemberContext, id: string): Promise<void> {
  await updateAssignment(context, id, { status: 'cancelled' });
}
