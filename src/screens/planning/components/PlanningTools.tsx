import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { CardList } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { useFileExport } from '../../../components/media/useFileExport';
import { useUndoPlanningRun } from '../../../hooks/planning';
import { useAppNavigation } from '../../../navigation/hooks';
import type { PlanningRun, PlanningStatus, StationPeriod } from '../../../services/planning';
import { showToast } from '../../../services/toast';

interface PlanningToolsProps {
  period: StationPeriod;
  status: PlanningStatus;
}

export function PlanningTools({
  period,
  status: { lastRun, shiftCount },
}: PlanningToolsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const undo = useUndoPlanningRun();
  const { exportFile, exportDialog } = useFileExport();

  function undoRun({ id, kind }: PlanningRun): void {
    undo.mutate(id, { onSuccess: () => showToast({ message: t(`planning.undone.${kind}`) }) });
  }

  function printMonth(): void {
    exportFile({
      url: '/planning/month-pdf',
      params: { stationId: period.stationId, date: period.from },
      fileName: t('planning.fileName', { month: period.from.slice(0, 7) }),
    });
  }

  return (
    <>
      {lastRun && (
        <Button
          variant="outlined"
          icon="undo"
          label={t(`planning.undo.${lastRun.kind}`)}
          isBusy={undo.isPending}
          onPress={() => undoRun(lastRun)}
        />
      )}
      <CardList>
        <DetailRow
          icon="calendar-check-outline"
          value={t('availabilityDeadlines.title')}
          label={t('planning.availabilityHint')}
          onPress={() => navigation.navigate('AvailabilityDeadlines')}
        />
        <DetailRow
          icon="account-group-outline"
          value={t('administration.rotations.title')}
          label={t('administration.rotations.description')}
          onPress={() => navigation.navigate('Rotations')}
        />
        <DetailRow
          icon="clock-edit-outline"
          value={t('administration.shiftTemplates.title')}
          label={t('administration.shiftTemplates.description')}
          onPress={() => navigation.navigate('ShiftTemplates')}
        />
        {shiftCount > 0 && (
          <DetailRow
            icon="printer-outline"
            value={t('planning.print')}
            label={t('planning.printHint')}
            onPress={printMonth}
          />
        )}
      </CardList>
      {exportDialog}
    </>
  );
}
