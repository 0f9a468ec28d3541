import type { Vacancy } from '../../services/replacements';
import { useShiftReplacements } from '../../hooks/replacements';
import { useDepartmentNow } from '../../hooks/useDepartmentTime';
import { useMembership } from '../../hooks/useMembership';
import type { Assignment } from '../../services/assignments';
import type { Replacement } from '../../services/replacements';
import type { Shift } from '../../services/shifts';
import { hasEnded, rangesOverlap } from '../../utils/localRange';
import { canManageStation } from '../../utils/permissions';

/** Has `assignment` for a replacement, or `slotId` for the offer of a vacant slot. */
export interface RequestTarget {
  shiftId: string;
  assignment?: Assignment;
  slotId?: string;
}

/** In an on-call block, a request that covers an assignment may belong to an earlier segment. */
function isRequestOn(
  request: Replacement,
  { assignment, slotId }: Omit<RequestTarget, 'shiftId'>,
): boolean {
  if (request.assignmentId === null) return request.slotId === slotId;
  return request.requesterId === assignment?.memberId && rangesOverlap(request, assignment);
}

export function useActiveRequest(target: RequestTarget): Replacement | undefined {
  return useShiftReplacements(target.shiftId).data?.requests.find(request =>
    isRequestOn(request, target),
  );
}

export function useUnofferedVacancies(shiftId: string): Vacancy[] {
  const { requests = [], vacancies = [] } = useShiftReplacements(shiftId).data ?? {};
  return vacancies.filter(vacancy => !requests.some(request => isRequestOn(request, vacancy)));
}

/** The member's own assignment, then for an officer the next vacant slot that is not yet offered. */
export function useRequestTargets(shift: Shift): RequestTarget[] {
  const { member } = useMembership();
  const now = useDepartmentNow();
  const [vacancy] = useUnofferedVacancies(shift.id);
  if (shift.status !== 'confirmed') return [];

  const assignment = shift.assignments.find(
    ({ memberId, status, end }) =>
      memberId === member.id && status === 'assigned' && !hasEnded({ end }, now),
  );
  const targets: RequestTarget[] = [];
  if (assignment) targets.push({ shiftId: shift.id, assignment });
  if (vacancy && canManageStation(member, shift.stationId)) {
    targets.push({ shiftId: shift.id, slotId: vacancy.slotId });
  }
  return targets;
}
