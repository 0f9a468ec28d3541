import type { MemberContext } from '../../context.ts';
import { countBy, groupBy, sumBy } from '../../tables/aggregates.ts';
import type { Column, ColumnStatus } from '../../tables/table.ts';
import type { Asset } from '../assets/schemas.ts';
import { findAssets } from '../assets/service.ts';
import type { Station } from '../stations/schemas.ts';
import { listStations } from '../stations/service.ts';
import {
  selectInspectionCountsByTarget,
  selectMaintenanceTotalsByAsset,
} from './equipmentQueries.ts';
import { formatCount, formatFraction, type ReportRequest, type Translate } from './request.ts';
import type { ReportChart, ReportContent } from './schemas.ts';

function listDueStatuses(translate: Translate): ColumnStatus[] {
  return [
    { value: 'overdue', tone: 'error', label: translate('En retard', 'Overdue') },
    { value: 'due_soon', tone: 'warning', label: translate('Bientôt dû', 'Due soon') },
    { value: 'unscheduled', tone: 'neutral', label: translate('À planifier', 'To schedule') },
    { value: 'current', tone: 'success', label: translate('À jour', 'Up to date') },
    { value: 'archived', tone: 'neutral', label: translate('Archivé', 'Archived') },
  ];
}

function listColumns(translate: Translate): Column[] {
  return [
    {
      key: 'name',
      type: 'text',
      label: translate('Véhicule ou équipement', 'Vehicle or equipment'),
    },
    { key: 'stationName', type: 'text', label: translate('Caserne', 'Station') },
    {
      key: 'status',
      type: 'status',
      label: translate('État', 'Status'),
      statuses: [
        {
          value: 'out_of_service',
          tone: 'error',
          label: translate('Hors service', 'Out of service'),
        },
        { value: 'in_service', tone: 'success', label: translate('En service', 'In service') },
      ],
    },
    {
      key: 'dueStatus',
      type: 'status',
      label: translate('Entretien', 'Maintenance'),
      statuses: listDueStatuses(translate),
    },
    { key: 'nextDue', type: 'date', label: translate('Échéance', 'Due') },
    { key: 'inspectionCount', type: 'number', label: 'Inspections' },
    { key: 'maintenanceCount', type: 'number', label: translate('Travaux', 'Jobs') },
    { key: 'cost', type: 'currency', label: translate('Coût', 'Cost') },
  ];
}

function buildChart(assets: Asset[], stations: Station[], request: ReportRequest): ReportChart {
  const { translate } = request;
  const assetsByStation = groupBy(
    assets.filter(asset => asset.dueStatus !== 'unscheduled'),
    asset => asset.stationId,
  );
  return {
    title: translate('Entretien à jour par caserne', 'Maintenance up to date by station'),
    type: 'number',
    series: [
      { label: translate('À jour', 'Up to date'), color: 'info' },
      { label: translate('Bientôt dû', 'Due soon'), color: 'infoSecondary' },
      { label: translate('En retard', 'Overdue'), color: 'error' },
    ],
    bars: stations.flatMap(station => {
      const scheduled = assetsByStation.get(station.id);
      if (!scheduled) return [];
      const countStatus = (status: Asset['dueStatus']): number =>
        countBy(scheduled, asset => asset.dueStatus === status);
      return {
        label: station.name,
        values: [countStatus('current'), countStatus('due_soon'), countStatus('overdue')],
        valueText: formatFraction(
          scheduled.length - countStatus('overdue'),
          scheduled.length,
          request,
        ),
      };
    }),
  };
}

/** Counts and costs cover the period. Statuses and due dates are today's. */
export async function buildMaintenanceReport(
  context: MemberContext,
  request: ReportRequest,
): Promise<ReportContent> {
  const { stationId, language, translate } = request;
  const stations = await listStations(context);
  const assets = await findAssets(context, { stationId });
  const maintenanceTotals = await selectMaintenanceTotalsByAsset(context.db, request);
  const inspectionCounts = await selectInspectionCountsByTarget(context.db, ['asset'], request);
  const archivedAssets = (await findAssets(context, { stationId, archived: true })).filter(
    ({ id }) => maintenanceTotals.has(id) || inspectionCounts.has(id),
  );

  const rows = [...assets, ...archivedAssets].map(asset => ({
    id: asset.id,
    path: `/assets/${asset.id}`,
    name: asset.name,
    stationName: stations.find(station => station.id === asset.stationId)?.name ?? null,
    ...(asset.archived
      ? { status: null, dueStatus: 'archived', nextDue: null }
      : { status: asset.status, dueStatus: asset.dueStatus, nextDue: asset.nextDue }),
    inspectionCount: inspectionCounts.get(asset.id) ?? 0,
    ...(maintenanceTotals.get(asset.id) ?? { maintenanceCount: 0, cost: 0 }),
  }));
  const totals = {
    overdueCount: countBy(assets, asset => asset.dueStatus === 'overdue'),
    outOfServiceCount: countBy(assets, asset => asset.status === 'out_of_service'),
    inspectionCount: sumBy(rows, row => row.inspectionCount),
    maintenanceCount: sumBy(rows, row => row.maintenanceCount),
    cost: sumBy(rows, row => row.cost),
  };
  const today = translate('Aujourd’hui', 'Today');

  return {
    title: translate('Entretien', 'Maintenance'),
    figures: [
      {
        label: translate('Entretien en retard', 'Maintenance overdue'),
        type: 'number',
        value: totals.overdueCount,
        detail: today,
      },
      {
        label: translate('Hors service', 'Out of service'),
        type: 'number',
        value: totals.outOfServiceCount,
        detail: today,
      },
      {
        label: 'Inspections',
        type: 'number',
        value: totals.inspectionCount,
        detail: translate('Durant la période', 'In the period'),
      },
      {
        label: translate('Coût des travaux', 'Cost of work'),
        type: 'currency',
        value: totals.cost,
        detail: formatCount(totals.maintenanceCount, language, {
          fr: ['entretien', 'entretiens'],
          en: ['job', 'jobs'],
        }),
      },
    ],
    chart: buildChart(assets, stations, request),
    columns: listColumns(translate),
    highlightedKey: 'dueStatus',
    sort: { key: 'dueStatus', isDescending: false },
    rows,
    totals,
  };
}
