import type { MemberContext } from '../../context.ts';
import { groupBy, sumBy } from '../../tables/aggregates.ts';
import type { Column } from '../../tables/table.ts';
import { resolveDateRange, resolveInstant } from '../../time/zonedTime.ts';
import { listActivityMinutes, sumActivityHours } from '../activities/service.ts';
import { summarizeHours, type HoursSummary } from '../assignments/totals.ts';
import { dividePeriod } from './buckets.ts';
import { selectAssignmentGroups, selectHoursMembers } from './hoursQueries.ts';
import { listMemberColumns } from './memberColumns.ts';
import { buildMemberHoursTable } from './memberHoursTable.ts';
import { formatCount, type ReportRequest, type Translate } from './request.ts';
import type { ReportContent, ReportFigure } from './schemas.ts';

function listColumns(translate: Translate): Column[] {
  return [
    ...listMemberColumns(translate),
    { key: 'stationHours', type: 'hours', label: translate('En caserne', 'In station') },
    { key: 'onCallHours', type: 'hours', label: translate('Garde externe', 'On call') },
    { key: 'hoursWorked', type: 'hours', label: 'Total' },
    { key: 'workedCount', type: 'number', label: translate('Quarts travaillés', 'Shifts worked') },
    { key: 'absentCount', type: 'number', label: 'Absences' },
    { key: 'attendanceRate', type: 'percentage', label: translate('Présence', 'Attendance') },
    { key: 'trainingHours', type: 'hours', label: translate('Formation', 'Training') },
    { key: 'incidentHours', type: 'hours', label: translate('Interventions', 'Incidents') },
    { key: 'otherActivityHours', type: 'hours', label: translate('Activités', 'Activities') },
  ];
}

function listFigures(totals: HoursSummary, { language, translate }: ReportRequest): ReportFigure[] {
  const formatAssignmentCount = (count: number): string =>
    formatCount(count, language, {
      fr: ['affectation', 'affectations'],
      en: ['assignment', 'assignments'],
    });
  return [
    {
      label: translate('Total des heures', 'Total hours'),
      type: 'hours',
      value: totals.hoursWorked,
      detail: formatAssignmentCount(totals.workedCount),
    },
    {
      label: translate('En caserne', 'In station'),
      type: 'hours',
      value: totals.stationHours,
      detail: formatAssignmentCount(totals.workedCount - totals.onCallCount),
    },
    {
      label: translate('Garde externe', 'On call'),
      type: 'hours',
      value: totals.onCallHours,
      detail: formatAssignmentCount(totals.onCallCount),
    },
    {
      label: translate('Taux de présence', 'Attendance rate'),
      type: 'percentage',
      value: totals.attendanceRate,
      detail: formatCount(totals.absentCount, language, {
        fr: ['absence', 'absences'],
        en: ['absence', 'absences'],
      }),
    },
  ];
}

export async function buildHoursReport(
  context: MemberContext,
  request: ReportRequest,
): Promise<ReportContent> {
  const { from, to, stationId, memberId, translate } = request;
  const { db, actor, department } = context;
  const { timeZone, weekStartDay } = department;
  const scope = { actor, stationId, memberId };
  const { buckets, unitName } = dividePeriod(request, weekStartDay);
  const bucketStarts = buckets.map(bucket => resolveInstant(`${bucket.from}T00:00`, timeZone));
  const period = resolveDateRange(from, to, timeZone);
  const [activities, groups] = await Promise.all([
    listActivityMinutes(context, scope, period),
    selectAssignmentGroups(db, scope, period, bucketStarts),
  ]);
  const members = await selectHoursMembers(
    db,
    scope,
    request,
    [...groups, ...activities].flatMap(group => group.memberId ?? []),
  );
  const groupsByMember = groupBy(groups, group => group.memberId);
  const activitiesByMember = groupBy(activities, activity => activity.memberId);
  const groupsByBucket = groupBy(groups, group => group.bucketIndex);
  const totals = summarizeHours(groups.filter(group => group.memberId !== null));
  const rowQuery = new URLSearchParams({ from, to, ...(stationId && { stationId }) }).toString();

  return {
    title: translate('Heures et présence', 'Hours and attendance'),
    figures: listFigures(totals, request),
    chart: {
      title: translate(`Heures par ${unitName}`, `Hours by ${unitName}`),
      type: 'hours',
      series: [
        { label: translate('En caserne', 'In station'), color: 'info' },
        { label: translate('Garde externe', 'On call'), color: 'infoSecondary' },
      ],
      bars: buckets.map(({ label }, index) => {
        const { stationHours, onCallHours } = summarizeHours(groupsByBucket.get(index));
        return { label, values: [stationHours, onCallHours] };
      }),
    },
    columns: listColumns(translate),
    highlightedKey: 'hoursWorked',
    sort: { key: 'hoursWorked', isDescending: true },
    rows: members.map(member => ({
      memberId: member.id,
      ...member,
      ...summarizeHours(groupsByMember.get(member.id)),
      ...sumActivityHours(activitiesByMember.get(member.id)),
      path: `/reports/hours/${member.id}?${rowQuery}`,
    })),
    totals: {
      ...totals,
      ...sumActivityHours(activities),
      trainingHours: sumBy(members, member => member.trainingHours),
    },
    ...(memberId && (await buildMemberHoursTable(context, memberId, request))),
  };
}
