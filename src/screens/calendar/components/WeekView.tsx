import type { ReactNode, RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { SwipeArea } from '../gestures/SwipeArea';
import { PeriodQueryView, type PeriodViewProps } from './PeriodQueryView';
import { WeekAgenda } from './WeekAgenda';
import { WeekGrid } from './WeekGrid';

/** On phones, the screen pins the week's grid above this view. */
export function WeekView({
  scrollRef,
  ...props
}: PeriodViewProps & { scrollRef: RefObject<ScrollView | null> }): ReactNode {
  const isCompact = useLayoutSize() === 'compact';
  const { days, calendar } = props;
  return (
    <SwipeArea onSwipe={calendar.changePeriod}>
      <PeriodQueryView {...props}>
        {isCompact ? (
          <WeekAgenda days={days} scrollRef={scrollRef} />
        ) : (
          <WeekGrid days={days} onSelect={calendar.selectDate} />
        )}
      </PeriodQueryView>
    </SwipeArea>
  );
}
