import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.ts';
import {
  booleanQuerySchema,
  calendarDateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  notesSchema,
  versionSchema,
} from '../../http/schemas.ts';
import { buildingSchema, contactsSchema } from '../buildings/schemas.ts';
import { mediaFileSchema, mediaKeysSchema } from '../media/schemas.ts';
import { waterPointSchema } from '../waterPoints/schemas.ts';

/** In reading order: what endangers people comes first. */
export const planSectionsSchema = z.object({
  hazards: notesSchema,
  occupants: notesSchema,
  access: notesSchema,
  utilities: notesSchema,
  protection: notesSchema,
  construction: notesSchema,
  waterSupply: notesSchema,
  tactics: notesSchema,
});

const editableFieldsSchema = planSectionsSchema.extend({
  title: nameSchema,
  buildingId: idSchema,
  linkedBuildingIds: z.array(idSchema).max(50).describe('Covered buildings besides buildingId'),
  contacts: contactsSchema,
  fileKeys: mediaKeysSchema,
  reviewDate: calendarDateSchema.nullable(),
});

const planBuildingSchema = buildingSchema
  .pick({
    id: true,
    address: true,
    municipality: true,
    name: true,
    use: true,
    riskLevel: true,
    stationId: true,
    lat: true,
    lng: true,
  })
  .meta({ id: 'PlanBuilding' });

const nearbyWaterPointSchema = z
  .object({
    ...waterPointSchema.pick({
      id: true,
      number: true,
      kind: true,
      status: true,
      address: true,
      lat: true,
      lng: true,
      flowLpm: true,
      flowClass: true,
      volumeLitres: true,
    }).shape,
    distanceMetres: z.int().describe('In a straight line from the main building'),
  })
  .meta({ id: 'NearbyWaterPoint' });

export const responsePlanSchema = editableFieldsSchema
  .extend({
    id: idSchema,
    building: planBuildingSchema,
    linkedBuildings: z.array(planBuildingSchema),
    nearestWaterPoints: z.array(nearbyWaterPointSchema),
    files: z.array(mediaFileSchema).describe('The files of fileKeys that have been uploaded'),
    reviewOverdue: z.boolean(),
    updatedAt: instantSchema,
    archived: z.boolean(),
    version: versionSchema,
  })
  .meta({ id: 'ResponsePlan' });

export const newResponsePlanSchema = editableFieldsSchema
  .partial()
  .extend(editableFieldsSchema.pick({ title: true, buildingId: true }).shape)
  .meta({ id: 'NewResponsePlan' });

export const responsePlanChangesSchema = editableFieldsSchema
  .extend({ archived: z.boolean(), version: versionSchema })
  .partial()
  .meta({ id: 'ResponsePlanChanges' });

export const responsePlanListQuerySchema = pageQuerySchema.extend({
  archived: booleanQuerySchema.optional(),
});

export type PlanBuilding = z.infer<typeof planBuildingSchema>;
export type NearbyWaterPoint = z.infer<typeof nearbyWaterPointSchema>;
export type ResponsePlan = z.infer<typeof responsePlanSchema>;
export type NewResponsePlan = z.infer<typeof newResponsePlanSchema>;
export type ResponsePlanChanges = z.infer<typeof responsePlanChangesSchema>;
export type ResponsePlanListQuery = z.infer<typeof responsePlanListQuerySchema>;
