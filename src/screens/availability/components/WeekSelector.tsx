import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { Text } from '../../../components/common/Text';
import { AVAILABILITY_HISTORY_DAYS } from '../../../hooks/availability';
import { useToday } from '../../../hooks/useDepartmentTime';
import { addDays, countDaysBetween } from '../../../utils/calendarDate';
import { formatDateRange } from '../../../utils/dateFormat';
import { useSelectedWeek } from '../useSelectedWeek';

export function WeekSelector(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { weekStart, currentWeekStart, selectWeek } = useSelectedWeek();
  const previousWeekStart = addDays(weekStart, -7);
  return (
    <View style={styles.selector}>
      <Text role="heading" aria-level={2} aria-live="polite" variant="figure" style={styles.title}>
        {formatDateRange(weekStart, addDays(weekStart, 6))}
      </Text>
      {weekStart !== currentWeekStart && (
        <IconButton
          icon="calendar-today-outline"
          label={t('availability.currentWeek')}
          onPress={() => selectWeek(today)}
        />
      )}
      <IconButton
        icon="chevron-left"
        label={t('availability.previousWeek')}
        disabled={countDaysBetween(previousWeekStart, today) >= AVAILABILITY_HISTORY_DAYS}
        onPress={() => selectWeek(previousWeekStart)}
      />
      <IconButton
        icon="chevron-right"
        label={t('availability.nextWeek')}
        onPress={() => selectWeek(addDays(weekStart, 7))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
