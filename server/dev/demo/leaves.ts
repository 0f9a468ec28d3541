import { runLeaveAction } from '../../src/modules/leaves/actionService.ts';
import type { LeaveAction } from '../../src/modules/leaves/schemas.ts';
import { requestLeave } from '../../src/modules/leaves/service.ts';
import type { Member } from '../../src/modules/members/schemas.ts';
import { declineOffer } from '../../src/modules/replacements/answerService.ts';
import { addDays } from '../../src/time/calendarDate.ts';
import { getToday } from '../../src/time/today.ts';
import { pickItem, switchActor, type DemoDepartment } from './demoDepartment.ts';

interface DemoLeave {
  member: Member;
  /** The first and the last day, counted from today. */
  dayOffsets: [number, number];
  reason: string;
  decision?: LeaveAction;
}

export async function seedLeaves({
  context,
  members,
  stations,
  logins,
}: DemoDepartment): Promise<void> {
  const today = getToday(context);
  const loginIds = Object.values(logins).map(({ id }) => id);
  const colleagues = members.filter(
    ({ id, active, stationIds }) =>
      active && stationIds.includes(stations[0].id) && !loginIds.includes(id),
  );
  const leaves: DemoLeave[] = [
    { member: logins.firefighter, dayOffsets: [12, 18], reason: 'Mariage de ma sœur à Gaspé.' },
    { member: logins.firefighter, dayOffsets: [62, 68], reason: 'Vacances.', decision: 'approve' },
    {
      member: pickItem(colleagues, 3),
      dayOffsets: [12, 15],
      reason: 'Voyage.',
      decision: 'approve',
    },
    { member: pickItem(colleagues, 7), dayOffsets: [33, 33], reason: 'Examen final.' },
    { member: pickItem(colleagues, 9), dayOffsets: [6, 8], reason: '', decision: 'refuse' },
  ];

  for (const { member, dayOffsets, reason, decision } of leaves) {
    const { id } = await requestLeave(await switchActor(context, member), {
      startsOn: addDays(today, dayOffsets[0]),
      endsOn: addDays(today, dayOffsets[1]),
      reason,
    });
    if (!decision) continue;
    const leave = await runLeaveAction(await switchActor(context, logins.officer), id, decision);
    // Pending offers would push the widgets off the administrator's dashboard.
    for (const { id: requestId, offeredTo } of leave.replacements) {
      if (offeredTo?.includes(logins.admin.id)) {
        await declineOffer(await switchActor(context, logins.admin), requestId);
      }
    }
  }
}
