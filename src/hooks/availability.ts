import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getAvailabilityGrid,
  listOwnAvailability,
  type Availability,
  type AvailabilityGridQuery,
  type AvailabilityGridRow,
} from '../services/availability';
import { formatHoursOfDay } from '../utils/availabilityFormat';
import { isSameEntry, listDayRanges, type AvailabilityEntry } from '../utils/availabilityRanges';
import { resolveEntries } from '../utils/availabilityResolution';
import {
  addDays,
  countDaysBetween,
  toCalendarDate,
  type CalendarDate,
} from '../utils/calendarDate';
import { joinWithAnd } from '../utils/listFormat';
import { getDaysRange, toLocalRange } from '../utils/localRange';
import { compareCodeUnits } from '../utils/text';
import { useOwnLeaves } from './leaves';
import type { QueryDefinition } from './queryTypes';
import { usePendingWrites } from './writeQueue';

export const AVAILABILITY_HISTORY_DAYS = 56;

/** One query holds every future entry, so that any week can be read and edited offline. */
export const ownAvailabilityQuery: QueryDefinition<Availability[]> = {
  queryKey: ['availability', 'own'],
  queryFn: () =>
    listOwnAvailability(
      addDays(toCalendarDate(new Date().toISOString()), -AVAILABILITY_HISTORY_DAYS),
    ),
};

type OwnAvailability = Pick<UseQueryResult, 'error' | 'refetch'> & {
  data: AvailabilityEntry[] | undefined;
};

export interface DayAvailability {
  isAvailable: boolean;
  isOnLeave?: boolean;
  label: string;
}

/** The member's entries, with their pending writes applied. */
export function useOwnAvailability(): OwnAvailability {
  const { data: storedEntries, error, refetch } = useQuery(ownAvailabilityQuery);
  const saves = usePendingWrites('put', '/availability/{id}');
  const deletes = usePendingWrites('delete', '/availability/{id}');

  const data = useMemo(() => {
    if (!storedEntries) return undefined;
    const changedIds = new Set([...saves, ...deletes].map(({ id }) => id));
    const pending = saves.map(({ id, body }) => ({
      weeklyRepeat: false,
      ...body,
      id,
      isPending: true,
    }));
    const unchanged = storedEntries
      .map(entry => ({ ...entry, ...toLocalRange(entry), isPending: false }))
      .filter(
        entry => !changedIds.has(entry.id) && !pending.some(other => isSameEntry(entry, other)),
      );
    return [...unchanged, ...pending].sort((first, second) =>
      compareCodeUnits(first.start, second.start),
    );
  }, [storedEntries, saves, deletes]);
  return { data, error, refetch };
}

/** Describes the member's availability on a date from `from` to `to`, for the calendar. */
export function useAvailabilityOverlay(
  from: CalendarDate,
  to: CalendarDate,
): (date: CalendarDate) => DayAvailability | undefined {
  const { t } = useTranslation();
  const { data: entries } = useOwnAvailability();
  const { data: leaves } = useOwnLeaves();
  return useMemo(() => {
    const period = getDaysRange(addDays(from, -1), countDaysBetween(from, to) + 3);
    const ranges = resolveEntries(entries ?? [], period);
    return date => {
      if (leaves?.some(({ startsOn, endsOn }) => startsOn <= date && date <= endsOn)) {
        return { isAvailable: false, isOnLeave: true, label: t('availability.status.on_leave') };
      }
      const dayRanges = listDayRanges(ranges, date);
      if (dayRanges.length === 0) return undefined;
      const isAvailable = dayRanges.some(range => range.available);
      const hours = dayRanges
        .filter(range => range.available === isAvailable)
        .map(formatHoursOfDay);
      const status = t(
        isAvailable ? 'availability.status.available' : 'availability.status.unavailable',
      );
      return { isAvailable, label: `${status} ${joinWithAnd(hours)}` };
    };
  }, [entries, leaves, from, to, t]);
}

export function useAvailabilityGrid(
  query: AvailabilityGridQuery,
): UseQueryResult<AvailabilityGridRow[]> {
  return useQuery({
    queryKey: ['availability', 'grid', query],
    queryFn: () => getAvailabilityGrid(query),
    meta: { topics: ['members', 'shifts', 'leaves'] },
  });
}

/** The start dates of the shifts that can overlap a block of the week. */
export function getWeekShiftDates(weekStart: CalendarDate): {
  from: CalendarDate;
  to: CalendarDate;
} {
  return { from: addDays(weekStart, -1), to: addDays(weekStart, 7) };
}
