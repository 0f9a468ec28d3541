import { useState, type ReactNode } from 'react';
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
import { OwnPhoneSheet } from './OwnPhoneSheet';

export function MemberActions({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member: viewer } = useMembership();
  const revokeInvitation = useRevokeInvitation();
  const deactivateMember = useDeactivateMember();
  const anonymizeAction = useAnonymizeAction(member);
  const [isEditingPhone, setIsEditingPhone] = useState(false);
  const isAdministrator = viewer.role === 'admin';
  const isOwnProfile = viewer.id === member.id;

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
      {isAdministrator && !member.anonymized && (
        <IconButton
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('EditMember', { memberId: member.id })}
        />
      )}
      <ActionMenu
        title={member.displayName}
        actions={[
          isOwnProfile && {
            icon: 'phone-outline',
            label: t('members.profile.editPhone'),
            onPress: () => setIsEditingPhone(true),
          },
          isOwnProfile && {
            icon: 'swap-horizontal',
            label: t('departments.switchTitle'),
            onPress: () => navigation.navigate('Departments'),
          },
          isAdministrator &&
            member.invitedAt !== null && {
              icon: 'email-remove-outline',
              label: t('members.profile.revokeInvitation'),
              onPress: () =>
                revokeInvitation.mutate(member.id, {
                  onSuccess: () => showToast({ message: t('members.profile.invitationRevoked') }),
                }),
            },
          isAdministrator &&
            member.active &&
            !isOwnProfile && {
              icon: 'account-off-outline',
              label: t('members.profile.deactivate'),
              isDestructive: true,
              onPress: () => void confirmDeactivation(),
            },
          isAdministrator && !member.active && !member.anonymized && anonymizeAction,
        ]}
      />
      {isEditingPhone && (
        <OwnPhoneSheet phone={member.phone} onClose={() => setIsEditingPhone(false)} />
      )}
    </>
  );
}
