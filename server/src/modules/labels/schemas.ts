import { z } from 'zod';
import { createTextSchema, idSchema } from '../../http/schemas.ts';
import { LABELS_PER_SHEET } from './sheetDocument.ts';

const targetTypeSchema = z.enum(['asset', 'ppe']);

export const labelSchema = z
  .object({
    id: idSchema,
    targetType: targetTypeSchema,
    name: z.string(),
    serial: z.string(),
    holderName: z.string().nullable().describe("An asset's station or a PPE item's wearer"),
    path: z.string().describe("The app path of the record's screen"),
  })
  .meta({ id: 'Label' });

export const lookupQuerySchema = z.object({
  code: createTextSchema(500).min(1).describe("A label's content or a serial number"),
});

export const sheetQuerySchema = z.object({
  targetType: targetTypeSchema,
  id: idSchema.optional(),
  stationId: idSchema.optional(),
  memberId: idSchema.optional().describe('For PPE only'),
  skippedCount: z.coerce
    .number()
    .int()
    .min(0)
    .max(LABELS_PER_SHEET - 1)
    .default(0)
    .describe('Labels already peeled off the first sheet'),
});

export type Label = z.infer<typeof labelSchema>;
export type SheetQuery = z.infer<typeof sheetQuerySchema>;
