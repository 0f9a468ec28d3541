import type { ImportEntityType } from '../services/imports';
import type { Member, Role } from '../services/members';
import { ADMIN_ROLES, OFFICER_ROLES, PREVENTION_ROLES } from './permissions';

const ROLES_BY_ENTITY_TYPE: Record<ImportEntityType, readonly Role[]> = {
  station: ADMIN_ROLES,
  member: ADMIN_ROLES,
  asset: OFFICER_ROLES,
  ppe: OFFICER_ROLES,
  certification: OFFICER_ROLES,
  building: PREVENTION_ROLES,
  water_point: PREVENTION_ROLES,
};

export const IMPORT_ROLES = Object.values(ROLES_BY_ENTITY_TYPE).flat();

export function canImport({ role }: Member, entityType: ImportEntityType): boolean {
  return ROLES_BY_ENTITY_TYPE[entityType].includes(role);
}
