import type { Actor } from '../../context.ts';
import type { MemberRole } from '../../db/schema.generated.ts';
import { assertPermitted } from '../../http/errors.ts';
import { ADMIN_ROLES, OFFICER_ROLES, PREVENTION_ROLES } from '../auth/permissions.ts';
import type { EntityType } from './schemas.ts';

/** The roles of each entity's create route. */
export const ROLES_BY_ENTITY_TYPE: Record<EntityType, readonly MemberRole[]> = {
  station: ADMIN_ROLES,
  member: ADMIN_ROLES,
  asset: OFFICER_ROLES,
  ppe: OFFICER_ROLES,
  certification: OFFICER_ROLES,
  building: PREVENTION_ROLES,
  water_point: PREVENTION_ROLES,
};

export const IMPORT_ROLES = [...new Set(Object.values(ROLES_BY_ENTITY_TYPE).flat())];

export function assertCanImport({ role }: Actor, entityType: EntityType): void {
  assertPermitted(
    ROLES_BY_ENTITY_TYPE[entityType].includes(role),
    `Role ${role} cannot import or export entityType ${entityType}`,
  );
}
