import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import type { CalendarDay } from '../calendarDay';
import type { CalendarState } from '../useCalendarState';
import { DaySection } from './DaySection';

/** The days from the selected one to the end of the week. */
export function WeekAgenda({
  days,
  calendar,
}: {
  days: CalendarDay[];
  calendar: CalendarState;
}): ReactNode {
  const { t } = useTranslation();
  const { selectedDate, period, selectDate } = calendar;
  return (
    <>
      {days
        .filter(({ date }) => date >= selectedDate)
        .map(day => (
          <DaySection key={day.date} day={day} />
        ))}
      {selectedDate > period.from && (
        <Button
          variant="text"
          icon="arrow-collapse-left"
          label={t('shifts.calendar.earlierDays')}
          onPress={() => selectDate(period.from)}
        />
      )}
    </>
  );
}
