import { ApiError } from '../../http/errors.ts';
import { ALL_ROLES, PREVENTION_ROLES } from '../auth/permissions.ts';
import type { InspectionTargetDefinition } from '../inspections/targetDefinition.ts';

const rejectTarget = (): Promise<never> =>
  Promise.reject(new ApiError(404, 'not_found', 'Unknown targetId'));

export const waterPointInspectionTarget: InspectionTargetDefinition = {
  readerRoles: ALL_ROLES,
  checklistEditorRoles: PREVENTION_ROLES,
  defaultChecklists: [],
  authorizeInspection: rejectTarget,
  authorizeDeficiencyChange: rejectTarget,
  applyInspection: rejectTarget,
};
