// These functions extend a vacancy or an assignment across the segments of an on-call block.
import type { DepartmentContext } from '../../context.ts';
import type { TimeRange } from '../../time/duration.ts';
import {
  isRangeCovered,
  mergeRanges,
  rangesOverlap,
  subtractRanges,
} from '../../time/timeRanges.ts';
import type { ShiftRecord } from '../shifts/service.ts';
import {
  selectActiveSlotAssignments,
  selectBlockAssignments,
  selectLinkedSlots,
  type SlotPart,
} from './blockQueries.ts';
import type { AssignmentRecord } from './queries.ts';
import type { Assignment } from './schemas.ts';

export type { SlotPart };

/** The parts that overlap `range`, and those that continue them without a gap. */
function filterConnected<Part extends TimeRange>(parts: Part[], range: TimeRange): Part[] {
  const connectedRanges = mergeRanges(parts).filter(merged => rangesOverlap(merged, range));
  return parts.filter(part => isRangeCovered(part, connectedRanges));
}

/** The slot's vacant ranges in `shift` and their continuations in its block, in order. */
export async function listVacantParts(
  { db }: DepartmentContext,
  shift: ShiftRecord,
  slotId: string,
): Promise<SlotPart[]> {
  const { id: shiftId, start, end } = shift;
  const slots = shift.blockId
    ? await selectLinkedSlots(db, shift, slotId)
    : [{ shiftId, slotId, start, end }];
  const assignments = await selectActiveSlotAssignments(db, slots);
  const parts = slots.flatMap(slot =>
    subtractRanges([slot], assignments).map(range => ({ ...slot, ...range })),
  );
  return filterConnected(parts, shift);
}

/** The parts of the slot's first vacancy. Empty when the slot is filled. */
export async function listFirstVacancyParts(
  context: DepartmentContext,
  shift: ShiftRecord,
  slotId: string,
): Promise<SlotPart[]> {
  const parts = await listVacantParts(context, shift, slotId);
  return parts[0] ? filterConnected(parts, parts[0]) : [];
}

/** `assignment`, and its member's active assignments that continue it in the block, in order. */
export async function listLinkedAssignments(
  { db }: DepartmentContext,
  shift: ShiftRecord,
  assignment: AssignmentRecord,
): Promise<AssignmentRecord[]> {
  if (!shift.blockId || assignment.status !== 'assigned') return [assignment];
  const slots = await selectLinkedSlots(db, shift, assignment.slotId);
  const ownAssignments = (await selectActiveSlotAssignments(db, slots)).filter(
    ({ memberId, status }) => memberId === assignment.memberId && status === 'assigned',
  );
  return filterConnected(ownAssignments, assignment);
}

export async function addBlockRanges(
  { db }: DepartmentContext,
  { blockId }: ShiftRecord,
  assignments: Assignment[],
): Promise<Assignment[]> {
  if (!blockId) return assignments;
  const blockAssignments = await selectBlockAssignments(db, blockId);
  return assignments.map(assignment => {
    const ownAssignments = blockAssignments.filter(other => other.memberId === assignment.memberId);
    const blockRange = mergeRanges(ownAssignments).find(range => rangesOverlap(range, assignment));
    return { ...assignment, blockRange };
  });
}
