import type { Language } from '../db/schema.generated.ts';
import type { CalendarDate } from './calendarDate.ts';
import { DAY_MS } from './duration.ts';
import type { LocalDateTime } from './zonedTime.ts';

function createDateFormatter(
  options: Intl.DateTimeFormatOptions,
): (date: CalendarDate, language: Language) => string {
  // The input is already local, so it is formatted as UTC to avoid any conversion.
  const french = new Intl.DateTimeFormat('fr-CA', { ...options, timeZone: 'UTC' });
  const english = new Intl.DateTimeFormat('en-CA', { ...options, timeZone: 'UTC' });
  return (date, language) => {
    const midnight = new Date(date.slice(0, 10));
    return language === 'fr'
      ? french.format(midnight).replace(/\b1 /, '1er ')
      : english.format(midnight);
  };
}

/** `15 janvier 2027`, `January 15, 2027`. */
export const formatDate = createDateFormatter({ dateStyle: 'long' });

/** `vendredi 15 janvier`, `Friday, January 15`. */
export const formatDay = createDateFormatter({ weekday: 'long', day: 'numeric', month: 'long' });

/** `vendredi 15 janvier au lundi 18 janvier`, or one day when `from` is `to`. */
export function formatDateRange(from: CalendarDate, to: CalendarDate, language: Language): string {
  const dates = from === to ? [from] : [from, to];
  return dates.map(date => formatDay(date, language)).join(language === 'fr' ? ' au ' : ' to ');
}

/** `janvier 2027`, `January 2027`. */
export const formatMonth = createDateFormatter({ month: 'long', year: 'numeric' });

/** `vendredi`, `Friday`. */
export const formatWeekday = createDateFormatter({ weekday: 'long' });

/** `18 h 30`, `18:30`. */
export function formatTime(dateTime: LocalDateTime, language: Language): string {
  const time = dateTime.slice(11, 16);
  if (language === 'en') return time;
  const [hours, minutes] = time.split(':');
  return minutes === '00' ? `${Number(hours)} h` : `${Number(hours)} h ${minutes}`;
}

/** The time of `end`, followed by its day when it is more than 24 hours after `start`. */
export function formatEndTime(
  start: LocalDateTime,
  end: LocalDateTime,
  language: Language,
): string {
  const time = formatTime(end, language);
  const isMultiDay = Date.parse(`${end}Z`) - Date.parse(`${start}Z`) > DAY_MS;
  return isMultiDay ? `${time} (${formatDay(end, language)})` : time;
}
