import { createContext, memo, useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { useMembership } from '../../../hooks/useMembership';
import type { CalendarDate } from '../../../utils/calendarDate';
import type { DayGridProps } from '../calendarDay';
import { useCalendarLayout } from '../useCalendarLayout';
import { CompactDayCell } from './CompactDayCell';
import { GridCard } from './GridCard';
import { Legend } from './Legend';
import { WideDayCell } from './WideDayCell';

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** Brings new data to the cells without rendering the library's grid again. */
const CellsContext = createContext<Record<CalendarDate, ReactNode>>({});

function Day({ date }: { date?: DateData }): ReactNode {
  const cells = useContext(CellsContext);
  return date && cells[date.dateString];
}

function EmptyHeader(): ReactNode {
  return null;
}

const Weeks = memo(function Weeks({ monthStart }: { monthStart: CalendarDate }): ReactNode {
  const { weekStartDay } = useMembership().department;
  return (
    <Calendar
      // A mounted Calendar shows the previous month for one frame, and announces it in English.
      key={monthStart}
      current={monthStart}
      firstDay={weekStartDay}
      dayComponent={Day}
      customHeader={EmptyHeader}
      theme={THEME}
      style={styles.weeks}
    />
  );
});

interface MonthGridProps extends DayGridProps {
  monthStart: CalendarDate;
  hasLegend: boolean;
}

export function MonthGrid({ monthStart, hasLegend, days, onSelect }: MonthGridProps): ReactNode {
  const { hasCompactCells, gridHeight } = useCalendarLayout();
  const minHeight = Math.floor(gridHeight / (days.length / 7));
  const cells = Object.fromEntries(
    days.map((day, index) => [
      day.date,
      hasCompactCells ? (
        <CompactDayCell day={day} onSelect={onSelect} />
      ) : (
        <WideDayCell
          day={day}
          onSelect={onSelect}
          minHeight={minHeight}
          startsWeek={index % 7 === 0}
        />
      ),
    ]),
  );

  return (
    <GridCard days={days} hasCompactCells={hasCompactCells}>
      <CellsContext value={cells}>
        <Weeks monthStart={monthStart} />
      </CellsContext>
      {hasLegend && <Legend days={days} />}
    </GridCard>
  );
}

const styles = StyleSheet.create({
  weeks: { paddingLeft: 0, paddingRight: 0 },
});
