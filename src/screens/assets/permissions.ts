import type { Asset } from '../../services/assets';
import type { Membership } from '../../store/sessionStore';
import { canManageStation } from '../../utils/permissions';

export function canInspectAsset(
  { member, department }: Membership,
  { stationId, archived }: Asset,
): boolean {
  const isPermittedCrewMember =
    department.firefightersCanInspect && member.stationIds.includes(stationId);
  return !archived && (canManageStation(member, stationId) || isPermittedCrewMember);
}
