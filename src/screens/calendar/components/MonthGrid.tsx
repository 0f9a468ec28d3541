import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { Card } from '../../../components/common/Card';
import { useIsWideEnough } from '../../../hooks/useLayoutSize';
import { useMembership } from '../../../hooks/useMembership';
import type { CalendarDate } from '../../../utils/calendarDate';
import type { CalendarDay, DayCellProps } from '../calendarDay';
import { CompactDayCell } from './CompactDayCell';
import { Legend } from './Legend';
import { WeekdayHeader } from './WeekdayHeader';
import { WideDayCell } from './WideDayCell';

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const HEIGHT_AROUND_GRID = 132;
const MAX_GRID_HEIGHT = 768;

interface MonthGridProps {
  monthStart: CalendarDate;
  days: CalendarDay[];
  onSelect(date: CalendarDate): void;
}

/** The library compares markings deeply, and renders only the days whose marking changed. */
interface DayProps {
  marking?: { selected?: boolean; cell?: DayCellProps & { minHeight: number } };
}

function CompactDay({ marking }: DayProps): ReactNode {
  return marking?.cell && <CompactDayCell {...marking.cell} />;
}

function WideDay({ marking }: DayProps): ReactNode {
  return marking?.cell && <WideDayCell {...marking.cell} />;
}

function EmptyHeader(): ReactNode {
  return null;
}

export function MonthGrid({ monthStart, days, onSelect }: MonthGridProps): ReactNode {
  const { weekStartDay } = useMembership().department;
  const isCompact = !useIsWideEnough('twoColumns');
  const gridHeight = Math.min(useWindowDimensions().height - HEIGHT_AROUND_GRID, MAX_GRID_HEIGHT);
  const minHeight = Math.floor(gridHeight / (days.length / 7));
  const markings = Object.fromEntries(
    days.map(day => [day.date, { selected: day.isSelected, cell: { day, onSelect, minHeight } }]),
  );

  return (
    <Card style={styles.card}>
      <WeekdayHeader days={days} />
      <Calendar
        // A mounted Calendar shows the previous month for one frame, and announces it in English.
        key={monthStart}
        current={monthStart}
        firstDay={weekStartDay}
        markedDates={markings}
        dayComponent={isCompact ? CompactDay : WideDay}
        customHeader={EmptyHeader}
        theme={THEME}
        style={styles.calendar}
      />
      {isCompact && <Legend days={days} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  // The negative margin hides the last column's border under the card's.
  calendar: { paddingLeft: 0, paddingRight: 0, marginRight: -1 },
});
