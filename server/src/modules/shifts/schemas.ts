import { z } from 'zod';
import { createSummarySchema, pageQuerySchema } from '../../db/pagination.ts';
import {
  calendarDateSchema,
  dateTimeInputSchema,
  idSchema,
  instantSchema,
  nameSchema,
  versionSchema,
} from '../../http/schemas.ts';
import { groupBy, sumBy } from '../../tables/aggregates.ts';
import { assignmentSchema } from '../assignments/schemas.ts';
import { skillCodeSchema } from '../skills/schemas.ts';

export const shiftTypeSchema = z.enum(['shift', 'on_call']).meta({ id: 'ShiftType' });

const shiftStatusSchema = z.enum(['planned', 'confirmed', 'cancelled', 'completed']);

const MAX_SLOT_COUNT_PER_SKILL = 50;

const requiredSkillSchema = z
  .object({
    skill: skillCodeSchema.nullable().describe('Null for slots that any member can fill'),
    count: z.int().min(1).max(MAX_SLOT_COUNT_PER_SKILL),
  })
  .meta({ id: 'RequiredSkill' });

export const requiredSkillsSchema = z
  .array(requiredSkillSchema)
  .max(20)
  .refine(
    entries =>
      [...groupBy(entries, ({ skill }) => skill).values()].every(
        group => sumBy(group, ({ count }) => count) <= MAX_SLOT_COUNT_PER_SKILL,
      ),
    `expected a total count of at most ${MAX_SLOT_COUNT_PER_SKILL} for each skill`,
  );

const slotSchema = z
  .object({ id: idSchema, skill: z.string().nullable(), isFilled: z.boolean() })
  .meta({ id: 'Slot' });

export const shiftSummarySchema = z
  .object({
    id: idSchema,
    stationId: idSchema,
    templateId: idSchema.nullable(),
    name: z.string().nullable(),
    teamName: z.string().nullable(),
    type: shiftTypeSchema,
    status: shiftStatusSchema,
    start: instantSchema,
    end: instantSchema,
    block: z
      .object({ start: instantSchema, end: instantSchema })
      .nullable()
      .describe('The multi-day on-call duty of which the shift is a segment'),
    version: versionSchema,
    requiredSkills: z.array(requiredSkillSchema),
    missingSkills: z.array(requiredSkillSchema).describe('The vacant slots, by skill'),
    slotCount: z.int(),
    filledCount: z.int(),
    crew: z.array(z.object({ memberId: idSchema, displayName: z.string() })),
    isMine: z.boolean(),
  })
  .meta({ id: 'ShiftSummary' });

export const shiftSchema = shiftSummarySchema
  .extend({
    durationHours: z.number().describe('Elapsed hours'),
    slots: z.array(slotSchema),
    assignments: z.array(assignmentSchema),
  })
  .meta({ id: 'Shift' });

export const upcomingShiftsSchema = createSummarySchema(shiftSummarySchema).meta({
  id: 'UpcomingShifts',
});

const initialStatusSchema = shiftStatusSchema.extract(['planned', 'confirmed']).optional();

const customShiftSchema = z.object({
  stationId: idSchema,
  name: nameSchema.nullish(),
  type: shiftTypeSchema.optional(),
  status: initialStatusSchema,
  start: dateTimeInputSchema,
  end: dateTimeInputSchema,
  requiredSkills: requiredSkillsSchema,
});

const templateShiftSchema = z.object({
  templateId: idSchema,
  date: calendarDateSchema,
  status: initialStatusSchema,
});

export const newShiftSchema = z
  .union([customShiftSchema, templateShiftSchema])
  .meta({ id: 'NewShift' });

export const newOnCallBlockSchema = customShiftSchema
  .omit({ type: true })
  .meta({ id: 'NewOnCallBlock' });

export const shiftChangesSchema = customShiftSchema
  .extend({
    date: calendarDateSchema.describe('Moves the shift to this date, at the same wall-clock times'),
    status: shiftStatusSchema.extract(['confirmed', 'cancelled']),
    version: versionSchema,
  })
  .partial()
  .meta({ id: 'ShiftChanges' });

export const shiftListQuerySchema = pageQuerySchema.extend({
  limit: pageQuerySchema.shape.limit.unwrap().default(1000),
  from: calendarDateSchema.default('1900-01-01').describe('The first local start date'),
  to: calendarDateSchema.default('2099-12-31').describe('The last local start date'),
  stationId: idSchema.optional(),
  memberId: idSchema.optional(),
});

export type RequiredSkill = z.infer<typeof requiredSkillSchema>;
export type Slot = z.infer<typeof slotSchema>;
export type ShiftSummary = z.infer<typeof shiftSummarySchema>;
export type Shift = z.infer<typeof shiftSchema>;
export type UpcomingShifts = z.infer<typeof upcomingShiftsSchema>;
export type CustomShift = z.infer<typeof customShiftSchema>;
export type TemplateShift = z.infer<typeof templateShiftSchema>;
export type NewShift = z.infer<typeof newShiftSchema>;
export type NewOnCallBlock = z.infer<typeof newOnCallBlockSchema>;
export type ShiftChanges = z.infer<typeof shiftChangesSchema>;
export type ShiftListQuery = z.infer<typeof shiftListQuerySchema>;
