import type { MemberContext } from '../../context.ts';
import { addMilliseconds } from '../../time/duration.ts';
import { mergeRanges, subtractRanges } from '../../time/timeRanges.ts';
import { resolveDateRange } from '../../time/zonedTime.ts';
import { assertCanManageStation } from '../auth/permissions.ts';
import { listDuties } from '../duties/service.ts';
import { listLeaveRanges } from '../leaves/periodService.ts';
import { findMembers } from '../members/service.ts';
import { MAX_ELAPSED_SHIFT_MS } from '../shifts/shiftTimes.ts';
import { getStation } from '../stations/service.ts';
import type { AvailabilityGridQuery, AvailabilityGridRow } from './schemas.ts';
import { resolveAvailability } from './service.ts';

export async function getAvailabilityGrid(
  context: MemberContext,
  { stationId, from, to }: AvailabilityGridQuery,
): Promise<AvailabilityGridRow[]> {
  assertCanManageStation(context.actor, (await getStation(context, stationId)).id);
  const members = await findMembers(context, { stationId, active: true });
  const memberIds = members.map(member => member.id);
  const period = resolveDateRange(from, to, context.department.timeZone);

  const [availabilityByMember, leaveRanges, duties] = await Promise.all([
    resolveAvailability(context, memberIds, period),
    listLeaveRanges(context, memberIds, period),
    listDuties(context, {
      memberIds,
      period,
      startsAfter: addMilliseconds(period.start, -MAX_ELAPSED_SHIFT_MS),
      includesDrafts: true,
    }),
  ]);

  return members.map(member => {
    const { available = [], unavailable = [] } = availabilityByMember.get(member.id) ?? {};
    const leaves = leaveRanges.filter(({ memberId }) => memberId === member.id);
    return {
      member,
      available: subtractRanges(available, leaves),
      unavailable: mergeRanges([...unavailable, ...leaves]),
      leaves,
      assigned: duties.filter(({ memberId }) => memberId === member.id),
    };
  });
}
