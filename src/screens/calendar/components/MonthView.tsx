import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { FillMonthButton } from '../../planning/components/FillMonthButton';
import { countVacancies } from '../../shifts/shiftAppearance';
import type { CalendarDay } from '../calendarDay';
import { SwipeArea } from '../gestures/SwipeArea';
import { useCalendarLayout } from '../useCalendarLayout';
import { DayPanel } from './DayPanel';
import { DaySection } from './DaySection';
import { MonthGrid } from './MonthGrid';
import { PeriodQueryView, type PeriodViewProps } from './PeriodQueryView';

function VacancyBadge({ days }: { days: CalendarDay[] }): ReactNode {
  const { t } = useTranslation();
  const count = countVacancies(...days.flatMap(day => (day.isInPeriod ? day.shifts : [])));
  if (count === 0) return null;
  return (
    <StatusBadge
      tone="warning"
      icon="alert-outline"
      label={t('shifts.calendar.monthVacancyCount', { count })}
    />
  );
}

/** With a day panel, the grid and the panel scroll separately, so the screen must not scroll. */
export function MonthView(props: PeriodViewProps): ReactNode {
  const { hasCompactCells, fitsDayPanel } = useCalendarLayout();
  const { days, isEmpty, calendar, onAdd } = props;
  const day = days.find(({ isSelected }) => isSelected);
  const grid = (
    <MonthGrid
      monthStart={calendar.period.from}
      hasLegend={hasCompactCells && !isEmpty}
      days={days}
      onSelect={calendar.selectDate}
    />
  );

  if (fitsDayPanel) {
    return (
      <View style={styles.columns}>
        <ScrollView contentContainerStyle={styles.column}>
          <SwipeArea onSwipe={calendar.changePeriod}>{grid}</SwipeArea>
        </ScrollView>
        <ScrollView style={styles.panel} contentContainerStyle={styles.column}>
          <VacancyBadge days={days} />
          <PeriodQueryView {...props}>{day && <DayPanel day={day} />}</PeriodQueryView>
        </ScrollView>
      </View>
    );
  }
  return (
    <SwipeArea onSwipe={calendar.changePeriod}>
      {grid}
      {!hasCompactCells && <VacancyBadge days={days} />}
      <PeriodQueryView {...props}>{day && <DaySection day={day} />}</PeriodQueryView>
      {hasCompactCells && onAdd && <FillMonthButton date={calendar.selectedDate} />}
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: 16 },
  column: { gap: 16, paddingBottom: 24 },
  panel: { flexGrow: 0, flexShrink: 0, width: 364 },
});
