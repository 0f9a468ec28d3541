import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { IconButton } from '../../../components/common/IconButton';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { SelectSheet } from '../../../components/common/SelectSheet';
import { StationFilter } from '../../../components/StationFilter';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { CALENDAR_VIEWS, isInPeriod } from '../../../utils/calendarPeriod';
import { buildOptions } from '../../../utils/options';
import { SHIFT_FILTERS } from '../calendarParams';
import { useCalendarLayout } from '../useCalendarLayout';
import type { CalendarState } from '../useCalendarState';

export function PeriodButtons({ calendar }: { calendar: CalendarState }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useLayoutSize() === 'compact';
  const { hasCompactCells } = useCalendarLayout();
  const { view, today, period, changePeriod, selectDate } = calendar;
  const todayAction = { label: t('shifts.calendar.today'), onPress: (): void => selectDate(today) };
  return (
    <View style={[styles.row, isCompact && styles.flush]}>
      {hasCompactCells && !isInPeriod(today, period) && (
        <IconButton icon="calendar-today-outline" {...todayAction} />
      )}
      <IconButton
        icon="chevron-left"
        label={t(`shifts.calendar.previous.${view}`)}
        onPress={() => changePeriod(-1)}
      />
      <IconButton
        icon="chevron-right"
        label={t(`shifts.calendar.next.${view}`)}
        onPress={() => changePeriod(1)}
      />
      {!hasCompactCells && <Chip {...todayAction} />}
    </View>
  );
}

function ShiftFilterButton({
  calendar: { filter, setFilter },
}: {
  calendar: CalendarState;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = buildOptions(SHIFT_FILTERS, value => t(`shifts.calendar.filters.${value}`));
  return (
    <>
      <IconButton
        icon="filter-variant"
        label={t('common.filters')}
        count={filter ? 1 : 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={t('common.filters')}
          options={[{ value: '' as const, label: t('shifts.calendar.allShifts') }, ...options]}
          value={filter ?? ''}
          onSelect={value => setFilter(value || undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function CalendarToolbar({
  calendar,
  children,
}: {
  calendar: CalendarState;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const isCompact = useLayoutSize() === 'compact';
  return (
    <View style={[styles.row, styles.toolbar, isCompact && styles.flushRight]}>
      <SegmentedControl
        label={t('shifts.calendar.view')}
        options={buildOptions(CALENDAR_VIEWS, view => t(`shifts.calendar.views.${view}`))}
        value={calendar.view}
        onChange={calendar.setView}
      />
      <View style={[styles.row, styles.filters]}>
        {calendar.filter !== 'mine' && <StationFilter />}
        <ShiftFilterButton calendar={calendar} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  toolbar: { flexWrap: 'wrap', justifyContent: 'space-between', gap: 4 },
  filters: { flexShrink: 1 },
  // Cancels the icon buttons' padding, so that each row fits 360 dp.
  flush: { marginHorizontal: -14 },
  flushRight: { marginRight: -8 },
});
