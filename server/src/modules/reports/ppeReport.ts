import type { MemberContext } from '../../context.ts';
import { calculateRate, countBy, sumBy } from '../../tables/aggregates.ts';
import type { Column } from '../../tables/table.ts';
import { canManageItem } from '../ppe/permissions.ts';
import { findPpeItems } from '../ppe/service.ts';
import { PPE_TYPE_NAMES } from '../ppe/typeNames.ts';
import { buildPpeHistoryReport } from './ppeHistoryReport.ts';
import { selectCareTotalsByItem } from './ppeQueries.ts';
import { formatCount, formatFraction, type ReportRequest, type Translate } from './request.ts';
import type { ReportContent } from './schemas.ts';
import { buildDueStatusChart, listDueStatuses, listPpeStatuses } from './statuses.ts';

function listColumns(translate: Translate): Column[] {
  return [
    { key: 'name', type: 'text', label: translate('Pièce', 'Item') },
    { key: 'memberName', type: 'text', label: translate('Attribuée à', 'Issued to') },
    {
      key: 'status',
      type: 'status',
      label: translate('État', 'Status'),
      statuses: listPpeStatuses(translate),
    },
    {
      key: 'inspectionStatus',
      type: 'status',
      label: translate('Inspection avancée', 'Advanced inspection'),
      statuses: listDueStatuses(translate),
    },
    { key: 'nextAdvancedInspection', type: 'date', label: translate('Échéance', 'Due') },
    { key: 'lastCleaning', type: 'date', label: translate('Dernier nettoyage', 'Last cleaning') },
    { key: 'retirementDate', type: 'date', label: translate('Retrait', 'Retirement') },
    { key: 'cost', type: 'currency', label: translate('Coût', 'Cost') },
  ];
}

/** Counts and costs cover the period. Statuses and due dates are today's. */
export async function buildPpeReport(
  context: MemberContext,
  request: ReportRequest,
): Promise<ReportContent> {
  const { stationId, itemId, language, translate } = request;
  if (itemId) return buildPpeHistoryReport(context, itemId, request);

  const [stationItems, careTotals] = await Promise.all([
    findPpeItems(context, { stationId }),
    selectCareTotalsByItem(context.db, request),
  ]);
  const items = stationItems.filter(
    item =>
      canManageItem(context.actor, item) &&
      (item.status !== 'retired' || item.memberId !== null || careTotals.has(item.id)),
  );
  const activeItems = items.filter(item => item.status !== 'retired');
  const totals = {
    itemCount: activeItems.length,
    inspectedCount: countBy(activeItems, item => item.inspectionStatus !== 'overdue'),
    repairCount: countBy(activeItems, item => item.status === 'repair'),
    retiringCount: countBy(items, item => item.retirementStatus !== 'current'),
    cleaningCount: sumBy(items, item => careTotals.get(item.id)?.cleaningCount ?? 0),
    cost: sumBy(items, item => careTotals.get(item.id)?.cost ?? 0),
  };
  const chartGroups = Object.entries(PPE_TYPE_NAMES).map(([type, names]) => ({
    label: names[language],
    dueStatuses: activeItems.filter(item => item.type === type).map(item => item.inspectionStatus),
  }));

  return {
    title: translate('Équipement de protection', 'Protective equipment'),
    figures: [
      {
        label: translate('Inspections à jour', 'Inspections up to date'),
        type: 'percentage',
        value: calculateRate(totals.inspectedCount, totals.itemCount),
        detail: formatFraction(totals.inspectedCount, totals.itemCount, request),
      },
      {
        label: translate('En réparation', 'In repair'),
        type: 'number',
        value: totals.repairCount,
        detail: translate('Aujourd’hui', 'Today'),
      },
      {
        label: translate('À remplacer', 'To replace'),
        type: 'number',
        value: totals.retiringCount,
        detail: translate('Retrait proche ou passé', 'Retirement near or past'),
      },
      {
        label: translate('Coût d’entretien', 'Cost of care'),
        type: 'currency',
        value: totals.cost,
        detail: formatCount(totals.cleaningCount, language, {
          fr: ['nettoyage', 'nettoyages'],
          en: ['cleaning', 'cleanings'],
        }),
      },
    ],
    chart: buildDueStatusChart(
      translate('Inspections avancées à jour', 'Advanced inspections up to date'),
      chartGroups,
      request,
    ),
    columns: listColumns(translate),
    highlightedKey: 'inspectionStatus',
    sort: { key: 'inspectionStatus', isDescending: false },
    rows: items.map(item => ({
      id: item.id,
      path: `/ppe/${item.id}`,
      name: `${PPE_TYPE_NAMES[item.type][language]} ${item.serial}`,
      memberName: item.memberName,
      status: item.status,
      inspectionStatus: item.status === 'retired' ? 'withdrawn' : item.inspectionStatus,
      nextAdvancedInspection: item.status === 'retired' ? null : item.nextAdvancedInspection,
      lastCleaning: item.lastCleaning,
      retirementDate: item.retirementDate,
      cost: careTotals.get(item.id)?.cost ?? 0,
    })),
    totals,
  };
}
