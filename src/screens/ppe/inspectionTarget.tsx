import { OFFICER_ROLES } from '../../utils/permissions';
import type { InspectionTargetDefinition } from '../inspections/targetDefinition';

export const ppeInspectionTarget: InspectionTargetDefinition = {
  checklistEditorRoles: OFFICER_ROLES,
  useTarget: () => ({ data: undefined, error: null, refetch: () => undefined }),
  openTarget: () => undefined,
  listChecklistCategories: () => [],
  describeDetails: () => [],
};
