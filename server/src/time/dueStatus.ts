import { z } from 'zod';
import { addDays, countDaysBetween, type CalendarDate } from './calendarDate.ts';

const WARNING_DAY_COUNT = 14;

export const dueStatusSchema = z
  .enum(['unscheduled', 'current', 'due_soon', 'overdue'])
  .meta({ id: 'MaintenanceDueStatus' });

type DueStatus = z.infer<typeof dueStatusSchema>;

/** The latest due date that warrants a warning on `today`. */
export function getWarningHorizon(today: CalendarDate): CalendarDate {
  return addDays(today, WARNING_DAY_COUNT);
}

export function getDueStatus(
  nextDue: CalendarDate | null,
  today: CalendarDate,
  warningDayCount = WARNING_DAY_COUNT,
): DueStatus {
  if (nextDue === null) return 'unscheduled';
  if (nextDue < today) return 'overdue';
  return countDaysBetween(today, nextDue) <= warningDayCount ? 'due_soon' : 'current';
}

export function addDueStatus<Schedule extends { nextDue: CalendarDate | null }>(
  schedule: Schedule,
  today: CalendarDate,
): Schedule & { dueStatus: DueStatus } {
  return { dueStatus: getDueStatus(schedule.nextDue, today), ...schedule };
}
