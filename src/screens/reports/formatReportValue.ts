import type { ReportColumn } from '../../services/reports';
import { formatShortDate } from '../../utils/dateFormat';
import {
  formatCurrency,
  formatHours,
  formatNumber,
  formatPercentage,
} from '../../utils/numberFormat';

export function formatReportValue(
  type: ReportColumn['type'],
  value: string | number | null,
): string {
  if (value === null) return '—';
  // The total row has its label in the first column, which can be a date column.
  if (typeof value === 'string')
    return type === 'date' && /^\d/.test(value) ? formatShortDate(value) : value;
  if (type === 'hours') return formatHours(value);
  if (type === 'percentage') return formatPercentage(value);
  return type === 'currency' ? formatCurrency(value) : formatNumber(value);
}
