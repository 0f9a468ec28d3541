import { useLinkTo } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../../components/charts/BarChart';
import { EmptyState } from '../../../components/EmptyState';
import { KeyFigures } from '../../../components/KeyFigures';
import { DataTable } from '../../../components/table/DataTable';
import type { Report, ReportRow } from '../../../services/reports';
import { formatReportValue } from '../formatReportValue';
import { buildTableColumns } from './reportColumns';

function ReportSummary({ report: { figures, chart } }: { report: Report }): ReactNode {
  // The server sets `valueText` on a bar that shows a fraction, such as "11 of 12".
  const showsFractions = chart?.bars.every(bar => bar.valueText !== undefined);
  return (
    <>
      <KeyFigures
        figures={figures.map(figure => ({
          ...figure,
          value: formatReportValue(figure.type, figure.value),
        }))}
      />
      {chart && (
        <BarChart
          {...chart}
          isNormalized={showsFractions}
          formatValue={value => formatReportValue(chart.type, value)}
        />
      )}
    </>
  );
}

export function ReportView({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const { columns, totalRow } = useMemo(() => {
    const titleKey = report.columns[0]?.key ?? '';
    const row: ReportRow = {
      ...report.totals,
      [titleKey]: t('reports.table.total'),
      id: 'total',
      path: '',
    };
    return { columns: buildTableColumns(report, row), totalRow: row };
  }, [report, t]);

  return (
    <DataTable
      columns={columns}
      rows={report.rows}
      totalRow={columns.some(({ key }) => key in report.totals) ? totalRow : undefined}
      highlightedKey={report.highlightedKey}
      initialSort={report.sort}
      onPressRow={row => linkTo(row.path)}
      header={<ReportSummary report={report} />}
      emptyState={
        <EmptyState
          icon="chart-box-outline"
          title={t('reports.emptyTitle')}
          message={t('reports.emptyMessage')}
        />
      }
    />
  );
}
