import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { useFileExport } from '../../../components/media/useFileExport';
import { getLanguage } from '../../../i18n';
import type { ResponsePlan } from '../../../services/responsePlans';
import { buildPdfFileName } from '../../prevention/pdfFileName';

export function PrintPlanButton({ plan }: { plan: ResponsePlan }): ReactNode {
  const { t } = useTranslation();
  const { exportFile, exportDialog } = useFileExport();

  function exportPlan(): void {
    exportFile({
      url: `/plans/${plan.id}/pdf`,
      params: { language: getLanguage() },
      fileName: buildPdfFileName(t('prevention.plans.title'), plan.title),
    });
  }

  return (
    <>
      <Button
        variant="outlined"
        icon="printer-outline"
        label={t('prevention.plans.print')}
        onPress={exportPlan}
      />
      {exportDialog}
    </>
  );
}
