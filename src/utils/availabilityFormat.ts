import { i18n } from '../i18n';
import type { AvailabilityDraft } from './availabilityRanges';
import { formatDate, formatDateTime, formatDay, formatTime, formatWeekday } from './dateFormat';
import { joinWithAnd } from './listFormat';
import { getDurationMinutes, MINUTES_PER_DAY, type LocalRange } from './localRange';
import { capitalizeFirstLetter, joinDetails, preventLineBreaks } from './text';

/** `de 18 h à 6 h` or `toute la journée`, for a range of at most one day. */
export function formatHoursOfDay({ start, end }: LocalRange): string {
  if (start.endsWith('T00:00') && end.endsWith('T00:00'))
    return i18n.t('availability.format.allDay');
  return i18n.t('availability.format.hours', {
    start: formatTime(start),
    end: formatTime(end.endsWith('T00:00') ? '24:00' : end),
  });
}

/** `Lundi et mardi, de 18 h à 6 h`, for weekly entries that differ by weekday only. */
export function formatWeeklyRanges([first, ...others]: [LocalRange, ...LocalRange[]]): string {
  const days =
    others.length === 6
      ? i18n.t('availability.format.everyDay')
      : joinWithAnd([first, ...others].map(({ start }) => formatWeekday(start)));
  return capitalizeFirstLetter(`${days}, ${preventLineBreaks(formatHoursOfDay(first))}`);
}

/** `Vendredi 15 janvier, de 18 h à 6 h` */
export function formatRange(range: LocalRange): string {
  if (getDurationMinutes(range) <= MINUTES_PER_DAY) {
    return capitalizeFirstLetter(`${formatDay(range.start)}, ${formatHoursOfDay(range)}`);
  }
  return i18n.t('availability.format.period', {
    start: formatDateTime(range.start),
    end: formatDateTime(range.end),
  });
}

/** `Disponible · chaque semaine · jusqu’au 1er mars 2027` */
export function formatEntryStatus({
  available,
  weeklyRepeat,
  repeatUntil,
}: AvailabilityDraft): string {
  return joinDetails(
    i18n.t(available ? 'availability.status.available' : 'availability.status.unavailable'),
    weeklyRepeat && i18n.t('availability.format.weekly'),
    repeatUntil && i18n.t('availability.format.until', { date: formatDate(repeatUntil) }),
  );
}
