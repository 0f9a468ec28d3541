import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../../components/common/ActionMenu';
import { useDeleteActivity } from '../../../hooks/activities';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Activity } from '../../../services/activities';
import { confirmAction } from '../../../store/confirmationStore';

export function ActivityMenu({ activity }: { activity: Activity }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deleteActivity = useDeleteActivity();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('activities.deleteTitle'),
      message: t('activities.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) deleteActivity.mutate(activity.id, { onSuccess: () => navigation.goBack() });
  }

  return (
    <ActionMenu
      title={activity.typeName}
      actions={[
        {
          icon: 'delete-outline',
          label: t('common.delete'),
          isDestructive: true,
          onPress: () => void confirmDeletion(),
        },
      ]}
    />
  );
}
