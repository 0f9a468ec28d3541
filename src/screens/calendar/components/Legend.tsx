import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common/Text';
import { useAppTheme } from '../../../hooks/useAppTheme';
import type { CalendarDay } from '../calendarDay';
import { AvailabilityMark, LeaveMark, TrainingMark, VacancyMark } from './DayMarks';

function LegendEntry({ mark, label }: { mark: ReactNode; label: string }): ReactNode {
  return (
    <View style={styles.entry}>
      {mark}
      <Text variant="caption">{label}</Text>
    </View>
  );
}

export function Legend({ days }: { days: CalendarDay[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const ownShiftColors = {
    backgroundColor: colors.infoContainer,
    borderColor: colors.infoSecondary,
  };
  return (
    <View aria-hidden style={[styles.legend, { borderColor: colors.outlineVariant }]}>
      <LegendEntry
        mark={<View style={[styles.ownShiftMark, ownShiftColors]} />}
        label={t('shifts.own.shift')}
      />
      <LegendEntry
        mark={<VacancyMark count={1} />}
        label={t('shifts.calendar.filters.understaffed')}
      />
      {days.some(({ sessions }) => sessions.length > 0) && (
        <LegendEntry mark={<TrainingMark />} label={t('shifts.calendar.training')} />
      )}
      {days.some(({ availability }) => availability?.isAvailable) && (
        <LegendEntry mark={<AvailabilityMark />} label={t('shifts.calendar.available')} />
      )}
      {days.some(({ availability }) => availability?.isOnLeave) && (
        <LegendEntry mark={<LeaveMark />} label={t('leaves.leave')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: 4,
    rowGap: 2,
    paddingVertical: 8,
    borderTopWidth: 1,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  ownShiftMark: { width: 14, height: 14, borderWidth: 1, borderRadius: 4 },
});
