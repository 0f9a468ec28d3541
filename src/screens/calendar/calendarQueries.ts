import { ownAvailabilityQuery } from '../../hooks/availability';
import { ownLeavesQuery } from '../../hooks/leaves';
import type { QueryDefinition } from '../../hooks/queryTypes';
import { buildShiftsQuery } from '../../hooks/shifts';
import { buildTrainingSessionsQuery } from '../../hooks/trainingSessions';
import { getSelectedStationId } from '../../hooks/useStationFilter';
import type { ShiftRouteParams } from '../../navigation/routes/shifts';
import type { ShiftQuery } from '../../services/shifts';
import type { Membership } from '../../store/sessionStore';
import { toCalendarDate } from '../../utils/calendarDate';
import { getMonthGridPeriod } from '../../utils/calendarPeriod';
import { toDepartmentTime } from '../../utils/departmentTime';
import { parseCalendarParams, type ShiftFilter } from './calendarParams';

type ShiftScope = Pick<ShiftQuery, 'memberId' | 'stationId'>;

/** A member's own shifts include the replacements that they took at other stations. */
export function getShiftScope(
  filter: ShiftFilter | undefined,
  { memberId, stationId }: ShiftScope,
): ShiftScope {
  return filter === 'mine' ? { memberId } : { stationId };
}

/** The queries that the calendar reads when it opens with `params`. */
export function listCalendarQueries(
  params: ShiftRouteParams['Calendar'],
  { member, department }: Membership,
): QueryDefinition<unknown>[] {
  const today = toCalendarDate(toDepartmentTime(Date.now(), department));
  const { selectedDate, filter } = parseCalendarParams(params, today);
  const grid = getMonthGridPeriod(selectedDate, department.weekStartDay);
  const stationId = getSelectedStationId(member);
  return [
    buildShiftsQuery({ ...grid, ...getShiftScope(filter, { memberId: member.id, stationId }) }),
    buildTrainingSessionsQuery({ ...grid, stationId }),
    ownAvailabilityQuery,
    ownLeavesQuery,
  ];
}
