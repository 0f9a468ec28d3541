import { lazy } from 'react';
import type { LabelSheetQuery } from '../../services/labels';
import { OFFICER_ROLES } from '../../utils/permissions';
import type { RouteTable } from '../routeDefinition';

export type LabelRouteParams = {
  Scan: undefined;
  /** One record with `id`, one member's PPE with `memberId`, and otherwise a whole station. */
  Labels: Pick<LabelSheetQuery, 'targetType' | 'id' | 'memberId'>;
};

export const labelRoutes: RouteTable<LabelRouteParams> = {
  Scan: { path: 'scan', component: lazy(() => import('../../screens/labels/ScanScreen')) },
  Labels: {
    path: 'labels/:targetType(asset|ppe)',
    component: lazy(() => import('../../screens/labels/LabelsScreen')),
    roles: OFFICER_ROLES,
  },
};
