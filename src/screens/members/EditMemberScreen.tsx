import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember, useUpdateMember } from '../../hooks/members';
import { useForm } from '../../hooks/useForm';
import { FormScreen } from '../../layout/FormScreen';
import { QueryScreen } from '../../layout/QueryScreen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { Member } from '../../services/members';
import { showToast } from '../../services/toast';
import { MemberFields } from './components/MemberFields';
import { memberFormSchema, toMemberFormValues } from './memberForm';

function EditMemberForm({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateMember = useUpdateMember();
  // `member` follows live updates, but the form's values are those of the version it opened with.
  const [version] = useState(member.version);
  const form = useForm({
    schema: memberFormSchema,
    initialValues: toMemberFormValues(member),
    onSubmit: async values => {
      await updateMember.mutateAsync({ ...values, id: member.id, version });
      showToast({ message: t('common.saved') });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('members.editTitle')}
      subtitle={member.displayName}
      form={form}
      submitLabel={t('common.save')}
    >
      <MemberFields hasAccount={member.authSubject !== null} />
    </FormScreen>
  );
}

export default function EditMemberScreen(): ReactNode {
  const { t } = useTranslation();
  const memberQuery = useMember(useRouteParams<'EditMember'>().memberId);
  return (
    <QueryScreen title={t('members.editTitle')} query={memberQuery}>
      {member => <EditMemberForm member={member} />}
    </QueryScreen>
  );
}
