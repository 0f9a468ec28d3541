import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/common/Text';
import { MAX_LISTED_SHIFT_COUNT, type CalendarDay } from '../calendarDay';

export function OverflowHint({ day }: { day: CalendarDay }): ReactNode {
  const { t } = useTranslation();
  const total = day.shifts.length;
  if (total <= MAX_LISTED_SHIFT_COUNT) return null;
  return <Text variant="secondary">{t('shifts.calendar.overflow', { total })}</Text>;
}
