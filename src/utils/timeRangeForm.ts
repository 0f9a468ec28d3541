import { addDays, parseWallClock, toCalendarDate } from './calendarDate';
import { dateField, timeField } from './validation';

export interface TimeRangeValues {
  date: string;
  startTime: string;
  endTime: string;
}

interface DateTimeRange {
  start: string;
  end: string;
}

export const timeRangeFields = { date: dateField, startTime: timeField, endTime: timeField };

export function endsNextDay({ startTime, endTime }: Omit<TimeRangeValues, 'date'>): boolean {
  return endTime !== '' && endTime <= startTime;
}

/** Replaces the date and the two times with `start` and `end`. */
export function resolveTimeRange<Values extends TimeRangeValues>({
  date,
  startTime,
  endTime,
  ...otherValues
}: Values): Omit<Values, keyof TimeRangeValues> & DateTimeRange {
  const endDate = endsNextDay({ startTime, endTime }) ? addDays(date, 1) : date;
  return { ...otherValues, start: `${date}T${startTime}`, end: `${endDate}T${endTime}` };
}

export function toTimeRangeValues({ start, end }: DateTimeRange): TimeRangeValues {
  return {
    date: toCalendarDate(start),
    startTime: parseWallClock(start).format('HH:mm'),
    endTime: parseWallClock(end).format('HH:mm'),
  };
}
