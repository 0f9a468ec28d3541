import { assertPermitted } from '../../http/errors.ts';
import { OFFICER_ROLES } from '../auth/permissions.ts';
import {
  isFailureInEffect,
  type InspectionTargetDefinition,
} from '../inspections/targetDefinition.ts';
import { INSPECTION_FAILED_ALERT } from './alertKinds.ts';
import { alertAboutItems } from './alertService.ts';
import { PPE_CHECKLISTS } from './checklists.ts';
import { applyPpeEvent, refreshPpeItem } from './eventService.ts';
import { canManageItem } from './permissions.ts';
import { findPpeItems, lockManagedPpeItem, lockPpeItem } from './service.ts';
import { PPE_TYPE_NAMES } from './typeNames.ts';

export const ppeInspectionTarget: InspectionTargetDefinition = {
  readerRoles: OFFICER_ROLES,
  checklistEditorRoles: OFFICER_ROLES,
  defaultChecklists: PPE_CHECKLISTS,
  correctionDayCount: 30,

  async listHeldTargetIds(context) {
    const items = await findPpeItems(context, { memberId: context.actor.id });
    return items.map(({ id }) => id);
  },

  async authorizeInspection(context, { targetId, details }) {
    const { actor, department } = context;
    const item = await lockPpeItem(context, targetId);
    const isOwnRoutineCheck = item.memberId === actor.id && details?.level !== 'advanced';
    assertPermitted(
      canManageItem(actor, item) || (department.firefightersCanInspect && isOwnRoutineCheck),
      `Member ${actor.id} cannot record this inspection of PPE item ${targetId}`,
    );
    return {
      targetName: `${PPE_TYPE_NAMES[item.type][actor.language]} ${item.serial}`,
      holderId: item.memberId,
    };
  },

  async authorizeDeficiencyChange(context, targetId) {
    await lockManagedPpeItem(context, targetId);
  },

  async applyInspection(context, inspection) {
    const item = await lockPpeItem(context, inspection.targetId);
    if (item.status === 'in_service' && isFailureInEffect(inspection, item.returnedToServiceAt)) {
      await applyPpeEvent(context, item, { type: 'sent_to_repair', notes: inspection.notes });
      await alertAboutItems(context, INSPECTION_FAILED_ALERT, [item], inspection.date);
    } else {
      await refreshPpeItem(context, item.id);
    }
  },
};
