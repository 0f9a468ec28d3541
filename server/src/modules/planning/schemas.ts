import { z } from 'zod';
import {
  calendarDateSchema,
  dateTimeInputSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.ts';
import { isDateRangeWithin } from '../../time/calendarDate.ts';
import { exclusionReasonSchema } from '../eligibility/schemas.ts';

const MAX_PERIOD_DAYS = 366;
export const MAX_VACANCY_COUNT = 2000;

export const stationPeriodSchema = z
  .object({ stationId: idSchema, from: calendarDateSchema, to: calendarDateSchema })
  .refine(
    ({ from, to }) => isDateRangeWithin(from, to, MAX_PERIOD_DAYS),
    `expected from and to in order, spanning at most ${MAX_PERIOD_DAYS} days`,
  );

export const planningRunSchema = z
  .object({ id: idSchema, kind: z.enum(['shifts', 'assignments']) })
  .meta({ id: 'PlanningRun' });

export const planningStatusSchema = z
  .object({
    missingShiftCount: z.int().describe('The shifts that the rotations would add'),
    shiftCount: z.int(),
    draftCount: z.int(),
    vacancyCount: z.int().describe('The vacancies that have not started'),
    lastRun: planningRunSchema.optional().describe('The latest run that can be undone'),
  })
  .meta({ id: 'PlanningStatus' });

const teamWarningSchema = z.object({
  memberId: idSchema,
  displayName: z.string(),
  reasons: z.array(exclusionReasonSchema),
});

export const generatedShiftsSchema = z
  .object({ shiftCount: z.int(), warnings: z.array(teamWarningSchema) })
  .meta({ id: 'GeneratedShifts' });

const rosterReasonSchema = z.enum([...exclusionReasonSchema.options, 'consecutive_hours']);

const slotRangeShape = {
  slotId: idSchema,
  skill: z.string().nullable(),
  start: instantSchema,
  end: instantSchema,
};

export const rosterPreviewSchema = z
  .object({
    assignments: z.array(z.object({ ...slotRangeShape, memberId: idSchema })),
    members: z.array(
      z.object({
        memberId: idSchema,
        displayName: z.string(),
        stationHours: z.number().describe('In the period, with the proposed assignments'),
        onCallHours: z.number().describe('In the period, with the proposed assignments'),
      }),
    ),
    vacancies: z.array(
      z.object({
        ...slotRangeShape,
        shiftId: idSchema,
        reasons: z
          .array(z.object({ reason: rosterReasonSchema, memberCount: z.int() }))
          .describe('Counts each member who holds the skill once; empty when nobody holds it'),
      }),
    ),
  })
  .meta({ id: 'RosterPreview' });

export const rosterInputSchema = stationPeriodSchema
  .safeExtend({
    assignments: z
      .array(
        z.object({
          slotId: idSchema,
          memberId: idSchema,
          start: dateTimeInputSchema,
          end: dateTimeInputSchema,
        }),
      )
      .min(1)
      .max(MAX_VACANCY_COUNT),
  })
  .meta({ id: 'RosterInput' });

export const publicationSchema = z
  .object({ shiftCount: z.int(), notifiedCount: z.int() })
  .meta({ id: 'Publication' });

export const monthPdfQuerySchema = z.object({
  stationId: idSchema,
  date: calendarDateSchema.describe('Any date of the month'),
});

export type StationPeriod = z.infer<typeof stationPeriodSchema>;
export type PlanningRun = z.infer<typeof planningRunSchema>;
export type PlanningStatus = z.infer<typeof planningStatusSchema>;
export type TeamWarning = z.infer<typeof teamWarningSchema>;
export type GeneratedShifts = z.infer<typeof generatedShiftsSchema>;
export type RosterReason = z.infer<typeof rosterReasonSchema>;
export type RosterPreview = z.infer<typeof rosterPreviewSchema>;
export type RosterInput = z.infer<typeof rosterInputSchema>;
export type Publication = z.infer<typeof publicationSchema>;
export type MonthPdfQuery = z.infer<typeof monthPdfQuerySchema>;
