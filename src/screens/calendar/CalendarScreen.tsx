import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useMembership } from '../../hooks/useMembership';
import { Screen } from '../../layout/Screen';
import { isInPeriod } from '../../utils/calendarPeriod';
import { formatDateRange, formatMonth } from '../../utils/dateFormat';
import { OFFICER_ROLES } from '../../utils/permissions';
import { capitalizeFirstLetter } from '../../utils/text';
import { countVacancies } from '../shifts/shiftAppearance';
import { AddShiftSheet } from './components/AddShiftSheet';
import { CalendarContent } from './components/CalendarContent';
import {
  CalendarToolbar,
  PeriodButtons,
  TodayChip,
  VacancyBadge,
} from './components/CalendarControls';
import { DragArea } from './gestures/DragArea';
import { SwipeArea } from './gestures/SwipeArea';
import { useCalendarDays } from './useCalendarDays';
import { useCalendarState } from './useCalendarState';

const MIN_WIDTH_FOR_SINGLE_ROW_HEADER = 1400;

export default function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const isCompact = useLayoutSize() === 'compact';
  const hasSingleRowHeader = useWindowDimensions().width >= MIN_WIDTH_FOR_SINGLE_ROW_HEADER;
  const isOfficer = OFFICER_ROLES.includes(useMembership().member.role);
  const [isAdding, setIsAdding] = useState(false);
  const calendar = useCalendarState();
  const calendarDays = useCalendarDays(calendar);

  const { view, period, today, selectedDate, selectDate } = calendar;
  const title =
    view === 'month' ? formatMonth(period.from) : formatDateRange(period.from, period.to);
  const toolbar = <CalendarToolbar calendar={calendar} />;
  const todayChip = <TodayChip calendar={calendar} />;
  const onAdd = isOfficer ? (): void => setIsAdding(true) : undefined;

  return (
    <DragArea view={view}>
      <Screen
        title={capitalizeFirstLetter(title)}
        width="full"
        addAction={onAdd && { label: t('shifts.add'), onPress: onAdd }}
        toolbar={!hasSingleRowHeader && toolbar}
        headerActions={
          <>
            {hasSingleRowHeader && (
              <VacancyBadge count={countVacancies(...calendarDays.periodShifts)} />
            )}
            <PeriodButtons calendar={calendar} />
            {!isCompact && todayChip}
            {hasSingleRowHeader && toolbar}
          </>
        }
      >
        <SwipeArea onSwipe={calendar.changePeriod}>
          <CalendarContent {...calendarDays} calendar={calendar} onAdd={onAdd} />
        </SwipeArea>
        {isCompact && !isOfficer && <View style={styles.floatingChipClearance} />}
      </Screen>
      {isCompact && !isInPeriod(today, period) && (
        <View style={styles.floatingChip}>{todayChip}</View>
      )}
      {isAdding && (
        <AddShiftSheet
          initialDate={selectedDate}
          onAdd={selectDate}
          onClose={() => setIsAdding(false)}
        />
      )}
    </DragArea>
  );
}

const styles = StyleSheet.create({
  floatingChip: { position: 'absolute', left: 16, bottom: 24 },
  floatingChipClearance: { height: 40 },
});
