import { replaceEqualDeep } from '@tanstack/react-query';
import type { ColorName } from '../../constants/colors';
import type { DayAvailability } from '../../hooks/availability';
import { i18n } from '../../i18n';
import type { ShiftSummary } from '../../services/shifts';
import type { TrainingSession } from '../../services/trainingSessions';
import type { CalendarDate } from '../../utils/calendarDate';
import { formatDay } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/text';
import { countVacancies } from '../shifts/shiftAppearance';

/** Days are not virtualized. A department with more shifts a day reads them by station. */
export const MAX_LISTED_SHIFT_COUNT = 24;

export interface CalendarDay {
  date: CalendarDate;
  isToday: boolean;
  isSelected: boolean;
  /** False for the days of the adjacent months that complete the grid. */
  isInPeriod: boolean;
  shifts: ShiftSummary[];
  sessions: TrainingSession[];
  availability: DayAvailability | undefined;
}

export interface DayCellProps {
  day: CalendarDay;
  onSelect(date: CalendarDate): void;
}

export interface DayGridProps extends Pick<DayCellProps, 'onSelect'> {
  days: CalendarDay[];
}

export function isPeriodEmpty(days: CalendarDay[]): boolean {
  return days.every(
    ({ isInPeriod, shifts, sessions }) => !isInPeriod || shifts.length + sessions.length === 0,
  );
}

export function getDayOfMonth({ date }: CalendarDay): number {
  return Number(date.slice(-2));
}

export function getAvailabilityColor({ availability }: CalendarDay): ColorName {
  if (availability?.isOnLeave) return 'info';
  return availability?.isAvailable ? 'success' : 'onSurfaceVariant';
}

/** For `memo`: days are rebuilt on each render, and only those whose content changed should render. */
export function arePropsDeepEqual<Props>(previous: Props, next: Props): boolean {
  return replaceEqualDeep(previous, next) === previous;
}

/** States in words what a cell shows with colours and marks. */
export function describeDay({
  date,
  isToday,
  shifts,
  sessions,
  availability,
}: CalendarDay): string {
  const vacancyCount = countVacancies(...shifts);
  return joinDetails(
    formatDay(date),
    isToday && i18n.t('shifts.calendar.today'),
    shifts.length > 0 && i18n.t('shifts.calendar.shiftCount', { count: shifts.length }),
    shifts.some(({ isMine }) => isMine) && i18n.t('shifts.own.shift'),
    vacancyCount > 0 && i18n.t('shifts.vacancyCount', { count: vacancyCount }),
    sessions.length > 0 && i18n.t('shifts.calendar.training'),
    availability?.label,
  );
}
