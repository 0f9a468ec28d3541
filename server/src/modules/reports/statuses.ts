import { countBy } from '../../tables/aggregates.ts';
import type { ColumnStatus } from '../../tables/table.ts';
import { formatFraction, type ReportRequest, type Translate } from './request.ts';
import type { ReportChart } from './schemas.ts';

export function listDueStatuses(translate: Translate): ColumnStatus[] {
  return [
    { value: 'overdue', tone: 'error', label: translate('En retard', 'Overdue') },
    { value: 'due_soon', tone: 'warning', label: translate('Bientôt', 'Due soon') },
    { value: 'unscheduled', tone: 'neutral', label: translate('À planifier', 'To schedule') },
    { value: 'current', tone: 'success', label: translate('À jour', 'Up to date') },
    { value: 'withdrawn', tone: 'neutral', label: translate('Sans objet', 'Not applicable') },
  ];
}

export function listPpeStatuses(translate: Translate): ColumnStatus[] {
  return [
    { value: 'repair', tone: 'warning', label: translate('En réparation', 'In repair') },
    { value: 'retired', tone: 'neutral', label: translate('Retiré', 'Retired') },
    { value: 'in_service', tone: 'success', label: translate('En service', 'In service') },
  ];
}

/** One bar per group that has a due status, with the share that is not overdue. */
export function buildDueStatusChart(
  title: string,
  groups: { label: string; dueStatuses: string[] }[],
  request: ReportRequest,
): ReportChart {
  const { translate } = request;
  return {
    title,
    type: 'number',
    series: [
      { label: translate('À jour', 'Up to date'), color: 'info' },
      { label: translate('Bientôt', 'Due soon'), color: 'infoSecondary' },
      { label: translate('En retard', 'Overdue'), color: 'error' },
    ],
    bars: groups
      .filter(group => group.dueStatuses.length > 0)
      .map(({ label, dueStatuses }) => {
        const countStatus = (expected: string): number =>
          countBy(dueStatuses, status => status === expected);
        return {
          label,
          values: ['current', 'due_soon', 'overdue'].map(countStatus),
          valueText: formatFraction(
            dueStatuses.length - countStatus('overdue'),
            dueStatuses.length,
            request,
          ),
        };
      }),
  };
}
