import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../hooks/members';
import { useMembership } from '../../hooks/useMembership';
import { QueryScreen } from '../../layout/QueryScreen';
import { Screen } from '../../layout/Screen';
import { useRouteParams } from '../../navigation/hooks';
import { AccessNotice } from './components/AccessNotice';
import { MemberActions } from './components/MemberActions';
import { MemberSections } from './components/MemberSections';

export default function MemberScreen(): ReactNode {
  const { t } = useTranslation();
  const { member: viewer } = useMembership();
  const memberQuery = useMember(useRouteParams<'Member'>().memberId);
  const title = t('members.profile.title');

  return (
    <QueryScreen title={title} query={memberQuery}>
      {member => (
        <Screen title={title} headerActions={<MemberActions member={member} />}>
          {viewer.role === 'admin' && <AccessNotice member={member} />}
          <MemberSections member={member} />
        </Screen>
      )}
    </QueryScreen>
  );
}
