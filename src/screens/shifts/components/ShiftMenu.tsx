import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../../components/common/ActionMenu';
import { useUpdateShift } from '../../../hooks/shifts';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Shift } from '../../../services/shifts';
import { confirmAction } from '../../../store/confirmationStore';

export function ShiftMenu({ shift: { id, name, version, block } }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateShift = useUpdateShift();

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('shifts.cancelTitle'),
      message: t('shifts.cancelMessage'),
      confirmLabel: t('shifts.cancel'),
    });
    if (isConfirmed) updateShift.mutate({ id, version, status: 'cancelled' });
  }

  return (
    <ActionMenu
      title={name ?? t('shifts.title')}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('shifts.edit'),
          onPress: () => navigation.navigate('EditShift', { shiftId: id }),
        },
        !block && {
          icon: 'calendar-arrow-right',
          label: t('shifts.move'),
          onPress: () => navigation.navigate('MoveShift', { shiftId: id }),
        },
        {
          icon: 'calendar-remove-outline',
          label: t('shifts.cancel'),
          isDestructive: true,
          onPress: () => void confirmCancellation(),
        },
      ]}
    />
  );
}
