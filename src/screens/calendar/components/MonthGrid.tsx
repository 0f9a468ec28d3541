import { createContext, memo, useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { useIsWideEnough } from '../../../hooks/useLayoutSize';
import { useMembership } from '../../../hooks/useMembership';
import type { CalendarDate } from '../../../utils/calendarDate';
import type { DayGridProps } from '../calendarDay';
import { useGridHeight } from '../useGridHeight';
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

export function MonthGrid({
  monthStart,
  days,
  onSelect,
}: DayGridProps & { monthStart: CalendarDate }): ReactNode {
  const isCompact = !useIsWideEnough('twoColumns');
  const minHeight = Math.floor(useGridHeight() / (days.length / 7));
  const cells = Object.fromEntries(
    days.map((day, index) => [
      day.date,
      isCompact ? (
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
    <GridCard days={days} hasCompactCells={isCompact}>
      <CellsContext value={cells}>
        <Weeks monthStart={monthStart} />
      </CellsContext>
      {isCompact && <Legend days={days} />}
    </GridCard>
  );
}

const styles = StyleSheet.create({
  weeks: { paddingLeft: 0, paddingRight: 0 },
});
