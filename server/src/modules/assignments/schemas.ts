import { z } from 'zod';
import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.ts';
import { activityHoursSchema } from '../activities/schemas.ts';
import { exclusionReasonSchema } from '../eligibility/schemas.ts';
import { skillCodeSchema } from '../skills/schemas.ts';

const assignmentStatusSchema = z.enum(['assigned', 'replaced', 'worked', 'absent', 'cancelled']);

export const assignmentSchema = z
  .object({
    id: idSchema,
    shiftId: idSchema,
    slotId: idSchema,
    memberId: idSchema,
    displayName: z.string(),
    rank: z.string().nullable(),
    skill: z.string().nullable(),
    status: assignmentStatusSchema,
    start: instantSchema,
    end: instantSchema,
    isReplacement: z.boolean(),
    blockRange: z
      .object({ start: instantSchema, end: instantSchema })
      .optional()
      .describe('In an on-call block, the range that the member holds without interruption'),
    hoursWorked: z.number().nullish().describe('Private. Null while the status is assigned'),
    overrideHours: z.number().nullish().describe('Private'),
    overrideReason: z.string().nullish().describe('Private'),
  })
  .meta({ id: 'Assignment' });

export const createdAssignmentSchema = assignmentSchema
  .extend({ warnings: z.array(exclusionReasonSchema) })
  .meta({ id: 'CreatedAssignment' });

export const newAssignmentSchema = z
  .object({
    shiftId: idSchema,
    memberId: idSchema,
    slotId: idSchema.optional(),
    skill: skillCodeSchema.nullish().describe('Selects a vacant slot when slotId is omitted'),
  })
  .meta({ id: 'NewAssignment' });

export const assignmentChangesSchema = z
  .object({
    status: assignmentStatusSchema.exclude(['replaced']),
    hoursWorked: z.number().min(0).max(48).nullable().describe('Null removes the override'),
    overrideReason: createTextSchema(500).nullable(),
  })
  .partial()
  .meta({ id: 'AssignmentChanges' });

export const hoursTotalsSchema = activityHoursSchema
  .extend({
    from: calendarDateSchema,
    to: calendarDateSchema,
    hoursWorked: z.number(),
    stationHours: z.number(),
    onCallHours: z.number(),
    workedCount: z.int(),
    absentCount: z.int(),
    attendanceRate: z.number().nullable(),
  })
  .meta({ id: 'HoursTotals' });

export const memberHoursSchema = z
  .object({
    week: hoursTotalsSchema,
    month: hoursTotalsSchema,
    year: hoursTotalsSchema,
    trainingHours: z.object({ month: z.number(), year: z.number() }),
  })
  .meta({ id: 'MemberHours' });

export type Assignment = z.infer<typeof assignmentSchema>;
export type CreatedAssignment = z.infer<typeof createdAssignmentSchema>;
export type NewAssignment = z.infer<typeof newAssignmentSchema>;
export type AssignmentChanges = z.infer<typeof assignmentChangesSchema>;
export type HoursTotals = z.infer<typeof hoursTotalsSchema>;
export type MemberHours = z.infer<typeof memberHoursSchema>;
