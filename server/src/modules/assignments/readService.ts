import type { MemberContext } from '../../context.ts';
import { requireFound } from '../../http/errors.ts';
import { convertMinutesToHours } from '../../time/duration.ts';
import { canManageStation, canViewPrivateRecords } from '../auth/permissions.ts';
import { selectDetailedAssignments, type DetailedAssignmentRecord } from './readQueries.ts';
import type { Assignment } from './schemas.ts';

interface StationShift {
  id: string;
  stationId: string;
}

function toPublicAssignment(record: DetailedAssignmentRecord): Assignment {
  const { id, shiftId, slotId, memberId, displayName, rank, skill, status, start, end } = record;
  const isReplacement = record.replacedAssignmentId !== null;
  return {
    id,
    shiftId,
    slotId,
    memberId,
    displayName,
    rank,
    skill,
    status,
    start,
    end,
    isReplacement,
  };
}

function toPrivateAssignment(record: DetailedAssignmentRecord): Assignment {
  const { status, workedMinutes, overrideMinutes, overrideReason } = record;
  return {
    ...toPublicAssignment(record),
    hoursWorked: status === 'assigned' ? null : convertMinutesToHours(workedMinutes),
    overrideHours: overrideMinutes === null ? null : convertMinutesToHours(overrideMinutes),
    overrideReason,
  };
}

/** Omits the absences, hours and reasons that the actor may not read. */
export async function listVisibleAssignments(
  { db, actor }: MemberContext,
  shift: StationShift,
): Promise<Assignment[]> {
  const managesShift = canManageStation(actor, shift.stationId);
  const records = await selectDetailedAssignments(db, shift.id);
  return records.flatMap(record => {
    const member = { id: record.memberId, stationIds: record.memberStationIds };
    if (managesShift || canViewPrivateRecords(actor, member)) return toPrivateAssignment(record);
    return record.status === 'absent' ? [] : toPublicAssignment(record);
  });
}

export async function getVisibleAssignment(
  context: MemberContext,
  shift: StationShift,
  id: string,
): Promise<Assignment> {
  const assignments = await listVisibleAssignments(context, shift);
  const assignment = assignments.find(candidate => candidate.id === id);
  return requireFound(assignment, 'assignment', id);
}
