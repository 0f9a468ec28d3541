import { ApiError } from '../../http/errors.ts';
import { ALL_ROLES, OFFICER_ROLES } from '../auth/permissions.ts';
import type { InspectionTargetDefinition } from '../inspections/targetDefinition.ts';

const rejectTarget = (): Promise<never> =>
  Promise.reject(new ApiError(404, 'not_found', 'Unknown targetId'));

export const ppeInspectionTarget: InspectionTargetDefinition = {
  readerRoles: ALL_ROLES,
  checklistEditorRoles: OFFICER_ROLES,
  defaultChecklists: [],
  authorizeInspection: rejectTarget,
  authorizeDeficiencyChange: rejectTarget,
  applyInspection: rejectTarget,
};
