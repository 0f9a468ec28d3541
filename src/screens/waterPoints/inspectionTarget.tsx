import { PREVENTION_ROLES } from '../../utils/permissions';
import type { InspectionTargetDefinition } from '../inspections/targetDefinition';

export const waterPointInspectionTarget: InspectionTargetDefinition = {
  checklistEditorRoles: PREVENTION_ROLES,
  useTarget: () => ({ data: undefined, error: null, refetch: () => undefined }),
  openTarget: () => undefined,
  listChecklistCategories: () => [],
  describeDetails: () => [],
};
