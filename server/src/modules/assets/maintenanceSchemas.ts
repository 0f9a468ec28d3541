import { z } from 'zod';
import { createSummarySchema } from '../../db/pagination.ts';
import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  notesSchema,
} from '../../http/schemas.ts';
import { dueStatusSchema } from '../../time/dueStatus.ts';
import { resolvedDeficiencyIdsSchema } from '../inspections/schemas.ts';
import { odometerSchema } from './inspectionDetails.ts';

export const intervalDaysSchema = z.int().min(1).max(7305);

export const maintenanceScheduleSchema = z
  .object({
    id: idSchema,
    assetId: idSchema,
    name: z.string(),
    intervalDays: z.int(),
    lastMaintenance: calendarDateSchema.nullable(),
    nextDue: calendarDateSchema.nullable(),
    dueStatus: dueStatusSchema,
  })
  .meta({ id: 'MaintenanceSchedule' });

export const scheduleInputSchema = z
  .object({
    name: nameSchema,
    intervalDays: intervalDaysSchema,
    lastMaintenance: calendarDateSchema.nullish(),
  })
  .meta({ id: 'MaintenanceScheduleInput' });

export const maintenanceRecordSchema = z
  .object({
    id: idSchema,
    assetId: idSchema,
    scheduleId: idSchema.nullable(),
    title: z.string(),
    date: calendarDateSchema,
    cost: z.number().nullable(),
    odometerKm: z.int().nullable(),
    performedBy: z.string(),
    notes: z.string(),
    documentKey: idSchema.nullable(),
  })
  .meta({ id: 'MaintenanceRecord' });

export const newMaintenanceRecordSchema = z
  .object({
    scheduleId: idSchema.nullish(),
    title: nameSchema,
    date: calendarDateSchema,
    cost: z.number().min(0).max(10_000_000).nullish().describe('In Canadian dollars'),
    odometerKm: odometerSchema.nullish(),
    performedBy: createTextSchema(120).optional(),
    notes: notesSchema.optional(),
    documentKey: idSchema.nullish(),
    resolvedDeficiencyIds: resolvedDeficiencyIdsSchema.optional(),
  })
  .meta({ id: 'NewMaintenanceRecord' });

const dueMaintenanceSchema = maintenanceScheduleSchema
  .omit({ nextDue: true })
  .extend({ nextDue: calendarDateSchema, assetName: z.string(), stationId: idSchema })
  .meta({ id: 'DueMaintenance' });

export const dueMaintenanceSummarySchema = createSummarySchema(dueMaintenanceSchema)
  .extend({ overdueCount: z.int() })
  .meta({ id: 'DueMaintenanceSummary' });

export type MaintenanceSchedule = z.infer<typeof maintenanceScheduleSchema>;
export type ScheduleInput = z.infer<typeof scheduleInputSchema>;
export type MaintenanceRecord = z.infer<typeof maintenanceRecordSchema>;
export type NewMaintenanceRecord = z.infer<typeof newMaintenanceRecordSchema>;
export type DueMaintenance = z.infer<typeof dueMaintenanceSchema>;
export type DueMaintenanceSummary = z.infer<typeof dueMaintenanceSummarySchema>;
