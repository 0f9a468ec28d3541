import type { MemberContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { getEnclosingRange } from '../../time/timeRanges.ts';
import { checkEligibility } from '../eligibility/service.ts';
import type { Member } from '../members/schemas.ts';
import { getMember, lockMembers } from '../members/service.ts';
import { handleSlotAssigned } from '../replacements/lifecycleService.ts';
import { SHIFT_ASSIGNED } from '../shifts/alertKinds.ts';
import { alertCrew } from '../shifts/alertService.ts';
import { lockShiftForEdit } from '../shifts/permissions.ts';
import type { Shift, Slot } from '../shifts/schemas.ts';
import { listFirstVacancyParts } from './blockService.ts';
import { getVisibleAssignment } from './readService.ts';
import type { CreatedAssignment, NewAssignment } from './schemas.ts';
import { createAssignment } from './service.ts';

function findVacantSlot(
  shift: Shift,
  member: Member,
  { slotId, skill }: NewAssignment,
): Slot | undefined {
  const vacantSlots = shift.slots.filter(slot => !slot.isFilled);
  if (slotId) return vacantSlots.find(slot => slot.id === slotId);

  const unrestrictedSlot = vacantSlots.find(slot => slot.skill === null);
  if (skill !== undefined)
    return vacantSlots.find(slot => slot.skill === skill) ?? unrestrictedSlot;

  const qualifiedSlot = vacantSlots.find(slot => slot.skill && member.skills.includes(slot.skill));
  return qualifiedSlot ?? unrestrictedSlot ?? vacantSlots[0];
}

/** An overlap violates an exclusion constraint. The other eligibility rules only give warnings. */
export async function assignMember(
  context: MemberContext,
  input: NewAssignment,
): Promise<CreatedAssignment> {
  const { shiftId, memberId } = input;
  const shift = await lockShiftForEdit(context, shiftId);
  await lockMembers(context, [memberId]);
  const member = await getMember(context, memberId);
  if (!member.active) throw new ApiError(409, 'member_inactive', `Member ${memberId} is inactive`);

  const slot = findVacantSlot(shift, member, input);
  const parts = slot ? await listFirstVacancyParts(context, shift, slot.id) : [];
  const ownPart = parts.find(part => part.shiftId === shiftId);
  if (!slot || !ownPart) {
    throw new ApiError(409, 'slot_filled', `Shift ${shiftId} has no matching vacant slot`);
  }

  const range = getEnclosingRange(parts);
  const opening = { ...range, stationId: shift.stationId, type: shift.type, skill: slot.skill };
  const { reasons: warnings } = await checkEligibility(context, memberId, opening);
  const status = shift.status === 'completed' ? 'worked' : 'assigned';
  const assignment = await createAssignment(context, { ...ownPart, memberId, status });
  const linkedAssignments = [];
  for (const part of parts.filter(other => other !== ownPart)) {
    linkedAssignments.push(await createAssignment(context, { ...part, memberId, status }));
  }

  await handleSlotAssigned(context, assignment, ...linkedAssignments);
  await alertCrew(context, SHIFT_ASSIGNED, { ...shift, ...range }, [assignment]);
  return { ...(await getVisibleAssignment(context, shift, assignment.id)), warnings };
}
