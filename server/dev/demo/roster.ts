import type { Insertable } from 'kysely';
import type { Assignments, AssignmentStatus } from '../../src/db/schema.generated.ts';
import type { Member } from '../../src/modules/members/schemas.ts';
import type { ShiftRecord, SlotRecord } from '../../src/modules/shifts/service.ts';
import { getWeekStart, type CalendarDate } from '../../src/time/calendarDate.ts';
import type { TimeRange } from '../../src/time/duration.ts';
import { isRangeCovered } from '../../src/time/timeRanges.ts';
import type { DemoDepartment } from './demoDepartment.ts';

type DemoSlot = Omit<SlotRecord, 'departmentId' | 'archived'>;

export interface DemoShift {
  date: CalendarDate;
  /** Days after today. */
  dayOffset: number;
  isNight: boolean;
  row: Omit<ShiftRecord, 'departmentId' | 'version' | 'blockId' | 'teamId' | 'planningRunId'>;
  slots: DemoSlot[];
}

const MAX_WEEKLY_SHIFT_COUNT = 4;
const ABSENCE_INTERVAL = 71;

/** Day offsets. They leave the firefighter login free today and tomorrow, at 24 h a week or less. */
const FIREFIGHTER_LOGIN_SHIFTS = {
  day: [-33, -26, -22, -15, -7, -2, 3, 10, 17],
  night: [-30, -19, -11, -5, 5, 14],
};

/** The night's vacant slot positions, by station index and day offset. */
const VACANCIES: Record<number, number[]>[] = [
  { 3: [1], 5: [3], 10: [1, 3], 15: [2], 18: [3] },
  { 6: [2], 12: [1] },
  { 8: [2] },
];

function getAssignmentStatus({ row }: DemoShift, index: number): AssignmentStatus {
  if (row.status !== 'completed') return 'assigned';
  return index % ABSENCE_INTERVAL === 0 ? 'absent' : 'worked';
}

/** Staffs `shifts`, which are in start order, with the least loaded qualified members. */
export function buildRoster(
  { context, stations, members, logins }: DemoDepartment,
  shifts: DemoShift[],
  availability: Map<string, { available: TimeRange[] }>,
): Insertable<Assignments>[] {
  const excludedIds = [logins.firefighter.id, logins.admin.id];
  const pool = members
    .filter(({ id }) => !excludedIds.includes(id))
    .map(member => ({ member, weekStarts: [] as CalendarDate[], lastEnd: new Date(0) }));

  function reserveMember({ date, row }: DemoShift, { skill }: DemoSlot): Member | undefined {
    const weekStart = getWeekStart(date, context.department.weekStartDay);
    const [best] = pool
      .filter(({ member }) => member.stationIds.includes(row.stationId))
      .filter(({ member, lastEnd }) => lastEnd < row.start && member.skills.includes(skill ?? ''))
      .map(entry => {
        const weeklyCount = entry.weekStarts.filter(other => other === weekStart).length;
        const isAvailable =
          entry.member.employment === 'full_time' ||
          isRangeCovered(row, availability.get(entry.member.id)?.available ?? []);
        return { entry, weeklyCount, load: weeklyCount + (isAvailable ? 0 : 1) };
      })
      .filter(({ weeklyCount }) => weeklyCount < MAX_WEEKLY_SHIFT_COUNT)
      .sort((first, second) => first.load - second.load);
    if (!best) return undefined;
    best.entry.weekStarts.push(weekStart);
    best.entry.lastEnd = row.end;
    return best.entry.member;
  }

  function chooseMember(shift: DemoShift, slot: DemoSlot): Member | undefined {
    const { dayOffset, isNight, row } = shift;
    const stationIndex = stations.findIndex(({ id }) => id === row.stationId);
    if (isNight && VACANCIES[stationIndex]?.[dayOffset]?.includes(slot.position)) return undefined;
    const isLoginSlot =
      stationIndex === 0 &&
      slot.skill === 'pump_operator' &&
      FIREFIGHTER_LOGIN_SHIFTS[isNight ? 'night' : 'day'].includes(dayOffset);
    return isLoginSlot ? logins.firefighter : reserveMember(shift, slot);
  }

  const assignments: Insertable<Assignments>[] = [];
  for (const shift of shifts) {
    for (const slot of shift.slots) {
      const member = chooseMember(shift, slot);
      if (!member) continue;
      const { id: shiftId, start, end } = shift.row;
      const status = getAssignmentStatus(shift, assignments.length);
      assignments.push({ shiftId, slotId: slot.id, memberId: member.id, start, end, status });
    }
  }
  return assignments;
}
