import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useMembership } from '../../hooks/useMembership';
import { Screen } from '../../layout/Screen';
import { formatDateRange, formatMonth, formatShortDateRange } from '../../utils/dateFormat';
import { OFFICER_ROLES } from '../../utils/permissions';
import { capitalizeFirstLetter } from '../../utils/text';
import { FillMonthButton } from '../planning/components/FillMonthButton';
import { AddShiftSheet } from './components/AddShiftSheet';
import { CalendarToolbar, PeriodButtons } from './components/CalendarControls';
import { MonthView } from './components/MonthView';
import { WeekGrid } from './components/WeekGrid';
import { WeekView } from './components/WeekView';
import { DragArea } from './gestures/DragArea';
import { SwipeArea } from './gestures/SwipeArea';
import { StationLabelProvider } from './StationLabelProvider';
import { useCalendarDays } from './useCalendarDays';
import { useCalendarLayout } from './useCalendarLayout';
import { useCalendarState } from './useCalendarState';

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const { hasCompactCells, fitsDayPanel, isExtraWide } = useCalendarLayout();
  const layoutSize = useLayoutSize();
  const isOfficer = OFFICER_ROLES.includes(useMembership().member.role);
  const [isAdding, setIsAdding] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const calendar = useCalendarState();
  const calendarDays = useCalendarDays(calendar);
  const hasDayPanel = fitsDayPanel && calendar.view === 'month';

  const { view, filter, period, selectedDate, selectDate } = calendar;
  const formatWeek = hasCompactCells ? formatShortDateRange : formatDateRange;
  const title = view === 'month' ? formatMonth(period.from) : formatWeek(period.from, period.to);
  const controls = (
    <CalendarToolbar calendar={calendar}>
      {isOfficer && !hasCompactCells && <FillMonthButton date={selectedDate} />}
    </CalendarToolbar>
  );
  const weekStrip = hasCompactCells && view === 'week' && (
    <SwipeArea onSwipe={calendar.changePeriod}>
      <WeekGrid days={calendarDays.days} onSelect={selectDate} />
    </SwipeArea>
  );
  const onAdd = isOfficer ? (): void => setIsAdding(true) : undefined;
  const addAction = onAdd && {
    label: t(layoutSize === 'medium' ? 'common.add' : 'shifts.add'),
    onPress: onAdd,
  };
  // On a phone, the floating button would cover the empty state's own button.
  const hidesAddAction = layoutSize === 'compact' && calendarDays.isEmpty && !filter;
  const viewProps = { ...calendarDays, calendar, onAdd };

  return (
    <StationLabelProvider>
      <DragArea hasDayPanel={hasDayPanel}>
        <Screen
          title={capitalizeFirstLetter(title)}
          subtitle={filter && t(`shifts.calendar.filters.${filter}`)}
          width="full"
          containsList={hasDayPanel}
          addAction={hidesAddAction ? undefined : addAction}
          scrollRef={scrollRef}
          toolbar={
            !isExtraWide && (
              <>
                {controls}
                {weekStrip}
              </>
            )
          }
          headerActions={
            <>
              <PeriodButtons calendar={calendar} />
              {isExtraWide && controls}
            </>
          }
        >
          {view === 'month' ? (
            <MonthView {...viewProps} />
          ) : (
            <WeekView {...viewProps} scrollRef={scrollRef} />
          )}
        </Screen>
        {isAdding && (
          <AddShiftSheet
            initialDate={selectedDate}
            onAdd={selectDate}
            onClose={() => setIsAdding(false)}
          />
        )}
      </DragArea>
    </StationLabelProvider>
  );
}
