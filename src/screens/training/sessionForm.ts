import { z } from 'zod';
import type { TrainingSession } from '../../services/trainingSessions';
import { addDays, parseWallClock, toCalendarDate } from '../../utils/calendarDate';
import {
  allowEmptyField,
  dateField,
  notesField,
  requireField,
  timeField,
} from '../../utils/validation';

export function endsNextDay({
  startTime,
  endTime,
}: {
  startTime: string;
  endTime: string;
}): boolean {
  return endTime !== '' && endTime <= startTime;
}

export const sessionFormSchema = z
  .object({
    courseId: requireField(z.string()),
    stationId: allowEmptyField(z.string()),
    date: dateField,
    startTime: timeField,
    endTime: timeField,
    location: z.string().trim().max(200),
    instructor: z.string().trim().max(120),
    notes: notesField,
  })
  .transform(({ date, startTime, endTime, ...fields }) => ({
    ...fields,
    start: `${date}T${startTime}`,
    end: `${endsNextDay({ startTime, endTime }) ? addDays(date, 1) : date}T${endTime}`,
  }));

export type InitialSession = Partial<TrainingSession> & Pick<TrainingSession, 'start' | 'end'>;

export function toSessionFormValues(session: InitialSession): z.input<typeof sessionFormSchema> {
  return {
    courseId: session.courseId ?? '',
    stationId: session.stationId ?? '',
    date: toCalendarDate(session.start),
    startTime: parseWallClock(session.start).format('HH:mm'),
    endTime: parseWallClock(session.end).format('HH:mm'),
    location: session.location ?? '',
    instructor: session.instructor ?? '',
    notes: session.notes ?? '',
  };
}
