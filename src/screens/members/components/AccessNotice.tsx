import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useInviteMember, useReactivateMember } from '../../../hooks/members';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Member } from '../../../services/members';
import { showToast } from '../../../services/toast';
import { formatDate } from '../../../utils/dateFormat';

/** Tells an administrator why a member cannot sign in yet, with the action that resolves it. */
export function AccessNotice({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const inviteMember = useInviteMember();
  const reactivateMember = useReactivateMember();

  function sendInvitation(): void {
    inviteMember.mutate(member.id, {
      onSuccess: () => showToast({ message: t('members.invited', { name: member.displayName }) }),
    });
  }

  if (member.anonymized) {
    return <Notice tone="neutral" icon="incognito" message={t('privacy.anonymize.notice')} />;
  }
  if (!member.active) {
    return (
      <Notice
        tone="warning"
        icon="account-off-outline"
        message={t('members.profile.deactivated')}
        action={{
          label: t('members.profile.reactivate'),
          onPress: () => reactivateMember.mutate(member.id),
        }}
      />
    );
  }
  if (member.authSubject) return null;
  if (member.invitedAt) {
    return (
      <Notice
        tone="info"
        icon="email-outline"
        message={t('members.profile.invitationSent', { date: formatDate(member.invitedAt) })}
        action={{ label: t('members.profile.resendInvitation'), onPress: sendInvitation }}
      />
    );
  }
  const action = member.email
    ? { label: t('members.profile.sendInvitation'), onPress: sendInvitation }
    : {
        label: t('members.profile.addEmail'),
        onPress: () => navigation.navigate('EditMember', { memberId: member.id }),
      };
  return <Notice tone="neutral" message={t('members.profile.notInvited')} action={action} />;
}
