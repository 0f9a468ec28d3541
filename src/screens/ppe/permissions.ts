import type { Member } from '../../services/members';
import type { PpeItem } from '../../services/ppe';
import type { Membership } from '../../store/sessionStore';
import { canManageMember, OFFICER_ROLES } from '../../utils/permissions';

export function canManageItem(viewer: Member, item: PpeItem): boolean {
  if (item.memberId ?? item.stationId) return canManageMember(viewer, item);
  return OFFICER_ROLES.includes(viewer.role);
}

export function canInspectItem({ member, department }: Membership, item: PpeItem): boolean {
  const canInspectAsWearer = department.firefightersCanInspect && item.memberId === member.id;
  return item.status !== 'retired' && (canInspectAsWearer || canManageItem(member, item));
}
