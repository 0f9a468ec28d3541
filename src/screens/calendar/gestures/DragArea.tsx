import { useMemo, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';
import { showErrorToast } from '../../../services/toast';
import { toCalendarDate } from '../../../utils/calendarDate';
import { canManageStation } from '../../../utils/permissions';
import { useMoveShift } from '../../shifts/useMoveShift';
import { DragContext, type DragContextValue } from './dragContext';
import { createDragController } from './dragController';
import { DragOverlay } from './DragOverlay';

/** Handles the presses and drops of every shift inside it. */
export function DragArea({
  hasDayPanel,
  children,
}: {
  hasDayPanel: boolean;
  children: ReactNode;
}): ReactNode {
  const navigation = useAppNavigation();
  const { member } = useMembership();
  const moveShift = useMoveShift();
  const [controller] = useState(createDragController);

  const contextValue = useMemo(
    (): DragContextValue => ({
      controller,
      canDragShift: ({ status, block, stationId }) =>
        (status === 'planned' || status === 'confirmed') &&
        !block &&
        canManageStation(member, stationId),
      openShift: ({ id: shiftId, start }) => {
        // A browser sends a click after a mouse drag, which must not open the shift.
        if (controller.clearLastDrag()?.id === shiftId) return;
        if (hasDayPanel) navigation.setParams({ shiftId, date: toCalendarDate(start) });
        else navigation.navigate('Shift', { shiftId });
      },
      dropShift: (shift, date) => void moveShift(shift, date).catch(showErrorToast),
    }),
    [controller, member, hasDayPanel, navigation, moveShift],
  );

  return (
    <GestureHandlerRootView>
      <DragContext value={contextValue}>{children}</DragContext>
      <DragOverlay controller={controller} />
    </GestureHandlerRootView>
  );
}
