import { createActivity } from '../../src/modules/activities/editService.ts';
import { listActivityTypes } from '../../src/modules/activities/typeService.ts';
import { lockPayPeriod, updatePaySettings } from '../../src/modules/timesheets/periodService.ts';
import { confirmOwnTimesheet, getTimesheet } from '../../src/modules/timesheets/service.ts';
import { addDays, getWeekStart, type CalendarDate } from '../../src/time/calendarDate.ts';
import { getToday } from '../../src/time/today.ts';
import { addWallClockMinutes } from '../../src/time/zonedTime.ts';
import { pickItem, switchActor, type DemoDepartment } from './demoDepartment.ts';

const ACTIVITY_COUNT = 16;
const ACTIVITIES = [
  { typeName: 'Incendie', time: '21:40', minutes: 255, notes: 'Feu de grange, rang Saint-Joseph.' },
  { typeName: 'Alarme', time: '14:05', minutes: 35, notes: 'Détecteur défectueux à l’école.' },
  { typeName: 'Entretien', time: '09:00', minutes: 150, notes: 'Lavage et séchage des tuyaux.' },
  { typeName: 'Accident de la route', time: '07:20', minutes: 95, notes: 'Sortie de route.' },
  { typeName: 'Appel médical', time: '16:45', minutes: 50, notes: '' },
  { typeName: 'Incendie', time: '18:30', minutes: 110, notes: 'Feu de cheminée.' },
  { typeName: 'Réunion', time: '19:00', minutes: 90, notes: '' },
];

async function seedActivities({
  context,
  stations,
  members,
  logins,
}: DemoDepartment): Promise<void> {
  const types = await listActivityTypes(context);
  for (let index = ACTIVITY_COUNT - 1; index >= 0; index -= 1) {
    const { typeName, time, minutes, notes } = pickItem(ACTIVITIES, index);
    const type = pickItem(
      types.filter(({ name }) => name === typeName),
      0,
    );
    const stationId = pickItem(stations, index).id;
    const start = `${addDays(getToday(context), -2 - 2 * index)}T${time}`;
    const attendees = members
      .filter(member => member.active && member.stationIds.includes(stationId))
      .filter(({ id }, position) => id === logins.firefighter.id || (position + index) % 2 === 0);
    await createActivity(context, {
      stationId,
      typeId: type.id,
      number: type.isIncident ? `VDP-${1480 - index}` : '',
      start,
      end: addWallClockMinutes(start, minutes),
      notes,
      memberIds: attendees.map(({ id }) => id),
    });
  }
}

async function seedConfirmations(
  { context, members, logins }: DemoDepartment,
  date: CalendarDate,
): Promise<void> {
  const confirmingMembers = members.filter(
    ({ id }, index) => id !== logins.firefighter.id && index % 2 === 0,
  );
  for (const member of confirmingMembers) {
    const memberContext = await switchActor(context, member);
    const { checksum } = await getTimesheet(memberContext, member.id, date);
    await confirmOwnTimesheet(memberContext, { date, checksum });
  }
}

/** The last pay period is partly confirmed, and the one before it is locked. */
export async function seedPayroll(demo: DemoDepartment): Promise<void> {
  const { context } = demo;
  const anchorDate = addDays(getWeekStart(getToday(context), 0), -7);
  await updatePaySettings(context, { anchorDate });
  await seedActivities(demo);

  const lockedDate = addDays(anchorDate, -15);
  await seedConfirmations(demo, lockedDate);
  await lockPayPeriod(await switchActor(context, demo.logins.admin), lockedDate);
  await seedConfirmations(demo, addDays(anchorDate, -1));
}
