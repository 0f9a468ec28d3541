import { useSyncExternalStore } from 'react';
import type { CalendarDate } from '../utils/calendarDate';
import { toDepartmentTime } from '../utils/departmentTime';
import { useMembership } from './useMembership';

const CLOCK_INTERVAL_MS = 15_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CLOCK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The department's wall-clock time, as `YYYY-MM-DDTHH:mm`, whatever the device's zone. */
export function useDepartmentNow(): string {
  const { department } = useMembership();
  return useSyncExternalStore(subscribeToClock, () => toDepartmentTime(Date.now(), department));
}

export function useToday(): CalendarDate {
  const { department } = useMembership();
  return useSyncExternalStore(subscribeToClock, () =>
    toDepartmentTime(Date.now(), department).slice(0, 10),
  );
}
