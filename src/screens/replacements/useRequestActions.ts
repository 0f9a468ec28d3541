import { useMembership } from '../../hooks/useMembership';
import { useDepartmentNow } from '../../hooks/useDepartmentTime';
import type { Replacement } from '../../services/replacements';
import { canManageStation } from '../../utils/permissions';
import { getStage, isActiveRequest, type ReplacementStage } from './replacementStage';

export type RequestAction = 'withdraw' | 'approve' | 'assign' | 'reverse';

const OFFICER_ACTIONS: Record<ReplacementStage, RequestAction[]> = {
  awaitingApproval: ['withdraw', 'approve'],
  noCandidate: ['withdraw', 'assign'],
  offered: ['withdraw', 'assign'],
  filled: ['reverse'],
  expired: ['assign'],
  cancelled: [],
};

/** What the member may do with the request, with the main action last. */
export function useRequestActions(replacement: Replacement): RequestAction[] {
  const { member } = useMembership();
  const now = useDepartmentNow();
  if (replacement.end.slice(0, 16) <= now) return [];
  if (canManageStation(member, replacement.stationId))
    return OFFICER_ACTIONS[getStage(replacement)];
  return replacement.requesterId === member.id && isActiveRequest(replacement) ? ['withdraw'] : [];
}
