import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { MeterBar } from '../../../components/common/MeterBar';
import { Text } from '../../../components/common/Text';
import { useMembership } from '../../../hooks/useMembership';
import type { WeekProjection } from '../../../services/eligibility';
import { formatHours } from '../../../utils/numberFormat';

export function WeekProjectionCard({ scheduledHours, addedHours }: WeekProjection): ReactNode {
  const { t } = useTranslation();
  const { maxWeeklyHours } = useMembership().department;
  const totalHours = scheduledHours + addedHours;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="bodyStrong" style={styles.title}>
          {t(addedHours > 0 ? 'replacements.week.title' : 'replacements.week.stationTitle')}
        </Text>
        <Text variant="figure">{formatHours(totalHours)}</Text>
      </View>
      <MeterBar
        total={Math.max(maxWeeklyHours, totalHours)}
        segments={[
          { value: scheduledHours, color: 'info' },
          { value: addedHours, color: totalHours > maxWeeklyHours ? 'error' : 'warning' },
        ]}
      />
      <Text variant="secondary">
        {t(addedHours > 0 ? 'replacements.week.counted' : 'replacements.week.notCounted', {
          scheduled: formatHours(scheduledHours),
          added: formatHours(addedHours),
          maximum: formatHours(maxWeeklyHours),
        })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
