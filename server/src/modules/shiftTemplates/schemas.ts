import { z } from 'zod';
import { idSchema, nameSchema } from '../../http/schemas.ts';
import { requiredSkillsSchema, shiftTypeSchema } from '../shifts/schemas.ts';

export const shiftTemplateSchema = z
  .object({
    id: idSchema,
    stationId: idSchema,
    name: z.string(),
    type: shiftTypeSchema,
    startTime: z.string().describe('HH:mm'),
    endTime: z.string().describe('HH:mm, on the next day unless it is after startTime'),
    durationHours: z.number(),
    requiredSkills: requiredSkillsSchema,
  })
  .meta({ id: 'ShiftTemplate' });

export const newShiftTemplateSchema = z
  .object({
    stationId: idSchema,
    name: nameSchema,
    type: shiftTypeSchema.optional(),
    startTime: z.iso.time(),
    durationHours: z.number().min(0.01).max(24).describe('Wall-clock hours'),
    requiredSkills: requiredSkillsSchema,
  })
  .meta({ id: 'NewShiftTemplate' });

export const shiftTemplateChangesSchema = newShiftTemplateSchema
  .partial()
  .meta({ id: 'ShiftTemplateChanges' });

export const shiftTemplateListQuerySchema = z.object({ stationId: idSchema.optional() });

export type ShiftTemplate = z.infer<typeof shiftTemplateSchema>;
export type NewShiftTemplate = z.infer<typeof newShiftTemplateSchema>;
export type ShiftTemplateChanges = z.infer<typeof shiftTemplateChangesSchema>;
