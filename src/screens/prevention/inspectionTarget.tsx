import { PREVENTION_ROLES } from '../../utils/permissions';
import type { InspectionTargetDefinition } from '../inspections/targetDefinition';

export const buildingInspectionTarget: InspectionTargetDefinition = {
  checklistEditorRoles: PREVENTION_ROLES,
  useTarget: () => ({ data: undefined, error: null, refetch: () => undefined }),
  openTarget: () => undefined,
  listChecklistCategories: () => [],
  describeDetails: () => [],
};
