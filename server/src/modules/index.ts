import type { Route } from '../http/route.ts';
import type { JobHandler } from '../jobs/job.ts';
import { activitiesModule } from './activities/index.ts';
import { alertsModule } from './alerts/index.ts';
import { anonymizationModule } from './anonymization/index.ts';
import { assetsModule } from './assets/index.ts';
import { assignmentsModule } from './assignments/index.ts';
import { auditLogModule } from './auditLog/index.ts';
import { authModule } from './auth/index.ts';
import { availabilityModule } from './availability/index.ts';
import { availabilityDeadlinesModule } from './availabilityDeadlines/index.ts';
import { buildingsModule } from './buildings/index.ts';
import { calendarFeedsModule } from './calendarFeeds/index.ts';
import { certificationsModule } from './certifications/index.ts';
import { createDailyCheckModule } from './dailyCheck/index.ts';
import { dashboardModule } from './dashboard/index.ts';
import { dataExportsModule } from './dataExports/index.ts';
import { createDepartmentsModule } from './departments/index.ts';
import { eligibilityModule } from './eligibility/index.ts';
import { healthModule } from './health/index.ts';
import { importsModule } from './imports/index.ts';
import { inspectionsModule } from './inspections/index.ts';
import { labelsModule } from './labels/index.ts';
import { leavesModule } from './leaves/index.ts';
import { liveModule } from './live/index.ts';
import { mediaModule } from './media/index.ts';
import { memberDocumentsModule } from './memberDocuments/index.ts';
import { membersModule } from './members/index.ts';
import type { Module } from './module.ts';
import { offboardingModule } from './offboarding/index.ts';
import { planningModule } from './planning/index.ts';
import { ppeModule } from './ppe/index.ts';
import { ranksModule } from './ranks/index.ts';
import { readinessModule } from './readiness/index.ts';
import { replacementsModule } from './replacements/index.ts';
import { reportsModule } from './reports/index.ts';
import { responsePlansModule } from './responsePlans/index.ts';
import { rotationsModule } from './rotations/index.ts';
import { shiftTemplatesModule } from './shiftTemplates/index.ts';
import { shiftsModule } from './shifts/index.ts';
import { skillsModule } from './skills/index.ts';
import { stationsModule } from './stations/index.ts';
import { swapsModule } from './swaps/index.ts';
import { teamsModule } from './teams/index.ts';
import { tilesModule } from './tiles/index.ts';
import { timesheetsModule } from './timesheets/index.ts';
import { trainingModule } from './training/index.ts';
import { waterPointsModule } from './waterPoints/index.ts';

/** A new department's defaults are created in this order. */
const areaModules: Module[] = [
  healthModule,
  authModule,
  liveModule,
  alertsModule,
  stationsModule,
  ranksModule,
  skillsModule,
  membersModule,
  mediaModule,
  memberDocumentsModule,
  shiftTemplatesModule,
  shiftsModule,
  assignmentsModule,
  teamsModule,
  rotationsModule,
  planningModule,
  availabilityModule,
  availabilityDeadlinesModule,
  eligibilityModule,
  replacementsModule,
  swapsModule,
  leavesModule,
  calendarFeedsModule,
  offboardingModule,
  inspectionsModule,
  assetsModule,
  ppeModule,
  labelsModule,
  trainingModule,
  certificationsModule,
  buildingsModule,
  waterPointsModule,
  responsePlansModule,
  tilesModule,
  importsModule,
  activitiesModule,
  timesheetsModule,
  auditLogModule,
  dataExportsModule,
  anonymizationModule,
  reportsModule,
  readinessModule,
  dashboardModule,
];

export const departmentInitializers = areaModules.flatMap(area => area.initializeDepartment ?? []);
const dailyChecks = areaModules.flatMap(area => area.runDailyCheck ?? []);

const modules = [
  ...areaModules,
  createDepartmentsModule(departmentInitializers),
  createDailyCheckModule(dailyChecks),
];

export const routes: Route[] = modules.flatMap(area => area.routes);
export const jobHandlers: JobHandler[] = modules.flatMap(area => area.jobHandlers ?? []);
