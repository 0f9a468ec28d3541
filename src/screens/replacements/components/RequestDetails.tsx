import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/common/Avatar';
import { Card, CardList } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { Text } from '../../../components/common/Text';
import { useSkillNameLookup } from '../../../hooks/skills';
import { useStationNameLookup } from '../../../hooks/stations';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ReplacementDetail } from '../../../services/replacements';
import { formatDateTime } from '../../../utils/dateFormat';
import { canManageStation } from '../../../utils/permissions';
import { joinDetails } from '../../../utils/text';
import { isActiveRequest } from '../replacementStage';
import { OwnPositionCard } from './OwnPositionCard';
import { PeriodHeading } from './PeriodHeading';
import { RequestNotice } from './RequestNotice';
import { WidenButton } from './WidenButton';

export function RequestDetails({ replacement }: { replacement: ReplacementDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member } = useMembership();
  const getStationName = useStationNameLookup();
  const getSkillName = useSkillNameLookup();
  const { shiftId, shiftType, stationId, skill, requesterName, isPartial, reason } = replacement;
  const isActive = isActiveRequest(replacement);

  return (
    <>
      <PeriodHeading period={replacement} variant="display" />
      <RequestNotice replacement={replacement} />
      <WidenButton replacement={replacement} />
      <CardList>
        {replacement.assignmentId !== null && (
          <ListRow
            leading={<Avatar name={requesterName} />}
            title={requesterName}
            subtitle={t(`replacements.request.coverage.${isPartial ? 'partial' : 'whole'}`)}
          />
        )}
        <DetailRow
          icon="fire-station"
          value={getStationName(stationId)}
          label={joinDetails(skill && getSkillName(skill), t(`shifts.types.${shiftType}`))}
          onPress={() => navigation.navigate('Shift', { shiftId })}
        />
        {isActive && (
          <DetailRow
            icon="timer-outline"
            value={formatDateTime(replacement.deadline)}
            label={t('replacements.request.deadline')}
          />
        )}
      </CardList>
      {reason ? (
        <Section title={t('replacements.form.reason')} detail={t('replacements.request.private')}>
          <Card>
            <Text selectable>{reason}</Text>
          </Card>
        </Section>
      ) : null}
      {isActive && !canManageStation(member, stationId) && (
        <OwnPositionCard replacement={replacement} />
      )}
    </>
  );
}
