import { z } from 'zod';
import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  languageSchema,
} from '../../http/schemas.ts';
import { activityHoursSchema } from '../activities/schemas.ts';
import { payCodeSchema } from '../activities/typeSchemas.ts';

export const paySettingsSchema = z
  .object({
    frequency: z.enum(['weekly', 'biweekly', 'semimonthly', 'monthly']),
    anchorDate: calendarDateSchema.describe('The first day of any one weekly or biweekly period'),
    stationPayCode: payCodeSchema,
    onCallPayCode: payCodeSchema,
    trainingPayCode: payCodeSchema,
  })
  .meta({ id: 'PaySettings' });

export const paySettingsChangesSchema = paySettingsSchema
  .partial()
  .meta({ id: 'PaySettingsChanges' });

export const payPeriodSchema = z
  .object({ from: z.iso.date(), to: z.iso.date(), lockedAt: instantSchema.nullable() })
  .meta({ id: 'PayPeriod' });

const totalsSchema = activityHoursSchema
  .extend({
    stationHours: z.number(),
    onCallHours: z.number(),
    trainingHours: z.number(),
    totalHours: z.number(),
  })
  .meta({ id: 'TimesheetTotals' });

const entrySchema = z
  .object({
    id: idSchema,
    kind: z.enum(['shift', 'on_call', 'training', 'incident', 'other_activity']),
    shiftId: idSchema.nullable(),
    name: z.string().describe('The station, course or activity type'),
    date: z.iso.date(),
    start: instantSchema.nullable(),
    end: instantSchema.nullable(),
    hours: z.number(),
    isAdjusted: z.boolean().describe("True for an officer's override or an activity's minimum"),
    isDuringShift: z.boolean().describe('True for an activity that overlaps a station shift'),
  })
  .meta({ id: 'TimesheetEntry' });

const summarySchema = z
  .object({
    id: idSchema.describe("The member's id"),
    displayName: z.string(),
    employeeNumber: z.string().nullable(),
    anonymized: z.boolean(),
    status: z.enum(['unconfirmed', 'confirmed', 'changed']),
    totals: totalsSchema,
  })
  .meta({ id: 'TimesheetSummary' });

export const timesheetSchema = summarySchema
  .extend({ period: payPeriodSchema, entries: z.array(entrySchema), checksum: z.string() })
  .meta({ id: 'Timesheet' });

export const overviewSchema = z
  .object({ period: payPeriodSchema, items: z.array(summarySchema), totals: totalsSchema })
  .meta({ id: 'TimesheetOverview' });

export const periodSelectionSchema = z.object({
  date: calendarDateSchema.describe('Any day of the pay period'),
});

export const overviewQuerySchema = periodSelectionSchema.extend({ stationId: idSchema.optional() });

export const confirmationSchema = periodSelectionSchema
  .extend({ checksum: createTextSchema(64).describe('That of the timesheet that the member read') })
  .meta({ id: 'TimesheetConfirmation' });

export const exportQuerySchema = periodSelectionSchema.extend({
  format: z.enum(['xlsx', 'csv']),
  language: languageSchema.optional(),
});

export type PaySettings = z.infer<typeof paySettingsSchema>;
export type PayPeriod = z.infer<typeof payPeriodSchema>;
export type TimesheetTotals = z.infer<typeof totalsSchema>;
export type TimesheetEntry = z.infer<typeof entrySchema>;
export type Timesheet = z.infer<typeof timesheetSchema>;
export type TimesheetOverview = z.infer<typeof overviewSchema>;
export type OverviewQuery = z.infer<typeof overviewQuerySchema>;
export type Confirmation = z.infer<typeof confirmationSchema>;
export type ExportQuery = z.infer<typeof exportQuerySchema>;
