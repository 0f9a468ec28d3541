import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { Text } from '../../../components/common/Text';
import { useAppNavigation } from '../../../navigation/hooks';
import { addMonths, type CalendarDate } from '../../../utils/calendarDate';
import { formatMonth } from '../../../utils/dateFormat';
import { capitalizeFirstLetter } from '../../../utils/text';

export function MonthSelector({ monthStart }: { monthStart: CalendarDate }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <View style={styles.selector}>
      <Text role="heading" aria-level={2} aria-live="polite" variant="figure" style={styles.title}>
        {capitalizeFirstLetter(formatMonth(monthStart))}
      </Text>
      <IconButton
        icon="chevron-left"
        label={t('shifts.calendar.previous.month')}
        onPress={() => navigation.setParams({ date: addMonths(monthStart, -1) })}
      />
      <IconButton
        icon="chevron-right"
        label={t('shifts.calendar.next.month')}
        onPress={() => navigation.setParams({ date: addMonths(monthStart, 1) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
