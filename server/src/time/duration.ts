export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Half-open: includes `start`, excludes `end`. */
export interface TimeRange {
  start: Date;
  end: Date;
}

export function addMilliseconds(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}

export function getElapsedMinutes({ start, end }: TimeRange): number {
  return (end.getTime() - start.getTime()) / MINUTE_MS;
}

/** Rounds to two decimals. Sum minutes first and convert once. */
export function convertMinutesToHours(minutes: number): number {
  return Math.round((minutes / 60) * 100) / 100;
}
