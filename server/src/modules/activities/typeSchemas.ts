import { z } from 'zod';
import { createTextSchema, idSchema, nameSchema } from '../../http/schemas.ts';

export const MAX_ACTIVITY_MINUTES = 24 * 60;

export const payCodeSchema = createTextSchema(20).min(1);

export const activityTypeSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    isIncident: z.boolean(),
    minimumMinutes: z.int().min(0).max(MAX_ACTIVITY_MINUTES),
    payCode: payCodeSchema,
    archived: z.boolean(),
  })
  .meta({ id: 'ActivityType' });

export const activityTypeChangesSchema = activityTypeSchema
  .omit({ id: true })
  .partial()
  .meta({ id: 'ActivityTypeChanges' });

export const newActivityTypeSchema = activityTypeSchema
  .omit({ id: true })
  .partial({ isIncident: true, minimumMinutes: true, archived: true })
  .meta({ id: 'NewActivityType' });

export type ActivityType = z.infer<typeof activityTypeSchema>;
export type NewActivityType = z.infer<typeof newActivityTypeSchema>;
export type ActivityTypeChanges = z.infer<typeof activityTypeChangesSchema>;
