import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton';
import { useFileExport } from '../../../components/media/useFileExport';
import { useUpdateResponsePlan } from '../../../hooks/responsePlans';
import { getLanguage } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ResponsePlan } from '../../../services/responsePlans';
import { RecordActions } from '../../prevention/components/RecordActions';
import { buildPdfFileName } from '../../prevention/pdfFileName';

export function PlanActions({ plan }: { plan: ResponsePlan }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updatePlan = useUpdateResponsePlan();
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
      <IconButton icon="printer-outline" label={t('prevention.plans.print')} onPress={exportPlan} />
      <RecordActions
        title={plan.title}
        record={plan}
        onUpdate={updatePlan.mutateAsync}
        onEdit={() => navigation.navigate('EditResponsePlan', { planId: plan.id })}
      />
      {exportDialog}
    </>
  );
}
