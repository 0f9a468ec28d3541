import { z } from 'zod';
import { createTextSchema, idSchema, nameSchema } from '../../http/schemas.ts';

export const stationSchema = z
  .object({
    id: idSchema,
    departmentId: idSchema,
    name: z.string(),
    address: z.string(),
    archived: z.boolean(),
  })
  .meta({ id: 'Station' });

export const newStationSchema = z
  .object({ name: nameSchema, address: createTextSchema(200).optional() })
  .meta({ id: 'NewStation' });

export const stationChangesSchema = newStationSchema
  .extend({ archived: z.boolean() })
  .partial()
  .meta({ id: 'StationChanges' });

export type Station = z.infer<typeof stationSchema>;
export type NewStation = z.infer<typeof newStationSchema>;
export type StationChanges = z.infer<typeof stationChangesSchema>;
