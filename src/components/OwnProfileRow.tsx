import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../hooks/useMembership';
import { Avatar } from './common/Avatar';
import { ListRow } from './common/ListRow';

export function OwnProfileRow(): ReactNode {
  const { t } = useTranslation();
  const { member } = useMembership();
  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={member.rank ?? t(`members.roles.${member.role}`)}
    />
  );
}
