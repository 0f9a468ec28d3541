import type { ReactNode } from 'react';
import type { IconName } from '../../../components/common/Icon';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { Text } from '../../../components/common/Text';
import type { TableColumn } from '../../../components/table/columns';
import type { Tone } from '../../../constants/colors';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import type { Report, ReportColumn, ReportRow } from '../../../services/reports';
import { formatReportValue } from '../formatReportValue';

const TONE_ICONS: Record<Tone, IconName> = {
  success: 'check',
  warning: 'clock-alert-outline',
  error: 'alert-outline',
  neutral: 'minus-circle-outline',
  info: 'information-outline',
};

const COLUMN_FLEX: Record<ReportColumn['type'], number> = {
  text: 1.5,
  status: 1.5,
  date: 1.2,
  number: 1,
  hours: 1,
  percentage: 1,
  currency: 1.1,
};

interface ReportCellProps {
  column: ReportColumn;
  value: ReportRow[string] | undefined;
  isStrong: boolean;
}

function ReportCell({ column, value, isStrong }: ReportCellProps): ReactNode {
  const strongVariant = useLayoutSize() === 'expanded' ? 'secondaryStrong' : 'bodyStrong';
  if (value === undefined) return null;
  const status = column.statuses?.find(candidate => candidate.value === value);
  if (status)
    return <StatusBadge tone={status.tone} icon={TONE_ICONS[status.tone]} label={status.label} />;
  return (
    <Text
      variant={isStrong ? strongVariant : 'secondary'}
      color={isStrong || column.type !== 'text' ? 'onSurface' : undefined}
    >
      {formatReportValue(column.type, value)}
    </Text>
  );
}

export function buildTableColumns(
  { columns, highlightedKey }: Report,
  totalRow: ReportRow,
): TableColumn<ReportRow>[] {
  return columns.map((column, index) => ({
    key: column.key,
    label: column.label,
    isNumeric: !['text', 'status', 'date'].includes(column.type),
    flex: index === 0 ? 2 : COLUMN_FLEX[column.type],
    // The server lists statuses from the most urgent to the least.
    getSortValue: row => {
      const value = row[column.key] ?? null;
      return value !== null && column.statuses
        ? column.statuses.findIndex(status => status.value === value)
        : value;
    },
    renderCell: row => (
      <ReportCell
        column={column}
        value={row[column.key]}
        isStrong={index === 0 || column.key === highlightedKey || row === totalRow}
      />
    ),
  }));
}
