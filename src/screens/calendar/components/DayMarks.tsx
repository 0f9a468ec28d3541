import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { TONE_COLORS } from '../../../constants/colors';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { getVacancyTone } from '../../shifts/shiftAppearance';
import type { CalendarDay } from '../calendarDay';

export function VacancyMark({ count }: { count: number }): ReactNode {
  const { colors } = useAppTheme();
  const { foreground, background } = TONE_COLORS[getVacancyTone(count)];
  return (
    <View style={[styles.vacancy, { backgroundColor: colors[background] }]}>
      <Text variant="label" color={foreground} allowFontScaling={false} style={styles.vacancyText}>
        {`−${count}`}
      </Text>
    </View>
  );
}

export function TrainingMark(): ReactNode {
  return <Icon name="school-outline" size={14} />;
}

export function LeaveMark(): ReactNode {
  return <Icon name="bag-suitcase-outline" size={14} color="info" />;
}

export function AvailabilityMark(): ReactNode {
  const { colors } = useAppTheme();
  return <View style={[styles.availability, { backgroundColor: colors.success }]} />;
}

/** The member's leave or availability on `day`. */
export function OwnStatusMark({ day: { availability } }: { day: CalendarDay }): ReactNode {
  if (availability?.isOnLeave) return <LeaveMark />;
  return availability?.isAvailable && <AvailabilityMark />;
}

const styles = StyleSheet.create({
  availability: { width: 6, height: 6, marginHorizontal: 2, borderRadius: 3 },
  vacancy: { paddingHorizontal: 4, borderRadius: 6 },
  vacancyText: { fontSize: 12, lineHeight: 15 },
});
