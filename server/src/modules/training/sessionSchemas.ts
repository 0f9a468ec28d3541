import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.ts';
import {
  calendarDateSchema,
  createTextSchema,
  dateTimeInputSchema,
  idSchema,
  instantSchema,
  notesSchema,
} from '../../http/schemas.ts';
import { trainingRecordSchema } from './recordSchemas.ts';

export const trainingSessionSchema = z
  .object({
    id: idSchema,
    courseId: idSchema,
    courseName: z.string(),
    stationId: idSchema.nullable().describe('Null when the session is open to every station'),
    start: instantSchema,
    end: instantSchema,
    location: z.string(),
    instructor: z.string(),
    notes: z.string(),
    attendeeCount: z.int(),
  })
  .meta({ id: 'TrainingSession' });

export const trainingSessionDetailSchema = trainingSessionSchema
  .extend({ records: z.array(trainingRecordSchema).describe('Those that the caller may read') })
  .meta({ id: 'TrainingSessionDetail' });

export const newTrainingSessionSchema = z
  .object({
    courseId: idSchema,
    stationId: idSchema.nullish(),
    start: dateTimeInputSchema,
    end: dateTimeInputSchema,
    location: createTextSchema(200).optional(),
    instructor: createTextSchema(120).optional(),
    notes: notesSchema.optional(),
  })
  .meta({ id: 'NewTrainingSession' });

export const trainingSessionChangesSchema = newTrainingSessionSchema
  .partial()
  .meta({ id: 'TrainingSessionChanges' });

export const sessionListQuerySchema = pageQuerySchema.extend({
  from: calendarDateSchema.optional(),
  to: calendarDateSchema.optional(),
  stationId: idSchema.optional(),
  order: z.enum(['asc', 'desc']).optional(),
});

export type TrainingSession = z.infer<typeof trainingSessionSchema>;
export type TrainingSessionDetail = z.infer<typeof trainingSessionDetailSchema>;
export type NewTrainingSession = z.infer<typeof newTrainingSessionSchema>;
export type TrainingSessionChanges = z.infer<typeof trainingSessionChangesSchema>;
export type SessionListQuery = z.infer<typeof sessionListQuerySchema>;
