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

const CHARACTER_COUNTS = { minimum: 11, date: 14, status: 16, maximum: 24 };

function estimateCharacterCount({ key, type }: ReportColumn, rows: ReportRow[]): number {
  if (type === 'status' || type === 'date') return CHARACTER_COUNTS[type];
  if (type !== 'text') return CHARACTER_COUNTS.minimum;
  const maxLength = rows.reduce(
    (max, row) => Math.max(max, String(row[key]).length),
    CHARACTER_COUNTS.minimum,
  );
  return Math.min(maxLength, CHARACTER_COUNTS.maximum);
}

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
  { columns, rows, highlightedKey }: Report,
  totalRow: ReportRow,
): TableColumn<ReportRow>[] {
  return columns.map((column, index) => ({
    key: column.key,
    label: column.label,
    isNumeric: !['text', 'status', 'date'].includes(column.type),
    flex: estimateCharacterCount(column, rows),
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
