import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/common/Avatar';
import { ListRow } from '../../../components/common/ListRow';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { useStationNameLookup } from '../../../hooks/stations';
import type { Member } from '../../../services/members';
import { joinDetails } from '../../../utils/text';

export function MemberRow({ member, onPress }: { member: Member; onPress?(): void }): ReactNode {
  const { t } = useTranslation();
  const getStationName = useStationNameLookup();
  const status = member.active ? (
    member.invitedAt && (
      <StatusBadge tone="neutral" icon="email-outline" label={t('members.invitationPending')} />
    )
  ) : (
    <StatusBadge tone="neutral" icon="account-off-outline" label={t('members.inactive')} />
  );
  return (
    <ListRow
      leading={<Avatar name={member.displayName} photoKey={member.photoKey} />}
      title={member.displayName}
      subtitle={joinDetails(
        member.rank ?? t(`members.roles.${member.role}`),
        ...member.stationIds.map(getStationName),
      )}
      trailing={status}
      onPress={onPress}
    />
  );
}
