import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { FORM_MUTATION, queryClient } from '../services/queryClient';
import {
  createOnCallBlock,
  createShift,
  getShift,
  getUpcomingShifts,
  listShifts,
  updateShift,
  type NewOnCallBlock,
  type NewShift,
  type Shift,
  type ShiftQuery,
  type ShiftSummary,
  type ShiftUpdate,
  type UpcomingShifts,
} from '../services/shifts';
import { countDaysBetween, toCalendarDate, type CalendarDate } from '../utils/calendarDate';
import { moveRange } from '../utils/localRange';
import type { Mutation, QueryDefinition } from './queryTypes';

const LIST_KEY = ['shifts', 'list'] as const;

export function buildShiftsQuery(query: ShiftQuery): QueryDefinition<ShiftSummary[]> {
  return {
    queryKey: [...LIST_KEY, query],
    queryFn: () => listShifts(query),
    meta: { topics: ['members'] },
  };
}

export function buildShiftQuery(id: string): QueryDefinition<Shift> {
  return { queryKey: ['shifts', id], queryFn: () => getShift(id), meta: { topics: ['members'] } };
}

export function buildUpcomingShiftsQuery(memberId: string): QueryDefinition<UpcomingShifts> {
  return { queryKey: ['shifts', 'upcoming', memberId], queryFn: () => getUpcomingShifts(memberId) };
}

export function useShifts(query: ShiftQuery): UseQueryResult<ShiftSummary[]> {
  return useQuery(buildShiftsQuery(query));
}

export function useShift(id: string): UseQueryResult<Shift> {
  return useQuery(buildShiftQuery(id));
}

export function useUpcomingShifts(memberId: string): UseQueryResult<UpcomingShifts> {
  return useQuery(buildUpcomingShiftsQuery(memberId));
}

export function useCreateShift(meta?: typeof FORM_MUTATION): Mutation<NewShift, Shift> {
  return useMutation({ mutationFn: createShift, meta });
}

export function useCreateOnCallBlock(): Mutation<NewOnCallBlock, Shift> {
  return useMutation({ mutationFn: createOnCallBlock, meta: FORM_MUTATION });
}

function moveToDate(shift: ShiftSummary, date: CalendarDate): ShiftSummary {
  const dayCount = countDaysBetween(toCalendarDate(shift.start), date);
  return { ...shift, ...moveRange(shift, dayCount) };
}

/** A new `date` shows in the cached lists at once, and is rolled back if the request fails. */
export function useUpdateShift(meta?: typeof FORM_MUTATION): Mutation<ShiftUpdate, Shift> {
  return useMutation({
    mutationFn: updateShift,
    meta,
    onMutate: ({ id, date }) => {
      if (!date) return [];
      const previousLists = queryClient.getQueriesData({ queryKey: LIST_KEY });
      queryClient.setQueriesData<ShiftSummary[]>({ queryKey: LIST_KEY }, shifts =>
        shifts?.map(shift => (shift.id === id ? moveToDate(shift, date) : shift)),
      );
      return previousLists;
    },
    onError: (_error, _update, previousLists = []) => {
      for (const [queryKey, shifts] of previousLists) queryClient.setQueryData(queryKey, shifts);
      void queryClient.invalidateQueries({ queryKey: ['shifts'] });
    },
  });
}
