import type { DepartmentContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import type { TimeRange } from '../../time/duration.ts';
import { mergeRanges, rangesOverlap } from '../../time/timeRanges.ts';
import { listLinkedAssignments, listVacantParts } from '../assignments/blockService.ts';
import { listActiveAssignments } from '../assignments/service.ts';
import type { ShiftRecord } from '../shifts/service.ts';
import { selectRequests, type RequestRecord } from './queries.ts';

/** What a request is about: an assignment, or a slot's vacancy when `assignmentId` is null. */
export interface RequestTarget {
  shiftId: string;
  slotId: string;
  assignmentId: string | null;
}

export type TargetPart = RequestTarget & TimeRange;

export function assertConfirmedShift({ id, status }: ShiftRecord): void {
  if (status !== 'confirmed') {
    throw new ApiError(409, 'shift_not_replaceable', `Shift ${id} is ${status}, not confirmed`);
  }
}

export function assertFutureStart(start: Date, now: Date): void {
  if (start <= now) throw new ApiError(409, 'replacement_started', 'start is not in the future');
}

/** `target` and, in an on-call block, its continuations in the other segments, in order. */
export async function listTargetParts(
  context: DepartmentContext,
  shift: ShiftRecord,
  { slotId, assignmentId }: RequestTarget,
): Promise<TargetPart[]> {
  if (!assignmentId) {
    return (await listVacantParts(context, shift, slotId)).map(part => ({ ...part, assignmentId }));
  }
  const assignments = await listActiveAssignments(context, shift.id);
  const assignment = assignments.find(({ id }) => id === assignmentId);
  const linked = assignment ? await listLinkedAssignments(context, shift, assignment) : [];
  return linked.map(part => ({ ...part, assignmentId: part.id }));
}

/** The ranges of `target` that have not ended, and that another member could take. */
export async function listTargetRanges(
  context: DepartmentContext,
  shift: ShiftRecord,
  target: RequestTarget,
): Promise<TimeRange[]> {
  const ranges = mergeRanges(await listTargetParts(context, shift, target));
  return ranges.filter(({ end }) => end > context.now);
}

/** A request belongs to the segment in which it starts, since the earlier ones complete first. */
export function findStartingTarget(parts: TargetPart[], start: Date): RequestTarget {
  const part = parts.find(({ end }) => end > start);
  if (!part)
    throw new ApiError(409, 'nothing_to_replace', 'No part of the target ends after start');
  return { shiftId: part.shiftId, slotId: part.slotId, assignmentId: part.assignmentId };
}

/** The target's active request on the segment of any of `requestedParts`. A segment has at most one. */
export async function findActiveRequest(
  { db }: DepartmentContext,
  parts: TargetPart[],
  requestedParts = parts,
): Promise<RequestRecord | undefined> {
  const slotIds = parts.map(({ slotId }) => slotId);
  const requests = await selectRequests(db, { active: true, slotIds });
  return requests
    .filter(request => parts.some(({ assignmentId }) => assignmentId === request.assignmentId))
    .find(request =>
      requestedParts.some(part => part.slotId === request.slotId || rangesOverlap(part, request)),
    );
}
