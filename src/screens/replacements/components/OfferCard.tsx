import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { DetailsText } from '../../../components/common/DetailsText';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useToday } from '../../../hooks/useDepartmentTime';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Replacement } from '../../../services/replacements';
import { isMultiDay } from '../../../utils/calendarDate';
import { formatDay, formatTimeRange, formatWeekdayTimeRange } from '../../../utils/dateFormat';
import { capitalizeFirstLetter, preventLineBreaks } from '../../../utils/text';
import { useDutyDetails } from '../../shifts/useDutyDetails';
import { formatRelativeDay } from '../replacementText';
import { OfferButtons } from './OfferButtons';
import { DeadlineBadge } from './ReplacementBadges';

/** A pending offer with its answer buttons, without a frame. */
export function OfferSummary({ replacement }: { replacement: Replacement }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, start, end, deadline } = replacement;
  const details = useDutyDetails({ ...replacement, type: replacement.shiftType });
  const startDay = formatRelativeDay(start, useToday()) ?? formatDay(start);
  const day = isMultiDay(start, end) ? formatWeekdayTimeRange(start, end) : startDay;

  return (
    <>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('Replacement', { replacementId: id })}
      >
        <View style={styles.header}>
          <Text variant="secondaryStrong">{t('replacements.offer.cardTitle')}</Text>
          <DeadlineBadge deadline={deadline} length="short" />
        </View>
        <Text variant="figure">{`${capitalizeFirstLetter(day)}, ${preventLineBreaks(formatTimeRange(start, end))}`}</Text>
        <DetailsText>{details}</DetailsText>
      </Touchable>
      <View style={styles.buttons}>
        <OfferButtons replacement={replacement} size="medium" />
      </View>
    </>
  );
}

export function OfferCard({ replacement }: { replacement: Replacement }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Card style={[styles.card, { borderColor: colors.onSurface }]}>
      <OfferSummary replacement={replacement} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  summary: { paddingHorizontal: 16, paddingTop: 14, paddingBottom: 12 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    marginBottom: 6,
  },
  buttons: { gap: 12, paddingHorizontal: 16, paddingBottom: 14 },
});
