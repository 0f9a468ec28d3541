import type { ReportContent, ReportRow } from './schemas.ts';

/** Applies `sort`, whose column holds numbers, dates or statuses. Ties keep their order. */
export function sortReportRows({ rows, columns, sort }: ReportContent): ReportRow[] {
  const statuses = columns.find(column => column.key === sort.key)?.statuses;
  const getSortValue = (row: ReportRow): number => {
    const value = row[sort.key] ?? 0;
    if (statuses) return statuses.findIndex(status => status.value === value);
    return typeof value === 'string' ? Date.parse(value) : value;
  };
  const direction = sort.isDescending ? -1 : 1;
  return rows
    .map(row => ({ row, sortValue: getSortValue(row) }))
    .sort((first, second) => direction * (first.sortValue - second.sortValue))
    .map(({ row }) => row);
}
