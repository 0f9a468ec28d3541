import type { MemberContext } from '../../context.ts';
import { calculateRate, countBy, groupBy } from '../../tables/aggregates.ts';
import type { Column } from '../../tables/table.ts';
import { formatDate } from '../../time/formatting.ts';
import { EXPIRY_WARNING_DAYS } from '../certifications/expiry.ts';
import type { MatrixCell, MatrixRow } from '../training/complianceSchemas.ts';
import { findMatrixRows } from '../training/complianceService.ts';
import type { Course } from '../training/courseSchemas.ts';
import { listCourses } from '../training/courseService.ts';
import { listMemberColumns } from './memberColumns.ts';
import { formatCount, formatFraction, type ReportRequest, type Translate } from './request.ts';
import type { ReportChart, ReportContent, ReportRow } from './schemas.ts';

type RequirementCounts = Record<
  'requiredCount' | 'expiringCount' | 'expiredCount' | 'missingCount',
  number
>;

function listRequirements(member: MatrixRow): MatrixCell[] {
  return member.cells.filter(cell => cell.isRequired);
}

function countRequirements(cells: MatrixCell[]): RequirementCounts {
  return {
    requiredCount: cells.length,
    expiringCount: countBy(cells, cell => cell.status === 'expiring'),
    expiredCount: countBy(cells, cell => cell.status === 'expired'),
    missingCount: countBy(cells, cell => cell.status === 'missing'),
  };
}

function listColumns(translate: Translate): Column[] {
  return [
    ...listMemberColumns(translate),
    {
      key: 'status',
      type: 'status',
      label: translate('État', 'Status'),
      statuses: [
        {
          value: 'non_compliant',
          tone: 'error',
          label: translate('Non conforme', 'Not compliant'),
        },
        { value: 'compliant', tone: 'success', label: translate('Conforme', 'Compliant') },
      ],
    },
    { key: 'dueCourses', type: 'text', label: translate('Cours à suivre', 'Courses to take') },
    { key: 'requiredCount', type: 'number', label: translate('Cours exigés', 'Required') },
    { key: 'expiringCount', type: 'number', label: translate('À renouveler', 'Expiring') },
    { key: 'expiredCount', type: 'number', label: translate('Expirés', 'Expired') },
    { key: 'missingCount', type: 'number', label: translate('Manquants', 'Missing') },
  ];
}

function buildChart(
  courses: Course[],
  requirements: MatrixCell[],
  request: ReportRequest,
): ReportChart {
  const { translate } = request;
  const cellsByCourse = groupBy(requirements, cell => cell.courseId);
  return {
    title: translate('Membres à jour par cours', 'Members up to date by course'),
    type: 'number',
    series: [
      { label: translate('Valide', 'Valid'), color: 'info' },
      { label: translate('À renouveler', 'Expiring'), color: 'infoSecondary' },
      { label: translate('Expiré ou manquant', 'Expired or missing'), color: 'error' },
    ],
    bars: courses.flatMap(course => {
      const cells = cellsByCourse.get(course.id);
      if (!cells) return [];
      const { requiredCount, expiringCount, expiredCount, missingCount } = countRequirements(cells);
      const metCount = requiredCount - expiredCount - missingCount;
      return {
        label: course.name,
        values: [metCount - expiringCount, expiringCount, requiredCount - metCount],
        valueText: formatFraction(metCount, requiredCount, request),
      };
    }),
  };
}

function buildRow(member: MatrixRow, courses: Course[]): ReportRow {
  const { id, displayName, rank, isCompliant } = member;
  const cells = listRequirements(member);
  const dueCourses = courses.filter(course =>
    cells.some(cell => cell.courseId === course.id && cell.status !== 'valid'),
  );
  return {
    id,
    path: `/members/${id}/training`,
    displayName,
    rank,
    status: isCompliant ? 'compliant' : 'non_compliant',
    dueCourses: dueCourses.map(course => course.name).join(', ') || null,
    ...countRequirements(cells),
  };
}

export async function buildComplianceReport(
  context: MemberContext,
  request: ReportRequest,
): Promise<ReportContent> {
  const { to, stationId, language, translate } = request;
  const courses = await listCourses(context);
  const members = await findMatrixRows(context, { stationId, date: to });
  const requirements = members.flatMap(listRequirements);
  const counts = countRequirements(requirements);
  const memberCount = members.length;
  const compliantCount = countBy(members, member => member.isCompliant);
  const complianceRate = calculateRate(compliantCount, memberCount);

  return {
    title: translate('Conformité', 'Compliance'),
    figures: [
      {
        label: translate('Taux de conformité', 'Compliance rate'),
        type: 'percentage',
        value: complianceRate,
        detail:
          requirements.length > 0
            ? `${translate('Au', 'On')} ${formatDate(to, language)}`
            : translate('Aucun cours exigé', 'No course required'),
      },
      {
        label: translate('Conformes', 'Compliant'),
        type: 'number',
        value: compliantCount,
        detail: `${translate('Sur', 'Of')} ${formatCount(memberCount, language, { fr: ['membre', 'membres'], en: ['member', 'members'] })}`,
      },
      {
        label: translate('À renouveler', 'Expiring'),
        type: 'number',
        value: counts.expiringCount,
        detail: translate(
          `D’ici ${EXPIRY_WARNING_DAYS} jours`,
          `Within ${EXPIRY_WARNING_DAYS} days`,
        ),
      },
      {
        label: translate('Cours à reprendre', 'Courses overdue'),
        type: 'number',
        value: counts.expiredCount + counts.missingCount,
        detail: translate('Expirés ou manquants', 'Expired or missing'),
      },
    ],
    chart: buildChart(courses, requirements, request),
    columns: listColumns(translate),
    highlightedKey: 'status',
    sort: { key: 'status', isDescending: false },
    rows: members.map(member => buildRow(member, courses)),
    totals: { ...counts, memberCount, compliantCount, complianceRate },
  };
}
