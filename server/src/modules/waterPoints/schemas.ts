import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.ts';
import { degreesSchema } from '../../geo/coordinates.ts';
import {
  booleanQuerySchema,
  calendarDateSchema,
  createTextSchema,
  idSchema,
  notesSchema,
  versionSchema,
} from '../../http/schemas.ts';
import { dueStatusSchema } from '../../time/dueStatus.ts';
import { addressSchema, intervalMonthsSchema } from '../buildings/schemas.ts';

const kindSchema = z
  .enum(['dry_hydrant', 'hydrant', 'pond', 'tank'])
  .meta({ id: 'WaterPointKind' });
const statusSchema = z
  .enum(['usable', 'restricted', 'out_of_service'])
  .meta({ id: 'WaterPointStatus' });
const pressureSchema = z.int().min(0).max(5000).nullable();

export const flowSchema = z.number().min(0).max(100_000);

const editableFieldsSchema = z.object({
  number: createTextSchema(120).describe('The number or name that crews use'),
  kind: kindSchema,
  status: statusSchema,
  stationId: idSchema.nullable(),
  lat: degreesSchema,
  lng: degreesSchema,
  address: addressSchema,
  accessNotes: notesSchema,
  volumeLitres: z.int().min(0).max(2_000_000_000).nullable(),
  flowLpm: flowSchema.nullable().describe('Null when unknown. The latest flow test prevails'),
  inspectionIntervalMonths: intervalMonthsSchema,
  lastInspection: calendarDateSchema.nullable().describe('A later recorded inspection prevails'),
});

export const waterPointSchema = editableFieldsSchema
  .extend({
    id: idSchema,
    departmentId: idSchema,
    flowClass: z.enum(['AA', 'A', 'B', 'C']).nullable(),
    nextFlowTest: calendarDateSchema.nullable(),
    flowTestDue: z.boolean(),
    nextInspection: calendarDateSchema.nullable(),
    dueStatus: dueStatusSchema,
    archived: z.boolean(),
    version: versionSchema,
  })
  .meta({ id: 'WaterPoint' });

export const newWaterPointSchema = editableFieldsSchema
  .partial()
  .extend(editableFieldsSchema.pick({ kind: true, lat: true, lng: true }).shape)
  .meta({ id: 'NewWaterPoint' });

export const waterPointChangesSchema = editableFieldsSchema
  .extend({ archived: z.boolean(), version: versionSchema })
  .partial()
  .meta({ id: 'WaterPointChanges' });

export const waterPointListQuerySchema = pageQuerySchema.extend({
  stationId: idSchema.optional().describe('Also matches the points that have no station'),
  kind: kindSchema.optional(),
  status: statusSchema.optional(),
  archived: booleanQuerySchema.optional(),
});

export const flowTestSchema = z
  .object({
    id: idSchema,
    date: calendarDateSchema,
    flowLpm: flowSchema,
    flowClass: waterPointSchema.shape.flowClass,
    staticPressureKpa: pressureSchema,
    residualPressureKpa: pressureSchema,
    notes: z.string(),
    testerName: z.string(),
  })
  .meta({ id: 'FlowTest' });

export const newFlowTestSchema = z
  .object({
    date: calendarDateSchema,
    flowLpm: flowSchema,
    staticPressureKpa: pressureSchema.optional(),
    residualPressureKpa: pressureSchema.optional(),
    notes: notesSchema.optional(),
  })
  .meta({ id: 'NewFlowTest' });

export type WaterPoint = z.infer<typeof waterPointSchema>;
export type NewWaterPoint = z.infer<typeof newWaterPointSchema>;
export type WaterPointChanges = z.infer<typeof waterPointChangesSchema>;
export type WaterPointListQuery = z.infer<typeof waterPointListQuerySchema>;
export type WaterPointFilter = Omit<WaterPointListQuery, 'cursor' | 'limit'>;
export type FlowTest = z.infer<typeof flowTestSchema>;
export type NewFlowTest = z.infer<typeof newFlowTestSchema>;
