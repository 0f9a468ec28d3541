import type { DepartmentContext, MemberContext } from '../../context.ts';
import { requireFound } from '../../http/errors.ts';
import type { TimeRange } from '../../time/duration.ts';
import { getEnclosingRange, subtractRanges } from '../../time/timeRanges.ts';
import { listFirstVacancyParts } from '../assignments/blockService.ts';
import { assertCanManageStation } from '../auth/permissions.ts';
import { getShift, getSlot, type ShiftRecord } from '../shifts/service.ts';
import {
  evaluateCandidates,
  evaluateMember,
  type MemberEvaluation,
  type Opening,
} from './evaluation.ts';
import { redactEvaluation } from './privacy.ts';
import type { CandidateQuery, Evaluation } from './schemas.ts';
import { loadEligibilitySnapshot } from './snapshot.ts';

/** Evaluates the active members of the opening's station, or of every station. */
export async function findCandidates(
  context: DepartmentContext,
  opening: Opening,
): Promise<Evaluation> {
  const filter = { active: true, stationId: opening.stationId ?? undefined };
  return evaluateCandidates(await loadEligibilitySnapshot(context, opening, filter), opening);
}

/** Before a write that depends on the result, lock the member. */
export async function checkEligibility(
  context: DepartmentContext,
  memberId: string,
  opening: Opening,
): Promise<MemberEvaluation> {
  const snapshot = await loadEligibilitySnapshot(context, opening, { ids: [memberId] });
  return evaluateMember(snapshot, requireFound(snapshot.members[0], 'member', memberId), opening);
}

/** The parts of `shift` during which none of `activeAssignments` fills the slot, in order. */
export function listVacantRanges(
  { start, end }: ShiftRecord,
  slotId: string,
  activeAssignments: (TimeRange & { slotId: string })[],
): TimeRange[] {
  return subtractRanges(
    [{ start, end }],
    activeAssignments.filter(assignment => assignment.slotId === slotId),
  );
}

/** Evaluates the slot's first vacant range, or the whole shift when the slot is filled. */
export async function findSlotCandidates(
  context: MemberContext,
  slotId: string,
  { allStations }: CandidateQuery,
): Promise<Evaluation> {
  const { shiftId, skill } = await getSlot(context, slotId);
  const shift = await getShift(context, shiftId);
  assertCanManageStation(context.actor, shift.stationId);
  const parts = await listFirstVacancyParts(context, shift, slotId);
  const { start, end } = parts.length > 0 ? getEnclosingRange(parts) : shift;
  const stationId = allStations ? null : shift.stationId;
  const opening = { start, end, skill, stationId, type: shift.type };
  return redactEvaluation(context.actor, await findCandidates(context, opening));
}
