import { useShiftReplacements } from '../../hooks/replacements';
import { useDepartmentNow } from '../../hooks/useDepartmentTime';
import { useMembership } from '../../hooks/useMembership';
import type { Assignment } from '../../services/assignments';
import type { Shift } from '../../services/shifts';
import { canManageStation } from '../../utils/permissions';

/** Has `assignment` for a replacement, or `slotId` for the offer of a vacant slot. */
export interface RequestTarget {
  shiftId: string;
  assignment?: Assignment;
  slotId?: string;
}

/** The member's own assignment, then for an officer the next vacant slot that is not yet offered. */
export function useRequestTargets(shift: Shift): RequestTarget[] {
  const { member } = useMembership();
  const now = useDepartmentNow();
  const requests = useShiftReplacements(shift.id).data?.requests ?? [];
  if (shift.status !== 'confirmed') return [];

  const assignment = shift.assignments.find(
    ({ memberId, status, end }) =>
      memberId === member.id && status === 'assigned' && end.slice(0, 16) > now,
  );
  const vacantSlot = shift.slots.find(
    ({ id, isFilled }) =>
      !isFilled && !requests.some(({ slotId, assignmentId }) => slotId === id && !assignmentId),
  );
  const targets: RequestTarget[] = [];
  if (assignment) targets.push({ shiftId: shift.id, assignment });
  if (vacantSlot && canManageStation(member, shift.stationId)) {
    targets.push({ shiftId: shift.id, slotId: vacantSlot.id });
  }
  return targets;
}
