import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { IconButton } from '../../../components/common/IconButton';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { FilterButton } from '../../../components/FilterButton';
import { StationFilter } from '../../../components/StationFilter';
import { CALENDAR_VIEWS } from '../../../utils/calendarPeriod';
import { buildOptions } from '../../../utils/options';
import { SHIFT_FILTERS, type CalendarState, type ShiftFilter } from '../useCalendarState';

export function PeriodButtons({
  calendar: { view, changePeriod },
}: {
  calendar: CalendarState;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.periodButtons}>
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
    </View>
  );
}

export function TodayChip({
  calendar: { today, selectDate },
}: {
  calendar: CalendarState;
}): ReactNode {
  const { t } = useTranslation();
  return <Chip label={t('shifts.calendar.today')} onPress={() => selectDate(today)} />;
}

export function VacancyBadge({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <StatusBadge tone="warning" icon="alert-outline" label={t('shifts.vacancyCount', { count })} />
  );
}

export function CalendarToolbar({ calendar }: { calendar: CalendarState }): ReactNode {
  const { t } = useTranslation();
  const filterOptions = buildOptions(SHIFT_FILTERS, filter =>
    t(`shifts.calendar.filters.${filter}`),
  );
  return (
    <View style={styles.toolbar}>
      <SegmentedControl
        label={t('shifts.calendar.view')}
        options={buildOptions(CALENDAR_VIEWS, view => t(`shifts.calendar.views.${view}`))}
        value={calendar.view}
        onChange={calendar.setView}
      />
      <View style={styles.filters}>
        {calendar.filter !== 'mine' && <StationFilter />}
        <FilterButton<{ filter?: ShiftFilter }>
          groups={[{ name: 'filter', label: t('shifts.calendar.filter'), options: filterOptions }]}
          filters={{ filter: calendar.filter }}
          onChange={({ filter }) => calendar.setFilter(filter)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  periodButtons: { flexDirection: 'row' },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  filters: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
