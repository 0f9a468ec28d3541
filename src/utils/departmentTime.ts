import type { Department } from '../services/departments';

/** The wall-clock time of an instant, as `YYYY-MM-DDTHH:mm`, by the server's zone rules. */
export function toDepartmentTime(
  epochMs: number,
  { offsetTransitions }: Pick<Department, 'offsetTransitions'>,
): string {
  const pastTransitions = offsetTransitions.filter(({ start }) => Date.parse(start) <= epochMs);
  const offsetMinutes = (pastTransitions.at(-1) ?? offsetTransitions[0])?.offsetMinutes ?? 0;
  return new Date(epochMs + offsetMinutes * 60_000).toISOString().slice(0, 16);
}
