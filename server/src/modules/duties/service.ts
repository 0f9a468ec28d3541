import type { DepartmentContext } from '../../context.ts';
import { rangesOverlap } from '../../time/timeRanges.ts';
import { getAssignment } from '../assignments/service.ts';
import { lockShifts } from '../shifts/service.ts';
import { selectDutyAssignments, type DutyAssignment, type DutyFilter } from './queries.ts';

/**
 * One assignment, or one member's consecutive assignments in an on-call block. It has the fields of
 * the first assignment, and the `end` of the last.
 */
export interface Duty extends DutyAssignment {
  assignments: DutyAssignment[];
}

/** In order of start time. */
export async function listDuties({ db }: DepartmentContext, filter: DutyFilter): Promise<Duty[]> {
  const duties: Duty[] = [];
  const latestDuties = new Map<string, Duty>();
  for (const assignment of await selectDutyAssignments(db, filter)) {
    const { groupId, memberId, skill, shiftStatus } = assignment;
    const key = [groupId, memberId, skill, shiftStatus].join();
    const previous = latestDuties.get(key);
    if (previous?.end.getTime() === assignment.start.getTime()) {
      previous.assignments.push(assignment);
      previous.end = assignment.end;
    } else {
      const duty = { assignments: [assignment], ...assignment };
      duties.push(duty);
      latestDuties.set(key, duty);
    }
  }
  return duties.filter(duty => rangesOverlap(duty, filter.period));
}

/** Undefined unless the assignment is active, published and has not started. */
export async function findUpcomingDuty(
  context: DepartmentContext,
  assignmentId: string,
): Promise<Duty | undefined> {
  const assignment = await getAssignment(context, assignmentId);
  const duties = await listDuties(context, {
    memberIds: [assignment.memberId],
    period: assignment,
    startsAfter: context.now,
  });
  return duties.find(({ assignments }) => assignments.some(({ id }) => id === assignmentId));
}

export async function lockDutyShifts(
  context: DepartmentContext,
  duties: { shiftId: string }[],
): Promise<void> {
  await lockShifts(
    context,
    duties.map(({ shiftId }) => shiftId),
  );
}
