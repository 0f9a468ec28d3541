import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/common/ActionMenu';
import { Button } from '../../../components/common/Button';
import { useFileExport } from '../../../components/media/useFileExport';
import { getLanguage } from '../../../i18n';
import type { PayPeriod } from '../../../services/timesheets';

export function PeriodExportButton({ period: { from, to } }: { period: PayPeriod }): ReactNode {
  const { t } = useTranslation();
  const { exportFile, exportDialog } = useFileExport();
  const [isChoosingFormat, setIsChoosingFormat] = useState(false);

  function exportPeriod(format: 'xlsx' | 'csv'): void {
    exportFile({
      url: '/timesheets/export',
      params: { date: from, format, language: getLanguage() },
      fileName: `${t('timesheets.export.fileName')}-${from}-${to}.${format}`,
    });
  }

  return (
    <>
      <Button
        size="large"
        icon="tray-arrow-down"
        label={t('timesheets.export.action')}
        onPress={() => setIsChoosingFormat(true)}
      />
      {isChoosingFormat && (
        <ActionSheet
          title={t('timesheets.export.title')}
          onClose={() => setIsChoosingFormat(false)}
          actions={[
            {
              icon: 'file-excel-box',
              label: 'Excel',
              description: t('timesheets.export.xlsxHint'),
              onPress: () => exportPeriod('xlsx'),
            },
            {
              icon: 'file-delimited-outline',
              label: 'CSV',
              description: t('timesheets.export.csvHint'),
              onPress: () => exportPeriod('csv'),
            },
          ]}
        />
      )}
      {exportDialog}
    </>
  );
}
