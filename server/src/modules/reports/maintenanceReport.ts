import type { MemberContext } from '../../context.ts';
import { countBy, sumBy } from '../../tables/aggregates.ts';
import type { Column } from '../../tables/table.ts';
import { findAssets } from '../assets/service.ts';
import { listStations } from '../stations/service.ts';
import {
  selectInspectionCountsByTarget,
  selectMaintenanceTotalsByAsset,
} from './equipmentQueries.ts';
import { formatCount, type ReportRequest, type Translate } from './request.ts';
import type { ReportContent } from './schemas.ts';
import { buildDueStatusChart, listDueStatuses } from './statuses.ts';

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
      ? { status: null, dueStatus: 'withdrawn', nextDue: null }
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
  const chartGroups = stations.map(station => ({
    label: station.name,
    dueStatuses: assets
      .filter(asset => asset.stationId === station.id && asset.dueStatus !== 'unscheduled')
      .map(asset => asset.dueStatus),
  }));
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
    chart: buildDueStatusChart(
      translate('Entretien à jour par caserne', 'Maintenance up to date by station'),
      chartGroups,
      request,
    ),
    columns: listColumns(translate),
    highlightedKey: 'dueStatus',
    sort: { key: 'dueStatus', isDescending: false },
    rows,
    totals,
  };
}
