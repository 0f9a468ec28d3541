import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { FORM_MUTATION } from '../services/queryClient';
import {
  confirmOwnTimesheet,
  getPaySettings,
  getTimesheet,
  getTimesheetOverview,
  lockPayPeriod,
  reopenPayPeriod,
  updatePaySettings,
  type OverviewQuery,
  type PayPeriod,
  type PaySettings,
  type Timesheet,
  type TimesheetOverview,
} from '../services/timesheets';
import type { CalendarDate } from '../utils/calendarDate';
import type { Mutation } from './queryTypes';

const HOURS_TOPICS = ['shifts', 'training', 'activities', 'members'];

export function useTimesheet(
  memberId: string,
  date: CalendarDate,
  { enabled } = { enabled: true },
): UseQueryResult<Timesheet> {
  return useQuery({
    queryKey: ['timesheets', memberId, date],
    queryFn: () => getTimesheet(memberId, date),
    enabled,
    placeholderData: keepPreviousData,
    meta: { topics: HOURS_TOPICS },
  });
}

export function useTimesheetOverview(
  query: OverviewQuery,
  { enabled } = { enabled: true },
): UseQueryResult<TimesheetOverview> {
  return useQuery({
    queryKey: ['timesheets', 'overview', query],
    queryFn: () => getTimesheetOverview(query),
    enabled,
    placeholderData: keepPreviousData,
    meta: { topics: HOURS_TOPICS },
  });
}

export function useConfirmOwnTimesheet(): Mutation<Timesheet> {
  return useMutation({ mutationFn: confirmOwnTimesheet });
}

export function useLockPayPeriod(): Mutation<PayPeriod> {
  return useMutation({ mutationFn: lockPayPeriod });
}

export function useReopenPayPeriod(): Mutation<PayPeriod> {
  return useMutation({ mutationFn: reopenPayPeriod });
}

export function usePaySettings(): UseQueryResult<PaySettings> {
  return useQuery({ queryKey: ['timesheets', 'settings'], queryFn: getPaySettings });
}

export function useUpdatePaySettings(): Mutation<PaySettings> {
  return useMutation({ mutationFn: updatePaySettings, meta: FORM_MUTATION });
}
