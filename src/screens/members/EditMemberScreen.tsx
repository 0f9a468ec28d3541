import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember, useUpdateMember } from '../../hooks/members';
import { EditRecordScreen } from '../../layout/EditRecordScreen';
import { QueryScreen } from '../../layout/QueryScreen';
import { useRouteParams } from '../../navigation/hooks';
import { MemberFields } from './components/MemberFields';
import { memberFormSchema, toMemberFormValues } from './memberForm';

export default function EditMemberScreen(): ReactNode {
  const { t } = useTranslation();
  const updateMember = useUpdateMember();
  const memberQuery = useMember(useRouteParams<'EditMember'>().memberId);
  return (
    <QueryScreen title={t('members.editTitle')} query={memberQuery}>
      {member => (
        <EditRecordScreen
          title={t('members.editTitle')}
          subtitle={member.displayName}
          record={member}
          schema={memberFormSchema}
          initialValues={toMemberFormValues(member)}
          onSave={updateMember.mutateAsync}
        >
          <MemberFields hasAccount={member.authSubject !== null} />
        </EditRecordScreen>
      )}
    </QueryScreen>
  );
}
