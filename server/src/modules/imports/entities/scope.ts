import { canManageMember, canManageStation } from '../../auth/permissions.ts';
import type { Member } from '../../members/schemas.ts';
import { CellError } from '../cellError.ts';
import type { References } from './definition.ts';

export function assertManagedStation({ actor }: References, stationId: string): void {
  if (!canManageStation(actor, stationId)) throw new CellError('stationId', 'station_not_managed');
}

export function getManagedMember({ actor, membersById }: References, memberId: string): Member {
  const member = membersById.get(memberId);
  if (member && canManageMember(actor, member)) return member;
  throw new CellError('memberId', 'member_not_managed');
}
