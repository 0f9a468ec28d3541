import { z } from 'zod';
import { calendarDateSchema, idSchema } from '../../http/schemas.ts';

const MAX_TEAM_COUNT = 12;
const MAX_TEMPLATE_COUNT = 10;
const MAX_CYCLE_DAYS = 7 * MAX_TEAM_COUNT;

const dayIndexSchema = z
  .int()
  .min(0)
  .max(MAX_CYCLE_DAYS - 1);
const idsSchema = z.array(idSchema);

const cycleSchema = z.object({
  anchorDate: calendarDateSchema.describe('The date of day index 0 for a team whose offset is 0'),
  cycleDays: z.int().min(1).max(MAX_CYCLE_DAYS),
  templates: z
    .array(
      z.object({
        templateId: idSchema,
        dayIndexes: z.array(dayIndexSchema).min(1).max(MAX_CYCLE_DAYS),
      }),
    )
    .min(1)
    .max(MAX_TEMPLATE_COUNT),
  teams: z.array(z.object({ teamId: idSchema, offsetDays: dayIndexSchema })).max(MAX_TEAM_COUNT),
});

export const rotationSchema = cycleSchema
  .extend({
    id: idSchema,
    stationId: idSchema,
    pattern: z.enum(['weekly', 'twenty_four_hour', 'ten_fourteen', 'on_call_week', 'custom']),
  })
  .meta({ id: 'Rotation' });

export const rotationInputSchema = z
  .discriminatedUnion('pattern', [
    z.object({
      pattern: z.literal('weekly'),
      templateIds: idsSchema.min(1).max(MAX_TEMPLATE_COUNT),
      weekdays: z.array(z.int().min(0).max(6)).min(1).max(7).describe('0 is Sunday'),
    }),
    z.object({
      pattern: z.literal('twenty_four_hour'),
      anchorDate: calendarDateSchema.describe('The cycle starts on the Monday of this week'),
      templateIds: idsSchema.length(1),
      teamIds: idsSchema.length(4),
    }),
    z.object({
      pattern: z.literal('ten_fourteen'),
      anchorDate: calendarDateSchema,
      templateIds: idsSchema.length(2).describe('The day template, then the night template'),
      teamIds: idsSchema.length(4),
    }),
    z.object({
      pattern: z.literal('on_call_week'),
      anchorDate: calendarDateSchema,
      templateIds: idsSchema.length(1),
      teamIds: idsSchema.min(2).max(MAX_TEAM_COUNT),
    }),
    cycleSchema.extend({ pattern: z.literal('custom') }),
  ])
  .meta({ id: 'RotationInput' });

export type Cycle = z.infer<typeof cycleSchema>;
export type Rotation = z.infer<typeof rotationSchema>;
export type RotationInput = z.infer<typeof rotationInputSchema>;
