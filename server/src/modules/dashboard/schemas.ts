import { z } from 'zod';
import { idSchema } from '../../http/schemas.ts';
import { dueMaintenanceSummarySchema } from '../assets/maintenanceSchemas.ts';
import { hoursTotalsSchema } from '../assignments/schemas.ts';
import {
  dueBuildingsSchema,
  openBuildingDeficienciesSchema,
} from '../buildings/dashboardService.ts';
import { expiringCertificationsSchema } from '../certifications/schemas.ts';
import { readinessSummarySchema } from '../readiness/schemas.ts';
import { replacementSummarySchema } from '../replacements/schemas.ts';
import { upcomingShiftsSchema } from '../shifts/schemas.ts';
import { complianceSummarySchema } from '../training/complianceSchemas.ts';
import { unusableWaterPointsSchema } from '../waterPoints/dashboardService.ts';

const widgetDataSchema = z.object({
  upcomingShifts: upcomingShiftsSchema,
  openReplacements: replacementSummarySchema,
  readiness: readinessSummarySchema,
  dueMaintenance: dueMaintenanceSummarySchema,
  expiringCertifications: expiringCertificationsSchema,
  hoursThisMonth: hoursTotalsSchema,
  compliance: complianceSummarySchema,
  dueBuildings: dueBuildingsSchema,
  buildingDeficiencies: openBuildingDeficienciesSchema,
  unusableWaterPoints: unusableWaterPointsSchema,
});

const widgetNameSchema = widgetDataSchema.keyof().meta({ id: 'WidgetName' });

const setupProgressSchema = z
  .object({ hasMembers: z.boolean(), hasTemplate: z.boolean(), hasShift: z.boolean() })
  .meta({ id: 'SetupProgress' });

export const dashboardQuerySchema = z.object({ stationId: idSchema.optional() });

export const dashboardConfigSchema = z.object({ widgets: z.array(widgetNameSchema).max(50) });

export const dashboardSchema = dashboardConfigSchema
  .extend({
    availableWidgets: z.array(widgetNameSchema),
    data: widgetDataSchema.partial().describe('One entry for each name in widgets'),
    pendingOffers: replacementSummarySchema,
    // For administrators, until the first shift exists.
    setup: setupProgressSchema.optional(),
  })
  .meta({ id: 'Dashboard' });

export type WidgetData = z.infer<typeof widgetDataSchema>;
export type WidgetName = keyof WidgetData;
export type SetupProgress = z.infer<typeof setupProgressSchema>;
export type DashboardQuery = z.infer<typeof dashboardQuerySchema>;
export type DashboardConfig = z.infer<typeof dashboardConfigSchema>;
export type Dashboard = z.infer<typeof dashboardSchema>;
