import { useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import type { CalendarDay } from '../calendarDay';
import { DaySection } from './DaySection';

interface WeekAgendaProps {
  days: CalendarDay[];
  /** The scroll view whose content starts with the agenda. */
  scrollRef: RefObject<ScrollView | null>;
}

/** The seven days, scrolled to the selected one. */
export function WeekAgenda({ days, scrollRef }: WeekAgendaProps): ReactNode {
  const agendaRef = useRef<View>(null);
  const selectedDayRef = useRef<View>(null);
  const selectedDate = days.find(({ isSelected }) => isSelected)?.date;

  useEffect(() => {
    if (!agendaRef.current) return;
    selectedDayRef.current?.measureLayout(agendaRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y, animated: false }),
    );
  }, [selectedDate, scrollRef]);

  useEffect(() => () => scrollRef.current?.scrollTo({ y: 0, animated: false }), [scrollRef]);

  return (
    <View ref={agendaRef} collapsable={false} style={styles.agenda}>
      {days.map(day => (
        <View key={day.date} ref={day.isSelected ? selectedDayRef : undefined} collapsable={false}>
          <DaySection day={day} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  agenda: { gap: 16 },
});
