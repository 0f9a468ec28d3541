import { z } from 'zod';
import { calendarDateSchema, createTextSchema, idSchema, notesSchema } from '../../http/schemas.ts';
import { resolvedDeficiencyIdsSchema } from '../inspections/schemas.ts';
import { ppeCostSchema } from './schemas.ts';

const eventTypeSchema = z
  .enum(['issued', 'returned', 'cleaned', 'sent_to_repair', 'repaired', 'retired', 'disposed'])
  .meta({ id: 'PpeEventType' });
const conditionSchema = z.enum(['new', 'good', 'worn']);
const cleaningReasonSchema = z.enum(['scheduled', 'exposure']);
const disposalMethodSchema = z.enum(['destroyed', 'training', 'returned_to_manufacturer']);

export const ppeEventSchema = z
  .object({
    id: idSchema,
    itemId: idSchema,
    type: eventTypeSchema,
    date: calendarDateSchema,
    memberId: idSchema.nullable(),
    memberName: z.string().nullable(),
    condition: conditionSchema.nullable(),
    cleaningReason: cleaningReasonSchema.nullable(),
    disposalMethod: disposalMethodSchema.nullable(),
    performedBy: z.string(),
    cost: z.number().nullable(),
    notes: z.string(),
  })
  .meta({ id: 'PpeEvent' });

const newPpeEventSchema = z.object({
  type: eventTypeSchema,
  date: calendarDateSchema.optional().describe('Defaults to today'),
  memberId: idSchema.nullish().describe('The new wearer; required when type is issued'),
  stationId: idSchema.nullish().describe('Where a returned item is kept'),
  condition: conditionSchema.nullish(),
  cleaningReason: cleaningReasonSchema.nullish(),
  disposalMethod: disposalMethodSchema.nullish(),
  performedBy: createTextSchema(120).optional(),
  cost: ppeCostSchema.nullish(),
  notes: notesSchema.optional(),
});

export const ppeEventBatchSchema = newPpeEventSchema
  .extend({
    itemIds: z.array(idSchema).min(1).max(100),
    resolvedDeficiencyIds: resolvedDeficiencyIdsSchema.optional(),
  })
  .meta({ id: 'PpeEventBatch' });

export type PpeEvent = z.infer<typeof ppeEventSchema>;
export type NewPpeEvent = z.infer<typeof newPpeEventSchema>;
export type PpeEventBatch = z.infer<typeof ppeEventBatchSchema>;
