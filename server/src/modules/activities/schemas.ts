import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.ts';
import {
  createTextSchema,
  dateTimeInputSchema,
  idSchema,
  instantSchema,
  notesSchema,
  searchSchema,
  versionSchema,
} from '../../http/schemas.ts';
import { memberIdsSchema } from '../members/schemas.ts';

export const activitySchema = z
  .object({
    id: idSchema,
    stationId: idSchema,
    typeId: idSchema,
    typeName: z.string(),
    isIncident: z.boolean(),
    number: z.string(),
    start: instantSchema,
    end: instantSchema,
    notes: z.string(),
    paidHours: z.number().describe('For each attendee who was off duty'),
    isMinimumApplied: z.boolean(),
    attendeeCount: z.int(),
    version: versionSchema,
  })
  .meta({ id: 'Activity' });

const attendeeSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  photoKey: idSchema.nullable(),
  hours: z.number(),
  isDuringShift: z.boolean().describe('True if one of their station shifts overlaps the activity'),
});

export const activityDetailSchema = activitySchema
  .extend({
    attendees: z.array(attendeeSchema).describe('Those whose hours the caller may read'),
    isLocked: z.boolean(),
  })
  .meta({ id: 'ActivityDetail' });

export const newActivitySchema = z
  .object({
    stationId: idSchema,
    typeId: idSchema,
    number: createTextSchema(40).optional(),
    start: dateTimeInputSchema,
    end: dateTimeInputSchema,
    notes: notesSchema.optional(),
    memberIds: memberIdsSchema.min(1),
  })
  .meta({ id: 'NewActivity' });

export const activityChangesSchema = newActivitySchema
  .extend({
    memberIds: memberIdsSchema.describe('Replaces the attendees whom the caller manages'),
    version: versionSchema,
  })
  .partial()
  .meta({ id: 'ActivityChanges' });

export const activityListQuerySchema = pageQuerySchema.extend({
  stationId: idSchema.optional(),
  search: searchSchema.optional(),
});

export const activityHoursSchema = z.object({
  incidentHours: z.number(),
  otherActivityHours: z.number(),
});

export type Activity = z.infer<typeof activitySchema>;
export type ActivityDetail = z.infer<typeof activityDetailSchema>;
export type NewActivity = z.infer<typeof newActivitySchema>;
export type ActivityChanges = z.infer<typeof activityChangesSchema>;
export type ActivityListQuery = z.infer<typeof activityListQuerySchema>;
export type ActivityHours = z.infer<typeof activityHoursSchema>;
