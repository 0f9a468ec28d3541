import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { useUpdateShift } from '../../../hooks/shifts';
import type { Shift } from '../../../services/shifts';
import { showToast } from '../../../services/toast';

export function PublishButton({ shift: { id, version } }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const updateShift = useUpdateShift();
  const onSuccess = (): void => showToast({ message: t('shifts.published') });
  return (
    <Button
      size="large"
      icon="check"
      label={t('shifts.publish')}
      isBusy={updateShift.isPending}
      onPress={() => updateShift.mutate({ id, version, status: 'confirmed' }, { onSuccess })}
    />
  );
}
