import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { EmptyState } from '../../components/EmptyState';
import { useInvitableMembers, useInviteMembers } from '../../hooks/members';
import { useForm } from '../../hooks/useForm';
import { FormScreen } from '../../layout/FormScreen';
import { QueryScreen } from '../../layout/QueryScreen';
import { Screen } from '../../layout/Screen';
import { useAppNavigation } from '../../navigation/hooks';
import type { Member } from '../../services/members';
import { showToast } from '../../services/toast';
import { MemberPicker } from './components/MemberPicker';

const invitationsFormSchema = z.object({ memberIds: z.array(z.string()).min(1).max(1000) });

function InvitationsForm({ members }: { members: Member[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const inviteMembers = useInviteMembers();
  const form = useForm({
    schema: invitationsFormSchema,
    initialValues: { memberIds: [] },
    onSubmit: async ({ memberIds }) => {
      await inviteMembers.mutateAsync(memberIds);
      showToast({ message: t('members.invitations.sent', { count: memberIds.length }) });
      navigation.goBack();
    },
  });
  const count = form.values.memberIds.length;

  return (
    <FormScreen
      title={t('members.invitations.title')}
      containsList
      form={form}
      submitLabel={
        count > 0 ? t('members.invitations.submit', { count }) : t('members.profile.sendInvitation')
      }
    >
      <MemberPicker
        title={t('members.invitations.recipients')}
        members={members}
        detailKey="email"
      />
    </FormScreen>
  );
}

function NoRecipientsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('members.invitations.title')} width="narrow">
      <EmptyState
        icon="email-check-outline"
        title={t('members.invitations.emptyTitle')}
        message={t('members.invitations.emptyMessage')}
        action={{ label: t('members.invite'), onPress: () => navigation.navigate('NewMember') }}
      />
    </Screen>
  );
}

export default function InviteMembersScreen(): ReactNode {
  const { t } = useTranslation();
  const membersQuery = useInvitableMembers();
  return (
    <QueryScreen title={t('members.invitations.title')} query={membersQuery}>
      {members =>
        members.length > 0 ? <InvitationsForm members={members} /> : <NoRecipientsScreen />
      }
    </QueryScreen>
  );
}
