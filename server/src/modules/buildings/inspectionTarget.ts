import type { MemberContext } from '../../context.ts';
import { assertPermitted } from '../../http/errors.ts';
import { ALL_ROLES, PREVENTION_ROLES } from '../auth/permissions.ts';
import type { InspectionTargetDefinition } from '../inspections/targetDefinition.ts';
import { BUILDING_CHECKLISTS } from './checklists.ts';
import { refreshLastInspection } from './queries.ts';
import { lockBuilding } from './service.ts';

async function authorizeVisit(context: MemberContext, id: string): Promise<{ targetName: string }> {
  const { address } = await lockBuilding(context, id);
  const { role } = context.actor;
  assertPermitted(PREVENTION_ROLES.includes(role), `Role ${role} cannot inspect buildings`);
  return { targetName: address };
}

export const buildingInspectionTarget: InspectionTargetDefinition = {
  readerRoles: ALL_ROLES,
  checklistEditorRoles: PREVENTION_ROLES,
  defaultChecklists: BUILDING_CHECKLISTS,
  correctionDayCount: 30,
  skipsChecklist: ({ visitOutcome }) => visitOutcome === 'absent' || visitOutcome === 'refused',
  authorizeInspection: (context, { targetId }) => authorizeVisit(context, targetId),
  authorizeDeficiencyChange: async (context, targetId) => {
    await authorizeVisit(context, targetId);
  },
  applyInspection: ({ db }, { targetId }) => refreshLastInspection(db, targetId),
};
