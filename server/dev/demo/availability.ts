import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import type { AvailabilityEntries } from '../../src/db/schema.generated.ts';
import type { Member } from '../../src/modules/members/schemas.ts';
import { addDays, getWeekStart } from '../../src/time/calendarDate.ts';
import { getToday } from '../../src/time/today.ts';
import { addWallClockMinutes, resolveInstant } from '../../src/time/zonedTime.ts';
import { pickItem, type DemoDepartment } from './demoDepartment.ts';

const DAY_START = '06:00';
const NIGHT_START = '18:00';
const BLOCK_HOURS = 12;

/** The weekdays of the day and night blocks on which a member is available. 0 is Sunday. */
const WEEKLY_PATTERNS = [
  { days: [0, 6], nights: [0, 1, 2, 3, 4, 5, 6] },
  { days: [1, 2, 3, 4, 5], nights: [5, 6] },
  { days: [0, 6], nights: [1, 2, 3, 4] },
  { days: [0, 1, 2, 3, 4, 5, 6], nights: [0, 2, 4, 6] },
  { days: [0, 5, 6], nights: [0, 4, 5, 6] },
  { days: [1, 3, 5], nights: [0, 1, 3, 5] },
  { days: [2, 4, 6], nights: [1, 2, 3, 5, 6] },
];
const LOGIN_PATTERN = { days: [0, 6], nights: [1, 2] };

interface DemoEntry {
  member: Member;
  start: string;
  hours?: number;
  available?: boolean;
  weeklyRepeat?: boolean;
}

function listWeeklyEntries(
  member: Member,
  { days, nights }: typeof LOGIN_PATTERN,
  firstSunday: string,
): DemoEntry[] {
  return [
    ...days.map(weekday => `${addDays(firstSunday, weekday)}T${DAY_START}`),
    ...nights.map(weekday => `${addDays(firstSunday, weekday)}T${NIGHT_START}`),
  ].map(start => ({ member, start, weeklyRepeat: true }));
}

export async function seedAvailability({
  context,
  members,
  logins,
}: DemoDepartment): Promise<void> {
  const { timeZone } = context.department;
  const today = getToday(context);
  const firstSunday = addDays(getWeekStart(today, 0), -35);
  const login = logins.firefighter;
  const partTimers = members.filter(
    ({ id, employment }) => employment === 'part_time' && id !== login.id,
  );

  const entries: DemoEntry[] = [
    ...listWeeklyEntries(login, LOGIN_PATTERN, firstSunday),
    ...[0, 1, 2, 3].map(dayCount => ({
      member: login,
      start: `${addDays(today, dayCount)}T${NIGHT_START}`,
    })),
    ...[4, 5].map(dayCount => ({
      member: login,
      start: `${addDays(today, dayCount)}T${DAY_START}`,
      available: false,
    })),
  ];
  for (const [index, member] of partTimers.entries()) {
    const hasEnteredNothing = index % 13 === 12;
    if (hasEnteredNothing) continue;
    entries.push(...listWeeklyEntries(member, pickItem(WEEKLY_PATTERNS, index), firstSunday));
    if (index % 8 === 0) {
      const start = `${addDays(today, 3 + index / 8)}T12:00`;
      entries.push({ member, start, hours: 72, available: false });
    }
  }

  const rows = entries.map(
    ({
      member,
      start,
      hours = BLOCK_HOURS,
      available = true,
      weeklyRepeat = false,
    }): Insertable<AvailabilityEntries> => ({
      departmentId: context.department.id,
      id: randomUUID(),
      memberId: member.id,
      startsAt: resolveInstant(start, timeZone),
      endsAt: resolveInstant(addWallClockMinutes(start, hours * 60), timeZone),
      available,
      weeklyRepeat,
      editedAt: context.now,
    }),
  );
  await context.db.insertInto('availabilityEntries').values(rows).execute();
}
