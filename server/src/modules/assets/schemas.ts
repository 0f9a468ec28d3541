import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.ts';
import { sortOrderSchema } from '../../db/sorting.ts';
import {
  booleanQuerySchema,
  calendarDateSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
  notesSchema,
  searchSchema,
  versionSchema,
} from '../../http/schemas.ts';
import { dueStatusSchema } from '../../time/dueStatus.ts';
import { resolvedDeficiencyIdsSchema } from '../inspections/schemas.ts';
import { intervalDaysSchema, maintenanceScheduleSchema } from './maintenanceSchemas.ts';

const assetKindSchema = z.enum(['vehicle', 'equipment']).meta({ id: 'AssetKind' });
const statusSchema = z.enum(['in_service', 'out_of_service']).meta({ id: 'AssetStatus' });
const categorySchema = z.enum([
  'pumper',
  'tanker',
  'aerial',
  'rescue',
  'scba',
  'cylinder',
  'hose',
  'ladder',
  'power_tool',
]);

export const assetSchema = z
  .object({
    id: idSchema,
    stationId: idSchema,
    kind: assetKindSchema,
    category: categorySchema.nullable(),
    name: z.string(),
    serial: z.string(),
    model: z.string(),
    modelYear: z.int().nullable(),
    notes: z.string(),
    photoKey: idSchema.nullable(),
    odometerKm: z.int().nullable().describe('The latest reading of an inspection or maintenance'),
    status: statusSchema,
    archived: z.boolean(),
    schedules: z.array(maintenanceScheduleSchema).describe('The earliest due comes first'),
    maintenanceIntervalDays: z.int().nullable().describe('Of the first schedule'),
    lastMaintenance: calendarDateSchema.nullable().describe('Of the first schedule'),
    nextDue: calendarDateSchema.nullable().describe('Of the first schedule'),
    dueStatus: dueStatusSchema,
    lastInspection: calendarDateSchema.nullable(),
    openDeficiencyCount: z.int(),
    version: versionSchema,
  })
  .meta({ id: 'Asset' });

export const newAssetSchema = z
  .object({
    stationId: idSchema,
    kind: assetKindSchema,
    category: categorySchema.nullish(),
    name: nameSchema,
    serial: createTextSchema(80).optional(),
    model: createTextSchema(120).optional(),
    modelYear: z.int().min(1900).max(2099).nullish(),
    notes: notesSchema.optional(),
    photoKey: idSchema.nullish(),
    status: statusSchema.optional(),
    maintenanceIntervalDays: intervalDaysSchema.nullish(),
    lastMaintenance: calendarDateSchema.nullish(),
  })
  .meta({ id: 'NewAsset' });

export const assetChangesSchema = newAssetSchema
  .extend({
    archived: z.boolean(),
    reason: notesSchema.describe(
      'Kept in the history with a change of status, station or archived',
    ),
    resolvedDeficiencyIds: resolvedDeficiencyIdsSchema,
    version: versionSchema,
  })
  .partial()
  .meta({ id: 'AssetChanges' });

export const assetListQuerySchema = pageQuerySchema.extend({
  sort: z
    .enum(['name', 'station', 'lastInspection', 'nextDue', 'status'])
    .meta({ id: 'AssetSortKey' })
    .optional(),
  order: sortOrderSchema.optional(),
  search: searchSchema.optional(),
  stationId: idSchema.optional(),
  kind: assetKindSchema.optional(),
  status: statusSchema.optional(),
  maintenanceDue: booleanQuerySchema.optional().describe('Due soon or overdue'),
  archived: booleanQuerySchema.optional(),
});

export const assetEventSchema = z
  .object({
    id: idSchema,
    type: z.enum(['in_service', 'out_of_service', 'transferred', 'archived', 'restored']),
    stationId: idSchema,
    reason: z.string(),
    memberName: z.string(),
    createdAt: instantSchema,
  })
  .meta({ id: 'AssetEvent' });

export type Asset = z.infer<typeof assetSchema>;
export type NewAsset = z.infer<typeof newAssetSchema>;
export type AssetChanges = z.infer<typeof assetChangesSchema>;
export type AssetListQuery = z.infer<typeof assetListQuerySchema>;
export type AssetEvent = z.infer<typeof assetEventSchema>;
export type AssetFilter = Pick<AssetListQuery, 'stationId' | 'archived'> & { ids?: string[] };
