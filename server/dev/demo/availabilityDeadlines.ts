import {
  confirmAvailability,
  createDeadline,
} from '../../src/modules/availabilityDeadlines/service.ts';
import { addDays, addMonths } from '../../src/time/calendarDate.ts';
import { addMilliseconds } from '../../src/time/duration.ts';
import { getToday } from '../../src/time/today.ts';
import { switchActor, type DemoDepartment } from './demoDepartment.ts';

export async function seedAvailabilityDeadlines({
  context,
  members,
  stations,
  logins,
}: DemoDepartment): Promise<void> {
  const dueOn = addDays(getToday(context), 6);
  const startsOn = addMonths(`${dueOn.slice(0, 7)}-01`, 1);
  // Later than the seeded availability, which would otherwise count as everyone's answer.
  const createdAt = addMilliseconds(context.now, 1);
  const deadline = await createDeadline(await switchActor(context, logins.officer, createdAt), {
    stationId: stations[0].id,
    startsOn,
    endsOn: addDays(addMonths(startsOn, 1), -1),
    dueOn,
  });

  const confirmedIds = (deadline.respondents ?? [])
    .map(({ id }) => id)
    .filter((id, index) => index % 4 !== 0 && id !== logins.firefighter.id);
  for (const member of members.filter(({ id }) => confirmedIds.includes(id))) {
    await confirmAvailability(await switchActor(context, member), deadline.id);
  }
}
