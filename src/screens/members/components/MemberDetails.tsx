import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { useStationNameLookup } from '../../../hooks/stations';
import { useMembership } from '../../../hooks/useMembership';
import { callPhoneNumber, composeEmail } from '../../../services/contactLinks';
import type { Member } from '../../../services/members';
import { formatDate } from '../../../utils/dateFormat';
import { OwnPhoneRow } from './OwnPhoneRow';

export function MemberDetails({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const getStationName = useStationNameLookup();
  const isOwnProfile = useMembership().member.id === member.id;
  const { phone, email, stationIds, role, employeeNumber, hireDate, rank, rankDate } = member;

  return (
    <CardList>
      {isOwnProfile && <OwnPhoneRow phone={phone} />}
      {phone && !isOwnProfile && (
        <DetailRow
          icon="phone-outline"
          label={t('members.fields.phone')}
          value={phone}
          onPress={() => callPhoneNumber(phone)}
        />
      )}
      {email && (
        <DetailRow
          icon="email-outline"
          label={t('members.fields.email')}
          value={email}
          onPress={isOwnProfile ? undefined : () => composeEmail(email)}
        />
      )}
      <DetailRow
        icon="fire-station"
        label={t(stationIds.length > 1 ? 'common.stations' : 'common.station')}
        value={stationIds.map(getStationName).join(', ') || '—'}
      />
      <DetailRow
        icon="shield-account-outline"
        label={t('members.fields.role')}
        value={t(`members.roles.${role}`)}
      />
      {employeeNumber && (
        <DetailRow
          icon="badge-account-horizontal-outline"
          label={t('members.fields.employeeNumber')}
          value={employeeNumber}
        />
      )}
      {hireDate && (
        <DetailRow
          icon="calendar-start-outline"
          label={t('members.fields.hireDate')}
          value={formatDate(hireDate)}
        />
      )}
      {rank && rankDate && (
        <DetailRow
          icon="chevron-triple-up"
          label={t('members.profile.rankSince', { date: formatDate(rankDate) })}
          value={rank}
        />
      )}
    </CardList>
  );
}
