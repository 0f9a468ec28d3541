import { Text } from '../../../components/common/Text';
import type { TableColumn } from '../../../components/table/columns';
import { HOURS_CATEGORIES } from '../../../constants/payroll';
import { i18n } from '../../../i18n';
import type { TimesheetSummary, TimesheetTotals } from '../../../services/timesheets';
import { formatHours } from '../../../utils/numberFormat';
import { TimesheetStatusBadge } from './TimesheetStatusBadge';

/** The total row has no status. */
export type OverviewRow = Pick<TimesheetSummary, 'id' | 'displayName' | 'totals'> &
  Partial<TimesheetSummary>;

function buildHoursColumn(key: keyof TimesheetTotals): TableColumn<OverviewRow> {
  return {
    key,
    label: i18n.t(`timesheets.categories.${key}`),
    isNumeric: true,
    flex: 1,
    // A card omits a column whose value is null.
    getSortValue: ({ totals }) => totals[key] || null,
    renderCell: ({ totals }) => (
      <Text variant={key === 'totalHours' ? 'bodyStrong' : 'secondary'} color="onSurface">
        {totals[key] === 0 ? '—' : formatHours(totals[key])}
      </Text>
    ),
  };
}

export function buildOverviewColumns(): TableColumn<OverviewRow>[] {
  return [
    {
      key: 'displayName',
      label: i18n.t('timesheets.member'),
      isNumeric: false,
      flex: 1.9,
      getSortValue: row => row.displayName,
      renderCell: row => <Text variant="bodyStrong">{row.displayName}</Text>,
    },
    {
      key: 'status',
      label: i18n.t('timesheets.status'),
      isNumeric: false,
      flex: 1.4,
      getSortValue: row => row.status ?? null,
      renderCell: row => row.status && <TimesheetStatusBadge status={row.status} />,
    },
    ...HOURS_CATEGORIES.map(buildHoursColumn),
    buildHoursColumn('totalHours'),
  ];
}
