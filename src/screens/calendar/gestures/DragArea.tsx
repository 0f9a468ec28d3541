import { useMemo, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAppNavigation } from '../../../navigation/hooks';
import { showErrorToast } from '../../../services/toast';
import { toCalendarDate } from '../../../utils/calendarDate';
import type { CalendarView } from '../../../utils/calendarPeriod';
import { useMoveShift } from '../../shifts/useMoveShift';
import { useHasDayPanel } from '../useHasDayPanel';
import { DragContext, type DragContextValue } from './dragContext';
import { createDragController } from './dragController';
import { DragOverlay } from './DragOverlay';

/** Handles the presses and drops of every DraggableShift inside it. */
export function DragArea({
  view,
  children,
}: {
  view: CalendarView;
  children: ReactNode;
}): ReactNode {
  const navigation = useAppNavigation();
  const hasDayPanel = useHasDayPanel(view);
  const moveShift = useMoveShift();
  const [controller] = useState(createDragController);

  const contextValue = useMemo(
    (): DragContextValue => ({
      controller,
      openShift: ({ id: shiftId, start }) => {
        if (hasDayPanel) navigation.setParams({ shiftId, date: toCalendarDate(start) });
        else navigation.navigate('Shift', { shiftId });
      },
      dropShift: (shift, date) => void moveShift(shift, date).catch(showErrorToast),
    }),
    [controller, hasDayPanel, navigation, moveShift],
  );

  return (
    <GestureHandlerRootView>
      <DragContext value={contextValue}>{children}</DragContext>
      <DragOverlay controller={controller} />
    </GestureHandlerRootView>
  );
}
