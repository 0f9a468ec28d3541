import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.ts';
import { sortOrderSchema } from '../../db/sorting.ts';
import {
  booleanQuerySchema,
  calendarDateSchema,
  createTextSchema,
  idSchema,
  notesSchema,
  searchSchema,
  versionSchema,
} from '../../http/schemas.ts';

export const ppeTypeSchema = z
  .enum(['coat', 'pants', 'helmet', 'gloves', 'boots', 'hood'])
  .meta({ id: 'PpeType' });
export const ppeCostSchema = z.number().min(0).max(1_000_000);

const ppeStatusSchema = z.enum(['in_service', 'repair', 'retired']).meta({ id: 'PpeStatus' });
const dueStatusSchema = z.enum(['current', 'due_soon', 'overdue']).meta({ id: 'PpeDueStatus' });
const ppeViewSchema = z
  .enum(['issued', 'inspection_due', 'cleaning_due', 'repair', 'reserve', 'retired'])
  .meta({ id: 'PpeView' });
const monthSchema = z.string().regex(/^(19|20)\d\d-(0[1-9]|1[0-2])$/);

export const ppeItemSchema = z
  .object({
    id: idSchema,
    memberId: idSchema.nullable(),
    memberName: z.string().nullable(),
    issuedOn: calendarDateSchema.nullable(),
    stationId: idSchema.nullable().describe('Where the item is kept while it has no wearer'),
    stationIds: z.array(idSchema).describe("The wearer's stations, or else stationId"),
    type: ppeTypeSchema,
    serial: z.string(),
    manufacturer: z.string(),
    model: z.string(),
    size: z.string(),
    replacementCost: z.number().nullable(),
    notes: z.string(),
    manufactureDate: calendarDateSchema,
    retirementDate: calendarDateSchema,
    status: ppeStatusSchema,
    statusSince: calendarDateSchema.nullable(),
    initialAdvancedInspection: calendarDateSchema.nullable(),
    lastAdvancedInspection: calendarDateSchema.nullable(),
    nextAdvancedInspection: calendarDateSchema,
    inspectionStatus: dueStatusSchema,
    lastCleaning: calendarDateSchema.nullable(),
    nextCleaning: calendarDateSchema.nullable().describe('Null while the item has no wearer'),
    cleaningStatus: dueStatusSchema,
    retirementStatus: dueStatusSchema.describe('overdue while an expired item awaits its removal'),
    version: versionSchema,
  })
  .meta({ id: 'PpeItem' });

export const newPpeItemSchema = z
  .object({
    type: ppeTypeSchema,
    serial: createTextSchema(80).min(1),
    manufactureDate: z
      .union([calendarDateSchema, monthSchema])
      .describe('YYYY-MM is its first day'),
    retirementDate: calendarDateSchema
      .nullish()
      .describe('Defaults to ten years after manufacture'),
    memberId: idSchema.nullish(),
    stationId: idSchema.nullish(),
    status: ppeStatusSchema.optional(),
    manufacturer: createTextSchema(80).optional(),
    model: createTextSchema(80).optional(),
    size: createTextSchema(40).optional(),
    replacementCost: ppeCostSchema.nullish(),
    notes: notesSchema.optional(),
    initialAdvancedInspection: calendarDateSchema
      .nullish()
      .describe('The last advanced inspection before the item was entered'),
  })
  .meta({ id: 'NewPpeItem' });

export const ppeItemChangesSchema = newPpeItemSchema
  .extend({ version: versionSchema })
  .partial()
  .meta({ id: 'PpeItemChanges' });

export const ppeListQuerySchema = pageQuerySchema.extend({
  sort: z
    .enum(['type', 'memberName', 'serial', 'size', 'retirementDate', 'status'])
    .meta({ id: 'PpeSortKey' })
    .optional(),
  order: sortOrderSchema.optional(),
  search: searchSchema.optional(),
  view: ppeViewSchema.optional(),
  type: ppeTypeSchema.optional(),
  stationId: idSchema.optional(),
  memberId: idSchema.optional(),
});

export const ppeSetSchema = z
  .object({
    id: idSchema.describe("The wearer's member id"),
    displayName: z.string(),
    active: z.boolean(),
    stationIds: z.array(idSchema),
    items: z.array(ppeItemSchema),
    missingTypes: z.array(ppeTypeSchema),
  })
  .meta({ id: 'PpeSet' });

export const ppeSetQuerySchema = pageQuerySchema.extend({
  stationId: idSchema.optional(),
  incomplete: booleanQuerySchema.optional(),
});

export const ppeSummarySchema = z
  .object({
    inspectionDueCount: z.int(),
    cleaningDueCount: z.int(),
    repairCount: z.int(),
    itemCount: z.int(),
  })
  .meta({ id: 'PpeSummary' });

export const retirementYearSchema = z
  .object({
    year: z.int(),
    itemCount: z.int(),
    replacementCost: z.number(),
    unpricedCount: z.int(),
  })
  .meta({ id: 'PpeRetirementYear' });

export type PpeItem = z.infer<typeof ppeItemSchema>;
export type PpeDueStatus = z.infer<typeof dueStatusSchema>;
export type PpeView = z.infer<typeof ppeViewSchema>;
export type NewPpeItem = z.infer<typeof newPpeItemSchema>;
export type PpeItemChanges = z.infer<typeof ppeItemChangesSchema>;
export type PpeListQuery = z.infer<typeof ppeListQuerySchema>;
export type PpeFilter = Omit<PpeListQuery, 'cursor' | 'limit'> & {
  id?: string;
  memberIds?: string[];
};
export type PpeSet = z.infer<typeof ppeSetSchema>;
export type PpeSetQuery = z.infer<typeof ppeSetQuerySchema>;
export type PpeSummary = z.infer<typeof ppeSummarySchema>;
export type RetirementYear = z.infer<typeof retirementYearSchema>;
