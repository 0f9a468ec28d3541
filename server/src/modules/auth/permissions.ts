import type { Actor } from '../../context.ts';
import type { MemberRole } from '../../db/schema.generated.ts';
import { assertPermitted } from '../../http/errors.ts';

export const ALL_ROLES = ['admin', 'officer', 'firefighter', 'prevention'] as const;
export const ADMIN_ROLES: readonly MemberRole[] = ['admin'];
export const OFFICER_ROLES: readonly MemberRole[] = ['admin', 'officer'];
export const PREVENTION_ROLES: readonly MemberRole[] = ['admin', 'prevention'];

interface StationMember {
  id: string;
  stationIds: string[];
}

export function canManageStation(actor: Actor, stationId: string): boolean {
  return (
    actor.role === 'admin' || (actor.role === 'officer' && actor.stationIds.includes(stationId))
  );
}

export function assertCanManageStation(actor: Actor, stationId: string): void {
  assertPermitted(
    canManageStation(actor, stationId),
    `Member ${actor.id} does not manage station ${stationId}`,
  );
}

export function canManageMember(actor: Actor, member: StationMember): boolean {
  return actor.role === 'admin' || member.stationIds.some(id => canManageStation(actor, id));
}

/** Private records are hours, absences, availability, certifications and reasons. */
export function canViewPrivateRecords(actor: Actor, member: StationMember): boolean {
  return actor.id === member.id || canManageMember(actor, member);
}

export function assertCanViewPrivateRecords(actor: Actor, member: StationMember): void {
  assertPermitted(
    canViewPrivateRecords(actor, member),
    `Member ${actor.id} cannot read the private records of member ${member.id}`,
  );
}
