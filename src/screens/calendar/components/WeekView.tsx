import type { ReactNode, RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { SwipeArea } from '../gestures/SwipeArea';
import { useCalendarLayout } from '../useCalendarLayout';
import { PeriodQueryView, type PeriodViewProps } from './PeriodQueryView';
import { WeekAgenda } from './WeekAgenda';
import { WeekGrid } from './WeekGrid';

/** The screen pins a grid of compact cells above this view. */
export function WeekView({
  scrollRef,
  ...props
}: PeriodViewProps & { scrollRef: RefObject<ScrollView | null> }): ReactNode {
  const { hasCompactCells } = useCalendarLayout();
  const { days, calendar } = props;
  return (
    <SwipeArea onSwipe={calendar.changePeriod}>
      {!hasCompactCells && <WeekGrid days={days} onSelect={calendar.selectDate} />}
      <PeriodQueryView {...props}>
        {hasCompactCells && <WeekAgenda days={days} scrollRef={scrollRef} />}
      </PeriodQueryView>
    </SwipeArea>
  );
}
