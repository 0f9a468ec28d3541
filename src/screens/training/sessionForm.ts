import { z } from 'zod';
import type { TrainingSession } from '../../services/trainingSessions';
import { resolveTimeRange, timeRangeFields, toTimeRangeValues } from '../../utils/timeRangeForm';
import { allowEmptyField, notesField, requireField } from '../../utils/validation';

export const sessionFormSchema = z
  .object({
    courseId: requireField(z.string()),
    stationId: allowEmptyField(z.string()),
    ...timeRangeFields,
    location: z.string().trim().max(200),
    instructor: z.string().trim().max(120),
    notes: notesField,
  })
  .transform(resolveTimeRange);

export type InitialSession = Partial<TrainingSession> & Pick<TrainingSession, 'start' | 'end'>;

export function toSessionFormValues(session: InitialSession): z.input<typeof sessionFormSchema> {
  return {
    courseId: session.courseId ?? '',
    stationId: session.stationId ?? '',
    ...toTimeRangeValues(session),
    location: session.location ?? '',
    instructor: session.instructor ?? '',
    notes: session.notes ?? '',
  };
}
