import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { useReturnWaterPointToService } from '../../../hooks/waterPoints';
import type { WaterPoint } from '../../../services/waterPoints';
import { confirmAction } from '../../../store/confirmationStore';
import { formatWaterPointName } from '../../../utils/waterPointFormat';

export function ReturnToServiceButton({ waterPoint }: { waterPoint: WaterPoint }): ReactNode {
  const { t } = useTranslation();
  const returnToService = useReturnWaterPointToService();
  const label = t('waterPoints.returnToService');

  async function confirmReturn(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: formatWaterPointName(waterPoint),
      message: t('waterPoints.returnConsequence'),
      confirmLabel: label,
    });
    if (isConfirmed) returnToService.mutate(waterPoint.id);
  }

  return (
    <Button
      variant="outlined"
      icon="check"
      label={label}
      isBusy={returnToService.isPending}
      onPress={() => void confirmReturn()}
    />
  );
}
