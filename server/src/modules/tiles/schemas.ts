import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../../http/schemas.ts';

const MIN_STREET_ZOOM = 9;
const MAX_STREET_ZOOM = 17;

const tileIndexSchema = z.coerce
  .number()
  .int()
  .min(0)
  .max(2 ** MAX_STREET_ZOOM);

export const tileParamsSchema = z.object({
  id: idSchema,
  z: z.coerce.number().int().min(MIN_STREET_ZOOM).max(MAX_STREET_ZOOM),
  x: tileIndexSchema,
  y: tileIndexSchema,
});

export const uploadFieldsSchema = z.object({
  fileName: createTextSchema(200).min(1).default('roads.geojson'),
});

export const streetMapSchema = z
  .object({
    id: idSchema,
    fileName: z.string(),
    segmentCount: z.int(),
    streetNameCount: z.int(),
    west: z.number(),
    south: z.number(),
    east: z.number(),
    north: z.number(),
    uploadedAt: instantSchema,
  })
  .meta({ id: 'StreetMap' });

export type StreetMap = z.infer<typeof streetMapSchema>;
export type StreetMapSummary = Omit<StreetMap, 'id' | 'fileName' | 'uploadedAt'>;
