import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.ts';
import { editedAtSchema } from '../../http/queuedWrite.ts';
import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  notesSchema,
} from '../../http/schemas.ts';
import { assetInspectionDetails } from '../assets/inspectionDetails.ts';
import { buildingInspectionDetails } from '../buildings/inspectionDetails.ts';
import { mediaKeysSchema } from '../media/schemas.ts';
import { ppeInspectionDetails } from '../ppe/inspectionDetails.ts';
import { waterPointInspectionDetails } from '../waterPoints/inspectionDetails.ts';

export const MAX_CHECKLIST_ITEM_COUNT = 200;

export const targetTypeSchema = z
  .enum(['asset', 'ppe', 'building', 'water_point'])
  .meta({ id: 'InspectionTargetType' });
export const severitySchema = z.enum(['minor', 'major']).meta({ id: 'DeficiencySeverity' });
export const itemLabelSchema = createTextSchema(200).min(1);
export const unitSchema = createTextSchema(20).min(1);
export const codeReferenceSchema = createTextSchema(120);
export const resolvedDeficiencyIdsSchema = z
  .array(idSchema)
  .max(1000)
  .describe("The record's open deficiencies that are now corrected");

const resultSchema = z.enum(['pass', 'deficiency', 'fail']).nullable();

const detailsSchema = z
  .object({
    ...assetInspectionDetails,
    ...ppeInspectionDetails,
    ...buildingInspectionDetails,
    ...waterPointInspectionDetails,
  })
  .meta({ id: 'InspectionDetails' });

const checklistAnswerSchema = z
  .object({
    item: itemLabelSchema,
    ok: z.boolean().nullable().describe('Null means not applicable'),
    section: createTextSchema(120).optional(),
    value: z.number().min(-1e9).max(1e9).optional(),
    unit: unitSchema.optional(),
    note: notesSchema.optional(),
    photoKeys: mediaKeysSchema.optional(),
    severity: severitySchema.optional(),
    codeReference: codeReferenceSchema.optional(),
    deadline: calendarDateSchema.optional(),
  })
  .meta({ id: 'ChecklistAnswer' });

export const inspectionSchema = z
  .object({
    id: idSchema,
    targetType: targetTypeSchema,
    targetId: idSchema,
    targetName: z.string(),
    inspectorId: idSchema,
    inspectorName: z.string(),
    date: calendarDateSchema,
    inspectedAt: instantSchema,
    result: resultSchema.describe('Null when nothing could be inspected'),
    checklistName: z.string(),
    checklist: z.array(checklistAnswerSchema),
    notes: z.string(),
    photoKeys: mediaKeysSchema,
    details: detailsSchema,
    editedAt: instantSchema,
  })
  .meta({ id: 'Inspection' });

export const inspectionInputSchema = z
  .object({
    targetType: targetTypeSchema,
    targetId: idSchema,
    date: calendarDateSchema,
    result: resultSchema,
    checklistName: createTextSchema(120).optional(),
    checklist: z.array(checklistAnswerSchema).max(MAX_CHECKLIST_ITEM_COUNT).optional(),
    notes: notesSchema.optional(),
    photoKeys: mediaKeysSchema.optional(),
    details: detailsSchema.optional(),
    resolvedDeficiencyIds: resolvedDeficiencyIdsSchema.optional(),
    editedAt: editedAtSchema,
  })
  .refine(
    ({ result, checklist = [] }) =>
      result === 'fail' ||
      !checklist.some(({ ok, severity }) => ok === false && severity === 'major'),
    { path: ['result'], error: 'expected fail when the checklist has a major deficiency' },
  )
  .meta({ id: 'InspectionInput' });

export const inspectionListQuerySchema = pageQuerySchema.extend({
  targetType: targetTypeSchema.optional(),
  targetId: idSchema.optional(),
});

export type TargetType = z.infer<typeof targetTypeSchema>;
export type InspectionDetails = z.infer<typeof detailsSchema>;
export type ChecklistAnswer = z.infer<typeof checklistAnswerSchema>;
export type Inspection = z.infer<typeof inspectionSchema>;
export type InspectionInput = z.infer<typeof inspectionInputSchema>;
export type InspectionListQuery = z.infer<typeof inspectionListQuerySchema>;

/** Every target of `types`, and the targets with `ids`. */
export interface ReadableTargets {
  types: TargetType[];
  ids: string[];
}
