import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../../src/context.ts';
import { resolveAvailability } from '../../src/modules/availability/service.ts';
import {
  getPublishedStatus,
  scheduleCompletion,
} from '../../src/modules/shifts/completionService.ts';
import { resolveShiftRange } from '../../src/modules/shifts/shiftTimes.ts';
import type { ShiftTemplate } from '../../src/modules/shiftTemplates/schemas.ts';
import { createShiftTemplate } from '../../src/modules/shiftTemplates/service.ts';
import { addDays, getWeekday } from '../../src/time/calendarDate.ts';
import { getToday } from '../../src/time/today.ts';
import { addWallClockMinutes, resolveDateRange } from '../../src/time/zonedTime.ts';
import { pickItem, type DemoDepartment } from './demoDepartment.ts';
import { buildRoster, type DemoShift } from './roster.ts';

const FIRST_DAY_OFFSET = -35;
const LAST_DAY_OFFSET = 21;
const DURATION_HOURS = 12;

const DAY = { name: 'Jour', startTime: '06:00' };
const NIGHT = { name: 'Nuit', startTime: '18:00' };
const WORKDAYS = [1, 2, 3, 4, 5];
const WEEKEND = [0, 6];
const EVERY_DAY = [...WORKDAYS, ...WEEKEND];

const PATTERNS = [
  { ...DAY, stationIndex: 0, type: 'shift', weekdays: WORKDAYS },
  { ...NIGHT, stationIndex: 0, type: 'shift', weekdays: WORKDAYS },
  { ...DAY, stationIndex: 0, type: 'on_call', weekdays: WEEKEND },
  { ...NIGHT, stationIndex: 0, type: 'on_call', weekdays: WEEKEND },
  { ...DAY, stationIndex: 1, type: 'shift', weekdays: EVERY_DAY },
  { ...NIGHT, stationIndex: 1, type: 'on_call', weekdays: EVERY_DAY },
  { ...DAY, stationIndex: 2, type: 'on_call', weekdays: WEEKEND },
  { ...NIGHT, stationIndex: 2, type: 'on_call', weekdays: EVERY_DAY },
] as const;

function buildShift(context: MemberContext, template: ShiftTemplate, dayOffset: number): DemoShift {
  const { stationId, name, type, startTime } = template;
  const id = randomUUID();
  const date = addDays(getToday(context), dayOffset);
  const start = `${date}T${startTime}`;
  const end = addWallClockMinutes(start, DURATION_HOURS * 60);
  const range = resolveShiftRange({ start, end }, context.department.timeZone);
  const status = getPublishedStatus(range.end, context.now);
  return {
    date,
    dayOffset,
    isNight: startTime === NIGHT.startTime,
    row: { ...range, id, stationId, name, type, status, templateId: template.id },
    slots: template.requiredSkills
      .flatMap(({ skill, count }) => Array.from({ length: count }, () => skill))
      .map((skill, position) => ({ id: randomUUID(), shiftId: id, skill, position })),
  };
}

async function buildShifts({ context, stations }: DemoDepartment): Promise<DemoShift[]> {
  const shifts: DemoShift[] = [];
  for (const { stationIndex, weekdays, ...fields } of PATTERNS) {
    const template = await createShiftTemplate(context, {
      ...fields,
      stationId: pickItem(stations, stationIndex).id,
      durationHours: DURATION_HOURS,
      requiredSkills: [
        { skill: 'officer', count: 1 },
        { skill: 'pump_operator', count: 1 },
        { skill: 'firefighter_1', count: stationIndex === 0 ? 2 : 1 },
      ],
    });
    for (let dayOffset = FIRST_DAY_OFFSET; dayOffset <= LAST_DAY_OFFSET; dayOffset += 1) {
      const shift = buildShift(context, template, dayOffset);
      if (weekdays.includes(getWeekday(shift.date))) shifts.push(shift);
    }
  }
  return shifts.sort((first, second) => first.row.start.getTime() - second.row.start.getTime());
}

/** Inserts rows in bulk: the services would take several seconds, and alert every member. */
export async function seedShifts(demo: DemoDepartment): Promise<void> {
  const { context, members } = demo;
  const { db, department } = context;
  const today = getToday(context);
  const shifts = await buildShifts(demo);
  const availability = await resolveAvailability(
    context,
    members.map(({ id }) => id),
    resolveDateRange(today, addDays(today, LAST_DAY_OFFSET + 1), department.timeZone),
  );

  const shiftRows = shifts.map(({ row }) => row);
  const slotRows = shifts.flatMap(({ slots }) => slots);
  const assignmentRows = buildRoster(demo, shifts, availability);
  await db.insertInto('shifts').values(shiftRows).execute();
  await db.insertInto('slots').values(slotRows).execute();
  await db.insertInto('assignments').values(assignmentRows).execute();
  for (const { status, end } of shiftRows) {
    if (status === 'confirmed') await scheduleCompletion(context, end);
  }
}
