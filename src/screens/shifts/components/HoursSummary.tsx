import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../../components/common/Card';
import { MeterBar } from '../../../components/common/MeterBar';
import { Text } from '../../../components/common/Text';
import { i18n } from '../../../i18n';
import type { HoursTotals } from '../../../services/assignments';
import { formatMonthName } from '../../../utils/dateFormat';
import { formatHours } from '../../../utils/numberFormat';

export function formatHoursBreakdown({
  stationHours,
  onCallHours,
}: Pick<HoursTotals, 'stationHours' | 'onCallHours'>): string {
  return i18n.t('shifts.hours.breakdown', {
    station: formatHours(stationHours),
    onCall: formatHours(onCallHours),
  });
}

/** A row of a CardList. */
export function HoursSummary({ title, totals }: { title: string; totals: HoursTotals }): ReactNode {
  return (
    <View style={styles.summary}>
      <View style={styles.header}>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <Text variant="figure">{formatHours(totals.hoursWorked)}</Text>
      </View>
      <MeterBar
        total={totals.hoursWorked}
        segments={[
          { value: totals.stationHours, color: 'info' },
          { value: totals.onCallHours, color: 'infoSecondary' },
        ]}
      />
      <Text variant="secondary">{formatHoursBreakdown(totals)}</Text>
    </View>
  );
}

export function OwnHoursCard({ totals }: { totals: HoursTotals }): ReactNode {
  const { t } = useTranslation();
  const title = t('shifts.hours.ownMonth', { month: formatMonthName(totals.from) });
  return (
    <CardList>
      <HoursSummary title={title} totals={totals} />
    </CardList>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8, padding: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
