import { useDepartmentNow } from '../../hooks/useDepartmentTime';
import { useMembership } from '../../hooks/useMembership';
import type { Replacement } from '../../services/replacements';
import { hasEnded } from '../../utils/localRange';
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
  if (hasEnded(replacement, now)) return [];
  if (canManageStation(member, replacement.stationId))
    return OFFICER_ACTIONS[getStage(replacement)];
  return replacement.requesterId === member.id && isActiveRequest(replacement) ? ['withdraw'] : [];
}
