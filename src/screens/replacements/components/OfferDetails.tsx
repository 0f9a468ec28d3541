import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardList } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { TOUCH_TARGET } from '../../../constants/dimensions';
import { useSkillNameLookup } from '../../../hooks/skills';
import { useStations } from '../../../hooks/stations';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ReplacementDetail } from '../../../services/replacements';
import { isActiveRequest } from '../replacementStage';
import { formatCrewNames } from '../replacementText';
import { OfferNotice } from './OfferNotice';
import { PeriodHeading } from './PeriodHeading';
import { RankingSheet } from './RankingSheet';
import { DeadlineBadge } from './ReplacementBadges';
import { WeekProjectionCard } from './WeekProjectionCard';

function OfferFacts({ replacement }: { replacement: ReplacementDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getSkillName = useSkillNameLookup();
  const { shiftId, stationId, shiftType, skill, teamName, crewNames } = replacement;
  const station = useStations().data?.find(({ id }) => id === stationId);
  return (
    <CardList>
      {station && <DetailRow icon="fire-station" value={station.name} label={station.address} />}
      {skill !== null && (
        <DetailRow icon="fire-truck" value={getSkillName(skill)} label={t('replacements.slot')} />
      )}
      <DetailRow
        icon="account-group-outline"
        value={teamName ?? t(`replacements.offer.crewTitles.${shiftType}`)}
        label={
          crewNames.length > 0
            ? t('replacements.offer.crew', { names: formatCrewNames(crewNames) })
            : t('replacements.offer.noCrew')
        }
        onPress={() => navigation.navigate('Shift', { shiftId })}
      />
    </CardList>
  );
}

export function OfferDetails({ replacement }: { replacement: ReplacementDetail }): ReactNode {
  const { t } = useTranslation();
  const [isExplaining, setIsExplaining] = useState(false);
  const { deadline, offerCount, ownWeek, ownRanking } = replacement;
  const isActive = isActiveRequest(replacement);
  return (
    <>
      <PeriodHeading
        period={replacement}
        variant="display"
        badge={isActive && <DeadlineBadge deadline={deadline} length="long" />}
      />
      <OfferNotice replacement={replacement} />
      <OfferFacts replacement={replacement} />
      {ownWeek && <WeekProjectionCard {...ownWeek} />}
      <Touchable style={styles.explanation} onPress={() => setIsExplaining(true)}>
        <Text variant="secondary">
          {isActive ? `${t('replacements.offer.recipients', { count: offerCount })} ` : null}
          <Text variant="secondary" color="onSurface" style={styles.link}>
            {t('replacements.ranking.whyMe')}
          </Text>
        </Text>
      </Touchable>
      {isExplaining && ownRanking && (
        <RankingSheet
          title={t('replacements.ranking.whyMe')}
          ranking={ownRanking}
          onClose={() => setIsExplaining(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { minHeight: TOUCH_TARGET.standard },
  link: { textDecorationLine: 'underline' },
});
