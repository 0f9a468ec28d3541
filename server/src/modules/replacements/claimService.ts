import type { MemberContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { getEnclosingRange, mergeRanges } from '../../time/timeRanges.ts';
import { listActiveAssignments } from '../assignments/service.ts';
import { evaluateCandidates } from '../eligibility/evaluation.ts';
import { listVacantRanges } from '../eligibility/service.ts';
import { loadEligibilitySnapshot } from '../eligibility/snapshot.ts';
import { getShift, getSlot, lockShift, type ShiftRecord } from '../shifts/service.ts';
import { takeRequest } from './fillService.ts';
import { insertRequest, selectRequests, type RequestRecord } from './queries.ts';
import { getRequest } from './requestService.ts';
import type { Replacement, ShiftReplacements } from './schemas.ts';
import { findReplacements, getReplacement } from './service.ts';
import { selectShiftSlots } from './slotQueries.ts';
import {
  assertConfirmedShift,
  assertFutureStart,
  findActiveRequest,
  findStartingTarget,
  listTargetParts,
  type TargetPart,
} from './targetService.ts';

interface Vacancy extends Omit<
  ShiftReplacements['vacancies'][number],
  'isClaimable' | 'ownExclusionReasons'
> {
  parts: TargetPart[];
  request: RequestRecord | undefined;
}

/** Per slot: the range that an officer offered, or else the first vacancy that has not ended. */
async function listVacancies(context: MemberContext, shift: ShiftRecord): Promise<Vacancy[]> {
  const { db, now } = context;
  const assignments = await listActiveAssignments(context, shift.id);
  const vacancies: Vacancy[] = [];
  for (const { id: slotId, skill } of await selectShiftSlots(db, shift.id)) {
    if (listVacantRanges(shift, slotId, assignments).length === 0) continue;
    const parts = await listTargetParts(context, shift, {
      shiftId: shift.id,
      slotId,
      assignmentId: null,
    });
    const request = await findActiveRequest(context, parts);
    const range = request ?? mergeRanges(parts).find(({ end }) => end > now);
    if (range)
      vacancies.push({ slotId, skill, start: range.start, end: range.end, parts, request });
  }
  return vacancies;
}

async function evaluateVacancies(
  context: MemberContext,
  shift: ShiftRecord,
): Promise<ShiftReplacements['vacancies']> {
  const vacancies = shift.status === 'confirmed' ? await listVacancies(context, shift) : [];
  if (vacancies.length === 0) return [];
  const { stationId, type } = shift;
  const period = getEnclosingRange(vacancies);
  const snapshot = await loadEligibilitySnapshot(context, period, { ids: [context.actor.id] });
  return vacancies.map(vacancy => {
    const { eligible, excluded } = evaluateCandidates(snapshot, { ...vacancy, stationId, type });
    return {
      ...vacancy,
      isClaimable: vacancy.start > context.now && eligible.length > 0,
      ownExclusionReasons: excluded[0]?.reasons ?? [],
    };
  });
}

export async function getShiftReplacements(
  context: MemberContext,
  shiftId: string,
): Promise<ShiftReplacements> {
  const shift = await getShift(context, shiftId);
  return {
    requests: await findReplacements(context, { shiftId, active: true }),
    vacancies: await evaluateVacancies(context, shift),
  };
}

async function createClaimRequest(
  context: MemberContext,
  { parts, start, end }: Vacancy,
): Promise<RequestRecord> {
  const row = {
    ...findStartingTarget(parts, start),
    start,
    end,
    deadline: start,
    requesterId: context.actor.id,
  };
  const { id } = await insertRequest(context.db, row);
  return getRequest(context, id);
}

/** A claim is stored as a filled request, so that officers are alerted and can reverse it. */
export async function claimSlot(context: MemberContext, slotId: string): Promise<Replacement> {
  const { shiftId } = await getSlot(context, slotId);
  const shift = await lockShift(context, shiftId);
  assertConfirmedShift(shift);
  const vacancy = (await listVacancies(context, shift)).find(other => other.slotId === slotId);

  if (!vacancy) {
    const slotRequests = await selectRequests(context.db, { shiftId, slotIds: [slotId] });
    const assignments = await listActiveAssignments(context, shiftId);
    const ownAssignment = assignments.find(({ memberId }) => memberId === context.actor.id);
    const ownClaim = slotRequests.find(other => other.fillingAssignmentId === ownAssignment?.id);
    if (ownClaim) return getReplacement(context, ownClaim.id);
    throw new ApiError(409, 'already_filled', `Already filled: slot ${slotId} has no vacancy`);
  }

  assertFutureStart(vacancy.start, context.now);
  const request = vacancy.request ?? (await createClaimRequest(context, vacancy));
  await takeRequest(context, request, 'claimed');
  return getReplacement(context, request.id);
}
