import { countDaysBetween, type CalendarDate } from '../../time/calendarDate.ts';

export const EXPIRY_WARNING_DAYS = 60;
const ALERT_THRESHOLD_DAYS = [30, EXPIRY_WARNING_DAYS];

export interface Expiry {
  status: 'valid' | 'expiring' | 'expired';
  daysRemaining: number | null;
  /** The most urgent threshold reached, while the status is `expiring`. */
  alertThresholdDays: number | null;
}

/** A certification is valid through `expiresOn`, and indefinitely without one. */
export function evaluateExpiry(expiresOn: CalendarDate | null, date: CalendarDate): Expiry {
  if (expiresOn === null) return { status: 'valid', daysRemaining: null, alertThresholdDays: null };
  const daysRemaining = countDaysBetween(date, expiresOn);
  if (daysRemaining < 0) return { status: 'expired', daysRemaining, alertThresholdDays: null };
  const alertThresholdDays = ALERT_THRESHOLD_DAYS.find(days => daysRemaining <= days) ?? null;
  return { status: alertThresholdDays ? 'expiring' : 'valid', daysRemaining, alertThresholdDays };
}
