import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../hooks/useMembership';
import { navigationRef } from '../navigation/navigationRef';
import { Avatar } from './common/Avatar';
import { ListRow } from './common/ListRow';

export function OwnProfileRow({ hidesChevron }: { hidesChevron?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { member } = useMembership();
  return (
    <ListRow
      leading={<Avatar name={member.displayName} photoKey={member.photoKey} />}
      hidesChevron={hidesChevron}
      title={member.displayName}
      onPress={() => navigationRef.navigate('Member', { memberId: member.id })}
      subtitle={member.rank ?? t(`members.roles.${member.role}`)}
    />
  );
}
