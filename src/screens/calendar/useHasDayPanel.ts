import { useWindowDimensions } from 'react-native';
import type { CalendarView } from '../../utils/calendarPeriod';

const MIN_WINDOW_WIDTH = 1240;

export function useHasDayPanel(view: CalendarView): boolean {
  return useWindowDimensions().width >= MIN_WINDOW_WIDTH && view === 'month';
}
