import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.ts';
import { sortOrderSchema } from '../../db/sorting.ts';
import { degreesSchema } from '../../geo/coordinates.ts';
import {
  booleanQuerySchema,
  calendarDateSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  notesSchema,
  searchSchema,
  versionSchema,
} from '../../http/schemas.ts';
import { dueStatusSchema } from '../../time/dueStatus.ts';

const riskLevelSchema = z.enum(['low', 'medium', 'high', 'very_high']).meta({ id: 'RiskLevel' });

export const addressSchema = createTextSchema(200);
export const intervalMonthsSchema = z
  .int()
  .min(1)
  .max(120)
  .nullable()
  .describe('Null selects the default interval');

export const contactsSchema = z
  .array(
    z
      .object({ name: nameSchema, role: createTextSchema(120), phone: createTextSchema(40) })
      .meta({ id: 'Contact' }),
  )
  .max(20);

const editableFieldsSchema = z.object({
  address: addressSchema.min(1),
  municipality: createTextSchema(120),
  name: createTextSchema(120),
  use: z
    .enum(['residential', 'care', 'assembly', 'commercial', 'industrial', 'agricultural', 'other'])
    .nullable(),
  riskLevel: riskLevelSchema,
  stationId: idSchema.nullable(),
  ownerName: createTextSchema(120),
  ownerAddress: addressSchema,
  contacts: contactsSchema,
  lat: degreesSchema.nullable(),
  lng: degreesSchema.nullable(),
  notes: notesSchema,
  inspectionIntervalMonths: intervalMonthsSchema,
  lastInspection: calendarDateSchema.nullable().describe('A later recorded inspection prevails'),
});

export const buildingSchema = editableFieldsSchema
  .extend({
    id: idSchema,
    departmentId: idSchema,
    nextInspection: calendarDateSchema.nullable(),
    dueStatus: dueStatusSchema,
    openDeficiencyCount: z.int(),
    archived: z.boolean(),
    version: versionSchema,
  })
  .meta({ id: 'Building' });

export const newBuildingSchema = editableFieldsSchema
  .partial()
  .extend(editableFieldsSchema.pick({ address: true, riskLevel: true }).shape)
  .meta({ id: 'NewBuilding' });

export const buildingChangesSchema = editableFieldsSchema
  .extend({ archived: z.boolean(), version: versionSchema })
  .partial()
  .meta({ id: 'BuildingChanges' });

export const buildingListQuerySchema = pageQuerySchema.extend({
  sort: z
    .enum(['address', 'riskLevel', 'openDeficiencyCount', 'nextInspection'])
    .meta({ id: 'BuildingSortKey' })
    .optional(),
  order: sortOrderSchema.optional(),
  search: searchSchema.optional(),
  stationId: idSchema.optional(),
  riskLevel: riskLevelSchema.optional(),
  due: booleanQuerySchema.optional().describe('Overdue, due soon or never inspected, by due date'),
  archived: booleanQuerySchema.optional(),
});

export const openDeficiencySchema = z
  .object({
    id: idSchema,
    buildingId: idSchema,
    address: z.string(),
    item: z.string(),
    description: z.string(),
    deadline: calendarDateSchema.nullable(),
    overdue: z.boolean(),
  })
  .meta({ id: 'OpenBuildingDeficiency' });

export type OpenDeficiency = z.infer<typeof openDeficiencySchema>;
export type Contact = z.infer<typeof contactsSchema>[number];
export type Building = z.infer<typeof buildingSchema>;
export type NewBuilding = z.infer<typeof newBuildingSchema>;
export type BuildingChanges = z.infer<typeof buildingChangesSchema>;
export type BuildingListQuery = z.infer<typeof buildingListQuerySchema>;
