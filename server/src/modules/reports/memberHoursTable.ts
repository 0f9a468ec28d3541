import type { MemberContext } from '../../context.ts';
import type { Column } from '../../tables/table.ts';
import { convertMinutesToHours } from '../../time/duration.ts';
import { formatTime } from '../../time/formatting.ts';
import { resolveDateRange, toCalendarDate, toLocalDateTime } from '../../time/zonedTime.ts';
import { assertCanViewPrivateRecords } from '../auth/permissions.ts';
import { getMember } from '../members/service.ts';
import { getStation } from '../stations/service.ts';
import { selectMemberAssignments } from './hoursQueries.ts';
import type { ReportRequest, Translate } from './request.ts';
import type { ReportContent } from './schemas.ts';

function listColumns(translate: Translate): Column[] {
  return [
    { key: 'date', type: 'date', label: 'Date' },
    { key: 'time', type: 'text', label: translate('Quart', 'Shift') },
    { key: 'stationName', type: 'text', label: translate('Caserne', 'Station') },
    { key: 'type', type: 'text', label: 'Type' },
    {
      key: 'status',
      type: 'status',
      label: translate('Présence', 'Attendance'),
      statuses: [
        { value: 'absent', tone: 'error', label: translate('Absence', 'Absent') },
        { value: 'worked', tone: 'success', label: translate('Travaillé', 'Worked') },
      ],
    },
    { key: 'hoursWorked', type: 'hours', label: translate('Heures', 'Hours') },
  ];
}

/** The assignments behind one member's row of the hours report. */
export async function buildMemberHoursTable(
  context: MemberContext,
  memberId: string,
  { from, to, stationId, language, translate }: ReportRequest,
): Promise<Pick<ReportContent, 'scopeName' | 'columns' | 'sort' | 'rows'>> {
  const member = await getMember(context, memberId);
  assertCanViewPrivateRecords(context.actor, member);
  const { timeZone } = context.department;
  const assignments = await selectMemberAssignments(
    context.db,
    { actor: context.actor, stationId, memberId },
    resolveDateRange(from, to, timeZone),
  );
  const formatLocalTime = (instant: Date): string =>
    formatTime(toLocalDateTime(instant, timeZone), language);

  return {
    scopeName: stationId
      ? `${member.displayName} · ${(await getStation(context, stationId)).name}`
      : member.displayName,
    columns: listColumns(translate),
    sort: { key: 'date', isDescending: false },
    rows: assignments.map(
      ({ id, shiftId, start, end, type, status, stationName, workedMinutes }) => ({
        id,
        path: `/shifts/${shiftId}`,
        date: toCalendarDate(start, timeZone),
        time: [start, end].map(formatLocalTime).join(translate(' à ', ' to ')),
        stationName,
        type:
          type === 'shift'
            ? translate('En caserne', 'In station')
            : translate('Garde externe', 'On call'),
        status,
        hoursWorked: convertMinutesToHours(workedMinutes),
      }),
    ),
  };
}
