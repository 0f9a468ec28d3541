import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useMembership } from '../../hooks/useMembership';
import { Screen } from '../../layout/Screen';
import { formatDateRange, formatMonth } from '../../utils/dateFormat';
import { OFFICER_ROLES } from '../../utils/permissions';
import { capitalizeFirstLetter } from '../../utils/text';
import { FillMonthButton } from '../planning/components/FillMonthButton';
import { countVacancies } from '../shifts/shiftAppearance';
import { AddShiftSheet } from './components/AddShiftSheet';
import { CalendarContent } from './components/CalendarContent';
import { CalendarToolbar, PeriodButtons, VacancyBadge } from './components/CalendarControls';
import { DragArea } from './gestures/DragArea';
import { SwipeArea } from './gestures/SwipeArea';
import { StationLabelProvider } from './StationLabelProvider';
import { useCalendarDays } from './useCalendarDays';
import { useCalendarState } from './useCalendarState';

const MIN_WIDTH_FOR_SINGLE_ROW_HEADER = 1400;

export default function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const hasSingleRowHeader = useWindowDimensions().width >= MIN_WIDTH_FOR_SINGLE_ROW_HEADER;
  const layoutSize = useLayoutSize();
  const isCompact = layoutSize === 'compact';
  const isOfficer = OFFICER_ROLES.includes(useMembership().member.role);
  const [isAdding, setIsAdding] = useState(false);
  const calendar = useCalendarState();
  const calendarDays = useCalendarDays(calendar);

  const { view, filter, period, selectedDate, selectDate } = calendar;
  const title =
    view === 'month' ? formatMonth(period.from) : formatDateRange(period.from, period.to);
  const fillButton = isOfficer && <FillMonthButton date={selectedDate} />;
  const toolbar = <CalendarToolbar calendar={calendar}>{!isCompact && fillButton}</CalendarToolbar>;
  const onAdd = isOfficer ? (): void => setIsAdding(true) : undefined;

  return (
    <StationLabelProvider>
      <DragArea view={view}>
        <Screen
          title={capitalizeFirstLetter(title)}
          subtitle={filter && t(`shifts.calendar.filters.${filter}`)}
          width="full"
          addAction={
            onAdd && {
              label: t(layoutSize === 'medium' ? 'common.add' : 'shifts.add'),
              onPress: onAdd,
            }
          }
          toolbar={!hasSingleRowHeader && toolbar}
          headerActions={
            <>
              <PeriodButtons calendar={calendar} />
              {hasSingleRowHeader && toolbar}
            </>
          }
        >
          <SwipeArea onSwipe={calendar.changePeriod}>
            <CalendarContent
              {...calendarDays}
              calendar={calendar}
              dayHeader={
                isCompact ? (
                  fillButton
                ) : (
                  <VacancyBadge count={countVacancies(...calendarDays.periodShifts)} />
                )
              }
              onAdd={onAdd}
            />
          </SwipeArea>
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
