// These only decide what the screens offer. The server enforces the rules.
import type { Member, Role } from '../services/members';

export const ADMIN_ROLES: readonly Role[] = ['admin'];
export const OFFICER_ROLES: readonly Role[] = ['admin', 'officer'];
export const PREVENTION_ROLES: readonly Role[] = ['admin', 'prevention'];

export function canManageStation(viewer: Member, stationId: string): boolean {
  return (
    viewer.role === 'admin' || (viewer.role === 'officer' && viewer.stationIds.includes(stationId))
  );
}

export function canManageMember(viewer: Member, member: Pick<Member, 'stationIds'>): boolean {
  return viewer.role === 'admin' || member.stationIds.some(id => canManageStation(viewer, id));
}

export function canViewPrivateRecords(
  viewer: Member,
  member: Pick<Member, 'id' | 'stationIds'>,
): boolean {
  return viewer.id === member.id || canManageMember(viewer, member);
}
