import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateMember } from '../../hooks/members';
import { useForm } from '../../hooks/useForm';
import { useMembership } from '../../hooks/useMembership';
import { FormScreen } from '../../layout/FormScreen';
import { useAppNavigation } from '../../navigation/hooks';
import { showToast } from '../../services/toast';
import { MemberFields } from './components/MemberFields';
import { memberFormSchema, toMemberFormValues } from './memberForm';

export default function NewMemberScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member: administrator } = useMembership();
  const createMember = useCreateMember();
  const form = useForm({
    schema: memberFormSchema,
    initialValues: toMemberFormValues({ stationIds: administrator.stationIds.slice(0, 1) }),
    onSubmit: async values => {
      const { email, displayName } = await createMember.mutateAsync(values);
      showToast({ message: t(email ? 'members.invited' : 'members.added', { name: displayName }) });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('members.invite')}
      form={form}
      submitLabel={t(form.values.email ? 'members.inviteSubmit' : 'members.addSubmit')}
    >
      <MemberFields />
    </FormScreen>
  );
}
