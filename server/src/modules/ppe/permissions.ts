import type { Actor } from '../../context.ts';
import { assertPermitted } from '../../http/errors.ts';
import { canManageMember, OFFICER_ROLES } from '../auth/permissions.ts';
import type { PpeItem } from './schemas.ts';

export function canReadAllPpe(actor: Actor): boolean {
  return OFFICER_ROLES.includes(actor.role);
}

export function assertCanReadPpeOf(actor: Actor, memberId: string | null): void {
  assertPermitted(
    canReadAllPpe(actor) || memberId === actor.id,
    `Member ${actor.id} can read only their own PPE`,
  );
}

/** Every officer manages the common reserve. */
export function canManageItem(actor: Actor, item: PpeItem): boolean {
  const isInCommonReserve = item.memberId === null && item.stationId === null;
  return isInCommonReserve ? OFFICER_ROLES.includes(actor.role) : canManageMember(actor, item);
}
