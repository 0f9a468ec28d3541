import { z } from 'zod';
import { calendarDateSchema, idSchema, notesSchema, searchSchema } from '../../http/schemas.ts';
import {
  codeReferenceSchema,
  inspectionListQuerySchema,
  resolvedDeficiencyIdsSchema,
  severitySchema,
  targetTypeSchema,
} from './schemas.ts';

const statusSchema = z.enum(['open', 'resolved']);

export const deficiencySchema = z
  .object({
    id: idSchema,
    inspectionId: idSchema,
    targetType: targetTypeSchema,
    targetId: idSchema,
    targetName: z.string(),
    item: z.string().describe('The checklist item, or empty for a general deficiency'),
    section: z.string().nullable().describe("The item's checklist section, if known"),
    description: z.string(),
    severity: severitySchema,
    codeReference: z.string(),
    photoKeys: z.array(idSchema),
    foundOn: calendarDateSchema,
    repeatedOn: calendarDateSchema.nullable().describe('The latest report, if there were several'),
    deadline: calendarDateSchema.nullable(),
    overdue: z.boolean(),
    status: statusSchema,
    resolvedOn: calendarDateSchema.nullable(),
    resolverName: z.string().nullable(),
    resolution: z.string(),
  })
  .meta({ id: 'Deficiency' });

export const deficiencyChangesSchema = z
  .object({
    status: statusSchema,
    description: notesSchema,
    resolution: notesSchema,
    codeReference: codeReferenceSchema,
    deadline: calendarDateSchema.nullable(),
  })
  .partial()
  .meta({ id: 'DeficiencyChanges' });

export const correctionSchema = z
  .object({ resolvedDeficiencyIds: resolvedDeficiencyIdsSchema, resolution: notesSchema })
  .partial()
  .meta({ id: 'DeficiencyCorrection' });

export const deficiencyListQuerySchema = inspectionListQuerySchema.extend({
  inspectionId: idSchema.optional(),
  status: statusSchema.optional(),
  search: searchSchema.optional(),
});

export type Deficiency = z.infer<typeof deficiencySchema>;
export type DeficiencyChanges = z.infer<typeof deficiencyChangesSchema>;
export type Correction = z.infer<typeof correctionSchema>;
export type DeficiencyListQuery = z.infer<typeof deficiencyListQuerySchema>;
