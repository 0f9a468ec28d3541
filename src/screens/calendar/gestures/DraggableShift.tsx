import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useMembership } from '../../../hooks/useMembership';
import type { ShiftSummary } from '../../../services/shifts';
import { canManageStation } from '../../../utils/permissions';
import { useDragContext } from './dragContext';

const LONG_PRESS_MS = 350;

interface DraggableShiftProps {
  shift: ShiftSummary;
  /** Renders the shift, with the press handler that opens it. */
  children(onPress: () => void): ReactNode;
}

function DragSource({ shift, children }: DraggableShiftProps): ReactNode {
  const { controller, openShift, dropShift } = useDragContext();
  const isDragged = useStore(controller.store, state => state.shift?.id === shift.id);
  const [isMouse, setIsMouse] = useState(false);
  // A browser sends a click after a mouse drag, which must not open the shift.
  const ignoresNextPress = useRef(false);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`drag-${shift.id}`)
        .runOnJS(true)
        .activateAfterLongPress(isMouse ? 0 : LONG_PRESS_MS)
        .activeCursor('grabbing')
        .onBegin(() => {
          ignoresNextPress.current = false;
        })
        .onStart(pointer => {
          ignoresNextPress.current = true;
          controller.startDrag(shift, pointer);
        })
        .onUpdate(controller.moveDrag)
        .onEnd((pointer, isSuccessful) => {
          const date = controller.endDrag(pointer);
          if (isSuccessful && date) dropShift(shift, date);
        }),
    [shift, isMouse, controller, dropShift],
  );

  function handlePress(): void {
    if (!ignoresNextPress.current) openShift(shift);
    ignoresNextPress.current = false;
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={isDragged && styles.dragged}
        onPointerEnter={event => setIsMouse(event.nativeEvent.pointerType === 'mouse')}
      >
        {children(handlePress)}
      </View>
    </GestureDetector>
  );
}

/** The station's officers can drag a shift that is not completed, cancelled or in a block. */
export function DraggableShift({ shift, children }: DraggableShiftProps): ReactNode {
  const { member } = useMembership();
  const { openShift } = useDragContext();
  const isMovable = shift.status === 'planned' || shift.status === 'confirmed';
  if (isMovable && !shift.block && canManageStation(member, shift.stationId)) {
    return <DragSource shift={shift}>{children}</DragSource>;
  }
  return children(() => openShift(shift));
}

const styles = StyleSheet.create({
  dragged: { opacity: 0.4 },
});
