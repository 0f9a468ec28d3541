import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../../components/common/ActionMenu';
import { useDeleteTrainingSession } from '../../../hooks/trainingSessions';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';
import type { TrainingSession } from '../../../services/trainingSessions';
import { confirmAction } from '../../../store/confirmationStore';
import { canManageStation } from '../../../utils/permissions';

/** Renders nothing for a member who does not manage the session's station. */
export function SessionActions({ session }: { session: TrainingSession }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member } = useMembership();
  const deleteSession = useDeleteTrainingSession();
  const canEdit = session.stationId
    ? canManageStation(member, session.stationId)
    : member.role === 'admin';
  if (!canEdit) return null;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('training.sessions.deleteTitle'),
      message: t('training.sessions.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) deleteSession.mutate(session.id, { onSuccess: () => navigation.goBack() });
  }

  return (
    <ActionMenu
      title={session.courseName}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('training.sessions.edit'),
          onPress: () => navigation.navigate('EditTrainingSession', { sessionId: session.id }),
        },
        session.attendeeCount === 0 && {
          icon: 'delete-outline',
          label: t('common.delete'),
          isDestructive: true,
          onPress: () => void confirmDeletion(),
        },
      ]}
    />
  );
}
