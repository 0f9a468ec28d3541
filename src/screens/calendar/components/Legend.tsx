import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common/Text';
import { useAppTheme } from '../../../hooks/useAppTheme';
import type { CalendarDay } from '../calendarDay';
import { AvailabilityMark, VacancyMark } from './DayMarks';

export function Legend({ days }: { days: CalendarDay[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={[styles.legend, { borderColor: colors.outlineVariant }]}>
      <View style={styles.entry}>
        <View
          style={[
            styles.ownShiftMark,
            { backgroundColor: colors.infoContainer, borderColor: colors.infoSecondary },
          ]}
        />
        <Text variant="caption">{t('shifts.own.shift')}</Text>
      </View>
      <View style={styles.entry}>
        <VacancyMark count={1} />
        <Text variant="caption">{t('shifts.calendar.filters.understaffed')}</Text>
      </View>
      {days.some(({ availability }) => availability?.isAvailable) && (
        <View style={styles.entry}>
          <AvailabilityMark />
          <Text variant="caption">{t('shifts.calendar.available')}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 16,
    padding: 8,
    borderTopWidth: 1,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  ownShiftMark: { width: 14, height: 14, borderWidth: 1, borderRadius: 4 },
});
