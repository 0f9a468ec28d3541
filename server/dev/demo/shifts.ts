import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../../src/context.ts';
import { resolveAvailability } from '../../src/modules/availability/service.ts';
import { createRotation } from '../../src/modules/rotations/service.ts';
import {
  getPublishedStatus,
  scheduleCompletion,
} from '../../src/modules/shifts/completionService.ts';
import { getTemplateTimes, resolveShiftRange } from '../../src/modules/shifts/shiftTimes.ts';
import { listSlotSkills } from '../../src/modules/shifts/slotService.ts';
import type { ShiftTemplate } from '../../src/modules/shiftTemplates/schemas.ts';
import { createShiftTemplate } from '../../src/modules/shiftTemplates/service.ts';
import { addDays, getWeekday, getWeekStart } from '../../src/time/calendarDate.ts';
import { getToday } from '../../src/time/today.ts';
import { resolveDateRange } from '../../src/time/zonedTime.ts';
import { pickItem, type DemoDepartment } from './demoDepartment.ts';
import { buildRoster, type DemoShift } from './roster.ts';

const FIRST_DAY_OFFSET = -35;
export const LAST_DAY_OFFSET = 21;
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

/** From this Monday, teams take the on-call duty of the first and third stations. */
export function getFirstTeamDate(context: MemberContext): string {
  return getWeekStart(addDays(getToday(context), LAST_DAY_OFFSET - 6), 1);
}

function buildShift(context: MemberContext, template: ShiftTemplate, dayOffset: number): DemoShift {
  const { stationId, name, type, startTime } = template;
  const id = randomUUID();
  const date = addDays(getToday(context), dayOffset);
  const range = resolveShiftRange(getTemplateTimes(template, date), context.department.timeZone);
  const status = getPublishedStatus(range.end, context.now);
  return {
    date,
    dayOffset,
    isNight: startTime === NIGHT.startTime,
    row: {
      ...range,
      id,
      stationId,
      name,
      type,
      status,
      templateId: template.id,
      templateDate: date,
    },
    slots: listSlotSkills(template.requiredSkills).map((skill, position) => ({
      id: randomUUID(),
      shiftId: id,
      skill,
      position,
    })),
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
    const passesToTeams = fields.type === 'on_call' && stationIndex !== 1;
    if (!passesToTeams) {
      await createRotation(context, {
        pattern: 'weekly',
        templateIds: [template.id],
        weekdays: [...weekdays],
      });
    }
    for (let dayOffset = FIRST_DAY_OFFSET; dayOffset <= LAST_DAY_OFFSET; dayOffset += 1) {
      const shift = buildShift(context, template, dayOffset);
      if (passesToTeams && shift.date >= getFirstTeamDate(context)) break;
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
