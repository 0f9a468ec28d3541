import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { CERTIFICATION_APPEARANCES } from '../../../constants/training';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Certification } from '../../../services/certifications';
import { formatDate, formatDayAndMonth } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';

const MAX_DAYS_WITHOUT_YEAR = 90;

export function CertificationBadge({ certification }: { certification: Certification }): ReactNode {
  const { t } = useTranslation();
  const { status, daysRemaining } = certification;
  const label =
    status === 'expiring'
      ? t('training.certifications.daysRemaining', { count: daysRemaining ?? 0 })
      : t(`training.statuses.${status}`);
  return <StatusBadge {...CERTIFICATION_APPEARANCES[status]} label={label} />;
}

interface CertificationRowProps {
  certification: Certification;
  /** Omits the holder's name, which is otherwise shown unless it is the viewer's. */
  hidesMember?: boolean;
}

export function CertificationRow({ certification, hidesMember }: CertificationRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member: viewer } = useMembership();
  const { id, name, memberId, memberName, status, expiresOn, daysRemaining } = certification;
  const showsMember = !hidesMember && memberId !== viewer.id;

  function describeExpiry(): string {
    if (expiresOn === null) return t('training.certifications.noExpiry');
    const isNear = Math.abs(daysRemaining ?? 0) <= MAX_DAYS_WITHOUT_YEAR;
    const date = isNear ? formatDayAndMonth(expiresOn) : formatDate(expiresOn);
    return t(
      status === 'expired'
        ? 'training.certifications.expiredOn'
        : 'training.certifications.expiresOn',
      { date },
    );
  }

  return (
    <ListRow
      leading={
        <IconTile
          icon="certificate-outline"
          tone={status === 'valid' ? 'neutral' : CERTIFICATION_APPEARANCES[status].tone}
        />
      }
      title={name}
      subtitle={joinDetails(showsMember && memberName, describeExpiry())}
      trailing={<CertificationBadge certification={certification} />}
      onPress={() => navigation.navigate('Certification', { certificationId: id })}
    />
  );
}
