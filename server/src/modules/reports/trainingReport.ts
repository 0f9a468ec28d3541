import type { MemberContext } from '../../context.ts';
import { calculateRate, groupBy, sumBy } from '../../tables/aggregates.ts';
import type { TrainingRecord } from '../training/recordSchemas.ts';
import { findTrainingRecords } from '../training/recordService.ts';
import { formatCount, type ReportRequest } from './request.ts';
import type { ReportContent } from './schemas.ts';

function sumHours(records: TrainingRecord[]): number {
  return sumBy(records, record => record.hours);
}

export async function buildTrainingReport(
  context: MemberContext,
  request: ReportRequest,
): Promise<ReportContent> {
  const { language, translate } = request;
  const records = await findTrainingRecords(context, request);
  const recordsByCourse = groupBy(records, record => record.courseName);
  const memberCount = new Set(records.map(record => record.memberId)).size;
  const hours = sumHours(records);

  return {
    title: translate('Formation', 'Training'),
    figures: [
      {
        label: translate('Heures de formation', 'Training hours'),
        type: 'hours',
        value: hours,
        detail: formatCount(records.length, language, {
          fr: ['présence', 'présences'],
          en: ['completion', 'completions'],
        }),
      },
      { label: translate('Membres formés', 'Members trained'), type: 'number', value: memberCount },
      {
        label: translate('Cours suivis', 'Courses taken'),
        type: 'number',
        value: recordsByCourse.size,
      },
      {
        label: translate('Moyenne', 'Average'),
        type: 'hours',
        value: calculateRate(hours, memberCount),
        detail: translate('Par membre formé', 'Per member trained'),
      },
    ],
    chart: {
      title: translate('Heures par cours', 'Hours by course'),
      type: 'hours',
      series: [{ label: translate('Heures', 'Hours'), color: 'info' }],
      bars: [...recordsByCourse]
        .sort(([, first], [, second]) => sumHours(second) - sumHours(first))
        .map(([label, courseRecords]) => ({ label, values: [sumHours(courseRecords)] })),
    },
    columns: [
      { key: 'memberName', type: 'text', label: translate('Membre', 'Member') },
      { key: 'courseName', type: 'text', label: translate('Cours', 'Course') },
      { key: 'completedOn', type: 'date', label: 'Date' },
      { key: 'hours', type: 'hours', label: translate('Heures', 'Hours') },
    ],
    highlightedKey: 'hours',
    sort: { key: 'completedOn', isDescending: true },
    rows: records.map(record => ({ ...record, path: `/certifications/${record.certificationId}` })),
    totals: { hours, memberCount, recordCount: records.length },
  };
}
