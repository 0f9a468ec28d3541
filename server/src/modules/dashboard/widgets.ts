import type { MemberContext } from '../../context.ts';
import type { MemberRole } from '../../db/schema.generated.ts';
import { getDueMaintenanceSummary } from '../assets/dueService.ts';
import { getMonthHours } from '../assignments/hoursService.ts';
import { ALL_ROLES, OFFICER_ROLES, PREVENTION_ROLES } from '../auth/permissions.ts';
import { getDueBuildings, getOpenBuildingDeficiencies } from '../buildings/dashboardService.ts';
import { getExpiringCertifications } from '../certifications/service.ts';
import { summarizeReadiness } from '../readiness/service.ts';
import { summarizeOpenReplacements } from '../replacements/service.ts';
import { getUpcomingShifts } from '../shifts/readService.ts';
import { getComplianceSummary } from '../training/complianceService.ts';
import { getUnusableWaterPoints } from '../waterPoints/dashboardService.ts';
import type { DashboardQuery, WidgetData, WidgetName } from './schemas.ts';

interface Widget<Data> {
  roles: readonly MemberRole[];
  loadData(context: MemberContext, query: DashboardQuery): Promise<Data>;
}

export const WIDGETS: { [Name in WidgetName]: Widget<WidgetData[Name]> } = {
  upcomingShifts: {
    roles: ALL_ROLES,
    loadData: context => getUpcomingShifts(context, context.actor.id),
  },
  openReplacements: { roles: ALL_ROLES, loadData: summarizeOpenReplacements },
  readiness: { roles: OFFICER_ROLES, loadData: summarizeReadiness },
  dueMaintenance: { roles: ALL_ROLES, loadData: getDueMaintenanceSummary },
  expiringCertifications: { roles: ALL_ROLES, loadData: getExpiringCertifications },
  hoursThisMonth: {
    roles: ALL_ROLES,
    loadData: context => getMonthHours(context, context.actor.id),
  },
  compliance: { roles: OFFICER_ROLES, loadData: getComplianceSummary },
  dueBuildings: { roles: PREVENTION_ROLES, loadData: getDueBuildings },
  buildingDeficiencies: { roles: PREVENTION_ROLES, loadData: getOpenBuildingDeficiencies },
  unusableWaterPoints: { roles: ALL_ROLES, loadData: getUnusableWaterPoints },
};

export const DEFAULT_WIDGETS: Record<MemberRole, WidgetName[]> = {
  firefighter: ['upcomingShifts', 'expiringCertifications', 'hoursThisMonth'],
  officer: [
    'upcomingShifts',
    'readiness',
    'openReplacements',
    'dueMaintenance',
    'expiringCertifications',
    'hoursThisMonth',
  ],
  admin: [
    'readiness',
    'openReplacements',
    'dueMaintenance',
    'expiringCertifications',
    'compliance',
    'upcomingShifts',
    'hoursThisMonth',
  ],
  prevention: ['dueBuildings', 'buildingDeficiencies', 'unusableWaterPoints', 'upcomingShifts'],
};
