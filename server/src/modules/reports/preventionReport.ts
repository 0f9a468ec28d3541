import type { MemberContext } from '../../context.ts';
import { calculateRate, countBy, sumBy } from '../../tables/aggregates.ts';
import type { Column } from '../../tables/table.ts';
import { RISK_LEVEL_NAMES } from '../buildings/riskLevelNames.ts';
import { formatWaterPointName } from '../waterPoints/messages.ts';
import { selectPreventionSites, type PreventionSite } from './preventionQueries.ts';
import { formatFraction, type ReportRequest, type Translate } from './request.ts';
import type { ReportChart, ReportContent, ReportFigure } from './schemas.ts';

const RISK_LEVELS = ['very_high', 'high', 'medium', 'low'] as const;

function getCategoryLabels({
  language,
}: ReportRequest): Record<PreventionSite['category'], string> {
  return {
    very_high: RISK_LEVEL_NAMES.very_high[language],
    high: RISK_LEVEL_NAMES.high[language],
    medium: RISK_LEVEL_NAMES.medium[language],
    low: RISK_LEVEL_NAMES.low[language],
    dry_hydrant: formatWaterPointName({ kind: 'dry_hydrant', number: '' }, language),
    hydrant: formatWaterPointName({ kind: 'hydrant', number: '' }, language),
    pond: formatWaterPointName({ kind: 'pond', number: '' }, language),
    tank: formatWaterPointName({ kind: 'tank', number: '' }, language),
  };
}

function countProgress(sites: PreventionSite[]): { inspectedCount: number; requiredCount: number } {
  return {
    inspectedCount: countBy(sites, site => site.progress === 'inspected'),
    requiredCount: countBy(sites, site => site.progress !== 'current'),
  };
}

function listColumns(translate: Translate): Column[] {
  return [
    { key: 'name', type: 'text', label: translate('Lieu', 'Site') },
    { key: 'category', type: 'text', label: translate('Catégorie', 'Category') },
    {
      key: 'progress',
      type: 'status',
      label: 'Inspection',
      statuses: [
        { value: 'due', tone: 'warning', label: translate('À faire', 'Due') },
        { value: 'inspected', tone: 'success', label: translate('Faite', 'Done') },
        { value: 'current', tone: 'neutral', label: translate('Non requise', 'Not due') },
      ],
    },
    { key: 'lastInspection', type: 'date', label: translate('Dernière', 'Last') },
    { key: 'nextInspection', type: 'date', label: translate('Échéance', 'Next') },
    {
      key: 'waterStatus',
      type: 'status',
      label: translate('État du point d’eau', 'Water point status'),
      statuses: [
        {
          value: 'out_of_service',
          tone: 'error',
          label: translate('Hors service', 'Out of service'),
        },
        { value: 'restricted', tone: 'warning', label: translate('Restreint', 'Restricted') },
        { value: 'usable', tone: 'success', label: translate('Utilisable', 'Usable') },
      ],
    },
    {
      key: 'openDeficiencyCount',
      type: 'number',
      label: translate('Anomalies ouvertes', 'Open deficiencies'),
    },
  ];
}

function buildChart(sites: PreventionSite[], request: ReportRequest): ReportChart {
  const { translate } = request;
  const labels = getCategoryLabels(request);
  const groups = [
    ...RISK_LEVELS.map(level => ({
      label: labels[level],
      ...countProgress(sites.filter(site => site.category === level)),
    })),
    {
      label: translate('Points d’eau', 'Water points'),
      ...countProgress(sites.filter(site => site.waterStatus)),
    },
  ];
  return {
    title: translate('Inspections faites et à faire', 'Inspections done and due'),
    type: 'number',
    series: [
      { label: translate('Faites', 'Done'), color: 'info' },
      { label: translate('À faire', 'Due'), color: 'infoSecondary' },
    ],
    bars: groups.map(({ label, inspectedCount, requiredCount }) => ({
      label,
      values: [inspectedCount, requiredCount - inspectedCount],
      valueText: formatFraction(inspectedCount, requiredCount, request),
    })),
  };
}

export async function buildPreventionReport(
  { db }: MemberContext,
  request: ReportRequest,
): Promise<ReportContent> {
  const { translate } = request;
  const labels = getCategoryLabels(request);
  const sites = await selectPreventionSites(db, request);
  const totals = {
    ...countProgress(sites.filter(site => !site.waterStatus)),
    openDeficiencyCount: sumBy(sites, site => site.openDeficiencyCount),
    waterPointCount: countBy(sites, site => site.waterStatus !== null),
    usableCount: countBy(sites, site => site.waterStatus === 'usable'),
  };
  const buildRateFigure = (label: string, count: number, total: number): ReportFigure => ({
    label,
    type: 'percentage',
    value: calculateRate(count, total),
    detail: formatFraction(count, total, request),
  });

  return {
    title: translate('Prévention', 'Prevention'),
    figures: [
      buildRateFigure(
        translate('Bâtiments inspectés', 'Buildings inspected'),
        totals.inspectedCount,
        totals.requiredCount,
      ),
      {
        label: translate('Bâtiments à inspecter', 'Buildings due'),
        type: 'number',
        value: totals.requiredCount - totals.inspectedCount,
        detail: translate('En fin de période', 'At the period’s end'),
      },
      {
        label: translate('Anomalies ouvertes', 'Open deficiencies'),
        type: 'number',
        value: totals.openDeficiencyCount,
        detail: translate('Aujourd’hui', 'Today'),
      },
      buildRateFigure(
        translate('Points d’eau utilisables', 'Usable water points'),
        totals.usableCount,
        totals.waterPointCount,
      ),
    ],
    chart: buildChart(sites, request),
    columns: listColumns(translate),
    highlightedKey: 'progress',
    sort: { key: 'progress', isDescending: false },
    rows: sites.map(site => ({
      id: site.id,
      path: site.waterStatus ? `/water-points/${site.id}` : `/buildings/${site.id}`,
      name: site.name || labels[site.category],
      category: labels[site.category],
      progress: site.progress,
      lastInspection: site.lastInspection,
      nextInspection: site.nextInspection,
      waterStatus: site.waterStatus,
      openDeficiencyCount: site.openDeficiencyCount,
    })),
    totals,
  };
}
