import { z } from 'zod';
import { createTextSchema, idSchema, nameSchema, versionSchema } from '../../http/schemas.ts';
import {
  codeReferenceSchema,
  itemLabelSchema,
  MAX_CHECKLIST_ITEM_COUNT,
  targetTypeSchema,
  unitSchema,
} from './schemas.ts';

const itemSchema = z.object({
  label: itemLabelSchema,
  unit: unitSchema.nullish().describe('Set for an item that takes a numeric reading'),
  codeReference: codeReferenceSchema.nullish(),
});

const sectionsSchema = z
  .array(z.object({ title: nameSchema, items: z.array(itemSchema).min(1) }))
  .min(1)
  .refine(
    sections => sections.flatMap(({ items }) => items).length <= MAX_CHECKLIST_ITEM_COUNT,
    `expected at most ${MAX_CHECKLIST_ITEM_COUNT} items`,
  );

export const newChecklistSchema = z
  .object({
    targetType: targetTypeSchema,
    category: createTextSchema(40).min(1).nullish(),
    name: nameSchema,
    sections: sectionsSchema,
  })
  .meta({ id: 'NewChecklist' });

export const checklistSchema = z
  .object({
    ...newChecklistSchema.shape,
    id: idSchema,
    category: z.string().nullable(),
    version: versionSchema,
  })
  .meta({ id: 'Checklist' });

export const checklistChangesSchema = newChecklistSchema
  .omit({ targetType: true })
  .extend({ version: versionSchema })
  .partial()
  .meta({ id: 'ChecklistChanges' });

export type Checklist = z.infer<typeof checklistSchema>;
export type NewChecklist = z.infer<typeof newChecklistSchema>;
export type ChecklistChanges = z.infer<typeof checklistChangesSchema>;
