import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { useFileExport } from '../../../components/media/useFileExport';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import type { Report, ReportQuery } from '../../../services/reports';

const FORMATS = [
  { format: 'pdf', label: 'PDF', labelKey: 'reports.exportPdf', icon: 'file-pdf-box' },
  { format: 'xlsx', label: 'Excel', labelKey: 'reports.exportWorkbook', icon: 'file-excel-box' },
] as const;

/** Disabled until `report` has loaded. */
export function ExportButtons({
  report,
  query,
}: {
  report: Report | undefined;
  query: ReportQuery;
}): ReactNode {
  const { t } = useTranslation();
  const isCompact = useLayoutSize() === 'compact';
  const { exportFile, exportDialog } = useFileExport();

  function exportReport(format: string): void {
    if (!report) return;
    exportFile({
      url: `/reports/${report.kind}`,
      params: { ...query, format },
      fileName: `${report.fileName}.${format}`,
    });
  }

  return (
    <>
      {FORMATS.map(({ format, label, labelKey, icon }) => (
        <Button
          key={format}
          variant="outlined"
          size={isCompact ? 'small' : 'medium'}
          icon={icon}
          label={label}
          accessibilityLabel={t(labelKey)}
          disabled={!report}
          onPress={() => exportReport(format)}
        />
      ))}
      {exportDialog}
    </>
  );
}
