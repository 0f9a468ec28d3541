import type { MemberContext } from '../../context.ts';
import { sumBy } from '../../tables/aggregates.ts';
import type { Column } from '../../tables/table.ts';
import { getToday } from '../../time/today.ts';
import { getPpeItem, listPpeEvents } from '../ppe/service.ts';
import { PPE_TYPE_NAMES } from '../ppe/typeNames.ts';
import { buildEventRow, buildInspectionRow } from './ppeHistoryRows.ts';
import { selectPpeInspections } from './ppeQueries.ts';
import type { ReportRequest, Translate } from './request.ts';
import type { ReportContent } from './schemas.ts';
import { listPpeStatuses } from './statuses.ts';

function listColumns(translate: Translate): Column[] {
  return [
    { key: 'event', type: 'text', label: translate('Événement', 'Event') },
    { key: 'date', type: 'date', label: 'Date' },
    {
      key: 'result',
      type: 'status',
      label: translate('Résultat', 'Result'),
      statuses: [
        { value: 'fail', tone: 'error', label: translate('Non conforme', 'Fail') },
        { value: 'deficiency', tone: 'warning', label: translate('Anomalie', 'Deficiency') },
        { value: 'pass', tone: 'success', label: translate('Conforme', 'Pass') },
      ],
    },
    { key: 'details', type: 'text', label: translate('Détails', 'Details') },
    { key: 'performedBy', type: 'text', label: translate('Par', 'By') },
    { key: 'cost', type: 'currency', label: translate('Coût', 'Cost') },
  ];
}

/** Everything that happened to one item since its manufacture, whatever the requested period. */
export async function buildPpeHistoryReport(
  context: MemberContext,
  itemId: string,
  { language, translate }: ReportRequest,
): Promise<ReportContent> {
  const item = await getPpeItem(context, itemId);
  const events = await listPpeEvents(context, itemId);
  const inspections = await selectPpeInspections(context.db, itemId);
  const name = `${PPE_TYPE_NAMES[item.type][language]} ${item.serial}`;
  const status = listPpeStatuses(translate).find(({ value }) => value === item.status);

  return {
    title: translate('Historique d’un EPI', 'PPE item history'),
    from: item.manufactureDate,
    to: getToday(context),
    scopeName: [name, item.manufacturer, item.model, item.size].filter(Boolean).join(' · '),
    figures: [
      {
        label: translate('État', 'Status'),
        type: 'text',
        value: status?.label ?? null,
        detail: item.memberName ?? undefined,
      },
      {
        label: translate('Fabrication', 'Manufactured'),
        type: 'date',
        value: item.manufactureDate,
      },
      {
        label: translate('Dernière inspection avancée', 'Last advanced inspection'),
        type: 'date',
        value: item.lastAdvancedInspection,
      },
      { label: translate('Retrait', 'Retirement'), type: 'date', value: item.retirementDate },
    ],
    columns: listColumns(translate),
    highlightedKey: 'date',
    sort: { key: 'date', isDescending: true },
    rows: [
      ...events.map(event => buildEventRow(event, translate)),
      ...inspections.map(inspection => buildInspectionRow(inspection, translate)),
    ],
    totals: { cost: sumBy(events, event => event.cost ?? 0) },
  };
}
