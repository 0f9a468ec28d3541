import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../../components/common/ActionMenu';
import { IconButton } from '../../../components/common/IconButton';
import { useDeactivateMember, useRevokeInvitation } from '../../../hooks/members';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Member } from '../../../services/members';
import { showToast } from '../../../services/toast';
import { confirmAction } from '../../../store/confirmationStore';
import { useAnonymizeAction } from '../../privacy/useAnonymizeAction';

export function MemberActions({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member: viewer } = useMembership();
  const revokeInvitation = useRevokeInvitation();
  const deactivateMember = useDeactivateMember();
  const anonymizeAction = useAnonymizeAction(member);
  const isOwnProfile = viewer.id === member.id;
  if (viewer.role !== 'admin' || member.anonymized) return null;

  async function confirmDeactivation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('members.profile.deactivateTitle', { name: member.displayName }),
      message: t('members.profile.deactivateMessage'),
      confirmLabel: t('members.profile.deactivate'),
    });
    if (isConfirmed) deactivateMember.mutate(member.id);
  }

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('EditMember', { memberId: member.id })}
      />
      <ActionMenu
        title={member.displayName}
        actions={[
          member.invitedAt !== null && {
            icon: 'email-remove-outline',
            label: t('members.profile.revokeInvitation'),
            onPress: () =>
              revokeInvitation.mutate(member.id, {
                onSuccess: () => showToast({ message: t('members.profile.invitationRevoked') }),
              }),
          },
          member.active &&
            !isOwnProfile && {
              icon: 'account-off-outline',
              label: t('members.profile.deactivate'),
              isDestructive: true,
              onPress: () => void confirmDeactivation(),
            },
          !member.active && anonymizeAction,
        ]}
      />
    </>
  );
}
