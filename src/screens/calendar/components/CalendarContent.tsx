import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, NoMatchState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { ListSkeleton } from '../../../components/skeletons/ListSkeleton';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import type { CalendarDays } from '../useCalendarDays';
import type { CalendarState } from '../useCalendarState';
import { useHasDayPanel } from '../useHasDayPanel';
import { DayPanel } from './DayPanel';
import { DaySection } from './DaySection';
import { MonthGrid } from './MonthGrid';
import { WeekAgenda } from './WeekAgenda';
import { WeekColumns } from './WeekColumns';
import { WeekStrip } from './WeekStrip';

interface CalendarContentProps extends CalendarDays {
  calendar: CalendarState;
  /** Shown above the selected day in the month view. */
  dayHeader: ReactNode;
  /** Undefined for a member who cannot add shifts. */
  onAdd: (() => void) | undefined;
}

/** Renders `children` once the period has loaded and has something to show. */
function PeriodQueryView({
  query,
  days,
  periodShifts,
  calendar,
  onAdd,
  children,
}: CalendarContentProps & { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const hasSessions = days.some(day => day.isInPeriod && day.sessions.length > 0);
  const emptyState = calendar.filter ? (
    <NoMatchState />
  ) : (
    <EmptyState
      icon="calendar-blank-outline"
      title={t(`shifts.calendar.emptyTitle.${calendar.view}`)}
      message={t(onAdd ? 'shifts.calendar.emptyOfficerMessage' : 'shifts.calendar.emptyMessage')}
      action={onAdd && { label: t('shifts.calendar.addFirst'), onPress: onAdd }}
    />
  );
  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {() => (periodShifts.length > 0 || hasSessions ? children : emptyState)}
    </QueryView>
  );
}

function MonthContent(props: CalendarContentProps): ReactNode {
  const hasDayPanel = useHasDayPanel('month');
  const { days, calendar } = props;
  const day = days.find(({ isSelected }) => isSelected);
  const DayDetails = hasDayPanel ? DayPanel : DaySection;
  return (
    <View style={[styles.stack, hasDayPanel && styles.row]}>
      <View style={hasDayPanel && styles.grid}>
        <MonthGrid monthStart={calendar.period.from} days={days} onSelect={calendar.selectDate} />
      </View>
      <View style={[styles.stack, hasDayPanel && styles.panel]}>
        {props.dayHeader}
        <PeriodQueryView {...props}>{day && <DayDetails day={day} />}</PeriodQueryView>
      </View>
    </View>
  );
}

function WeekContent(props: CalendarContentProps): ReactNode {
  const isCompact = useLayoutSize() === 'compact';
  const { days, calendar } = props;
  const Week = isCompact ? WeekStrip : WeekColumns;
  return (
    <View style={styles.stack}>
      <Week days={days} onSelect={calendar.selectDate} />
      <PeriodQueryView {...props}>
        {isCompact && <WeekAgenda days={days} calendar={calendar} />}
      </PeriodQueryView>
    </View>
  );
}

export function CalendarContent(props: CalendarContentProps): ReactNode {
  return props.calendar.view === 'month' ? <MonthContent {...props} /> : <WeekContent {...props} />;
}

const styles = StyleSheet.create({
  stack: { gap: 16 },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  grid: { flex: 1 },
  panel: { width: 364 },
});
