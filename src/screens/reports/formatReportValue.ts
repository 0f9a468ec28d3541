import type { ReportColumn } from '../../services/reports';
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
  if (typeof value === 'string') return value;
  if (type === 'hours') return formatHours(value);
  if (type === 'percentage') return formatPercentage(value);
  return type === 'currency' ? formatCurrency(value) : formatNumber(value);
}
