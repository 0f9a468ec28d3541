import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/common/Section';
import { QueryView } from '../../../components/QueryView';
import { usePpeSet } from '../../../hooks/ppe';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Member } from '../../../services/members';
import { SetCard } from './SetCard';

/** For the member, officers and administrators. A deactivated member's items are to be returned. */
export function MemberPpeSection({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section
      title={t(member.active ? 'ppe.set.issuedTitle' : 'ppe.set.toReturnTitle')}
      action={{
        label: t('ppe.set.open'),
        onPress: () => navigation.navigate('PpeSet', { memberId: member.id }),
      }}
    >
      <QueryView query={usePpeSet(member.id)}>{set => <SetCard set={set} />}</QueryView>
    </Section>
  );
}
