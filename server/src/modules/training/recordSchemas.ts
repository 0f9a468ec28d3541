import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.ts';
import { editedAtSchema } from '../../http/queuedWrite.ts';
import { calendarDateSchema, idSchema } from '../../http/schemas.ts';
import { memberIdsSchema } from '../members/schemas.ts';

const completionSchema = z.object({
  courseId: idSchema,
  completedOn: calendarDateSchema,
  hours: z.number().min(0).max(2000),
});

export const trainingRecordSchema = completionSchema
  .extend({
    id: idSchema,
    memberId: idSchema,
    memberName: z.string(),
    courseName: z.string(),
    certificationId: idSchema,
  })
  .meta({ id: 'TrainingRecord' });

export const newTrainingRecordSchema = completionSchema
  .extend({ memberId: idSchema })
  .meta({ id: 'NewTrainingRecord' });

export const attendanceSheetSchema = z
  .object({ id: idSchema, records: z.array(trainingRecordSchema) })
  .meta({ id: 'AttendanceSheet' });

export const attendanceInputSchema = completionSchema
  .extend({
    memberIds: memberIdsSchema.describe('The members who completed the course'),
    absentMemberIds: memberIdsSchema.optional().describe('The members to remove from the sheet'),
    editedAt: editedAtSchema,
  })
  .meta({ id: 'AttendanceInput' });

export const recordListQuerySchema = pageQuerySchema.extend({ memberId: idSchema.optional() });

export type TrainingRecord = z.infer<typeof trainingRecordSchema>;
export type NewTrainingRecord = z.infer<typeof newTrainingRecordSchema>;
export type AttendanceSheet = z.infer<typeof attendanceSheetSchema>;
export type AttendanceInput = z.infer<typeof attendanceInputSchema>;
export type RecordListQuery = z.infer<typeof recordListQuerySchema>;
