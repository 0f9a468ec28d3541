import type { RouteTable } from '../routeDefinition';
import { administrationRoutes, type AdministrationRouteParams } from './administration';
import { alertRoutes, type AlertRouteParams } from './alerts';
import { assetRoutes, type AssetRouteParams } from './assets';
import { availabilityRoutes, type AvailabilityRouteParams } from './availability';
import { dashboardRoutes, type DashboardRouteParams } from './dashboard';
import { importRoutes, type ImportRouteParams } from './imports';
import { inspectionRoutes, type InspectionRouteParams } from './inspections';
import { labelRoutes, type LabelRouteParams } from './labels';
import { leaveRoutes, type LeaveRouteParams } from './leaves';
import { memberRoutes, type MemberRouteParams } from './members';
import { payrollRoutes, type PayrollRouteParams } from './payroll';
import { planningRoutes, type PlanningRouteParams } from './planning';
import { ppeRoutes, type PpeRouteParams } from './ppe';
import { preventionRoutes, type PreventionRouteParams } from './prevention';
import { readinessRoutes, type ReadinessRouteParams } from './readiness';
import { replacementRoutes, type ReplacementRouteParams } from './replacements';
import { reportRoutes, type ReportRouteParams } from './reports';
import { settingsRoutes, type SettingsRouteParams } from './settings';
import { shellRoutes, type ShellRouteParams } from './shell';
import { shiftRoutes, type ShiftRouteParams } from './shifts';
import { swapRoutes, type SwapRouteParams } from './swaps';
import { syncRoutes, type SyncRouteParams } from './sync';
import { trainingRoutes, type TrainingRouteParams } from './training';
import { waterPointRoutes, type WaterPointRouteParams } from './waterPoints';

export type RouteParams = DashboardRouteParams &
  ShiftRouteParams &
  PlanningRouteParams &
  ReplacementRouteParams &
  SwapRouteParams &
  AvailabilityRouteParams &
  LeaveRouteParams &
  MemberRouteParams &
  TrainingRouteParams &
  PayrollRouteParams &
  AssetRouteParams &
  PpeRouteParams &
  LabelRouteParams &
  InspectionRouteParams &
  PreventionRouteParams &
  WaterPointRouteParams &
  ReportRouteParams &
  ReadinessRouteParams &
  AdministrationRouteParams &
  ImportRouteParams &
  SettingsRouteParams &
  AlertRouteParams &
  SyncRouteParams &
  ShellRouteParams;

/**
 * Within a navigation group, destinations appear in this order. Any other route belongs to the
 * nearest destination above it, which the sidebar highlights.
 */
export const routes: RouteTable<RouteParams> = {
  ...dashboardRoutes,
  ...readinessRoutes,
  ...alertRoutes,
  ...shellRoutes,
  ...shiftRoutes,
  ...planningRoutes,
  ...replacementRoutes,
  ...swapRoutes,
  ...availabilityRoutes,
  ...leaveRoutes,
  ...memberRoutes,
  ...trainingRoutes,
  ...payrollRoutes,
  ...assetRoutes,
  ...labelRoutes,
  ...inspectionRoutes,
  ...ppeRoutes,
  ...preventionRoutes,
  ...waterPointRoutes,
  ...reportRoutes,
  ...administrationRoutes,
  ...importRoutes,
  ...settingsRoutes,
  ...syncRoutes,
};
