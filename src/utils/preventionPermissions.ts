import type { Member } from '../services/members';
import { PREVENTION_ROLES } from './permissions';

interface StationRecord {
  stationId: string | null;
}

export function canEditPrevention(member: Member): boolean {
  return PREVENTION_ROLES.includes(member.role);
}

/** Prevention staff serve every station, and a record without a station concerns everyone. */
export function isInTerritory(member: Member, { stationId }: StationRecord): boolean {
  return canEditPrevention(member) || stationId === null || member.stationIds.includes(stationId);
}

export function canInspectWaterPoint(member: Member, waterPoint: StationRecord): boolean {
  return member.role !== 'firefighter' && isInTerritory(member, waterPoint);
}
