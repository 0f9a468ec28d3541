import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type ScrollView } from 'react-native';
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
import { useCalendarState } from './useCalendarState';
import { useHasDayPanel } from './useHasDayPanel';

const MIN_WIDTH_FOR_SINGLE_ROW_HEADER = 1400;

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const hasSingleRowHeader = useWindowDimensions().width >= MIN_WIDTH_FOR_SINGLE_ROW_HEADER;
  const layoutSize = useLayoutSize();
  const isCompact = layoutSize === 'compact';
  const isOfficer = OFFICER_ROLES.includes(useMembership().member.role);
  const [isAdding, setIsAdding] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const calendar = useCalendarState();
  const calendarDays = useCalendarDays(calendar);
  const hasDayPanel = useHasDayPanel(calendar.view);

  const { view, filter, period, selectedDate, selectDate } = calendar;
  const formatWeek = isCompact ? formatShortDateRange : formatDateRange;
  const title = view === 'month' ? formatMonth(period.from) : formatWeek(period.from, period.to);
  const controls = (
    <CalendarToolbar calendar={calendar}>
      {isOfficer && !isCompact && <FillMonthButton date={selectedDate} />}
    </CalendarToolbar>
  );
  const weekStrip = isCompact && view === 'week' && (
    <SwipeArea onSwipe={calendar.changePeriod}>
      <WeekGrid days={calendarDays.days} onSelect={selectDate} />
    </SwipeArea>
  );
  const onAdd = isOfficer ? (): void => setIsAdding(true) : undefined;
  const viewProps = { ...calendarDays, calendar, onAdd };

  return (
    <StationLabelProvider>
      <DragArea hasDayPanel={hasDayPanel}>
        <Screen
          title={capitalizeFirstLetter(title)}
          subtitle={filter && t(`shifts.calendar.filters.${filter}`)}
          width="full"
          containsList={hasDayPanel}
          addAction={
            onAdd && {
              label: t(layoutSize === 'medium' ? 'common.add' : 'shifts.add'),
              onPress: onAdd,
            }
          }
          scrollRef={scrollRef}
          toolbar={
            !hasSingleRowHeader && (
              <>
                {controls}
                {weekStrip}
              </>
            )
          }
          headerActions={
            <>
              <PeriodButtons calendar={calendar} />
              {hasSingleRowHeader && controls}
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
