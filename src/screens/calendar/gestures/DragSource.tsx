import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { createThemedStyles } from '../../../hooks/useAppTheme';
import type { ShiftSummary } from '../../../services/shifts';
import { useDragContext } from './dragContext';

const LONG_PRESS_MS = 350;

interface DragSourceProps extends Pick<ViewProps, 'style' | 'children'> {
  shift: ShiftSummary;
}

/** The area from which `shift` is dragged: at once with a mouse, after a long press otherwise. */
export function DragSource({ shift, style, children }: DragSourceProps): ReactNode {
  const styles = useStyles();
  const { controller, dropShift } = useDragContext();
  const isDragged = useStore(controller.store, state => state.shift?.id === shift.id);
  const [isMouse, setIsMouse] = useState(false);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`drag-${shift.id}`)
        .runOnJS(true)
        .activateAfterLongPress(isMouse ? 0 : LONG_PRESS_MS)
        .activeCursor('grabbing')
        .onBegin(controller.clearLastDrag)
        .onStart(pointer => controller.startDrag(shift, pointer))
        .onUpdate(controller.moveDrag)
        .onEnd((pointer, isSuccessful) => {
          const date = controller.endDrag(pointer);
          if (isSuccessful && date) dropShift(shift, date);
        }),
    [shift, isMouse, controller, dropShift],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={style}
        onPointerEnter={event => setIsMouse(event.nativeEvent.pointerType === 'mouse')}
      >
        {children}
        {isDragged && <View style={[StyleSheet.absoluteFill, styles.scrim]} />}
      </View>
    </GestureDetector>
  );
}

/** Covers its parent. It mounts in a deferred render, so that a grid's gestures do not delay its display. */
export function DeferredDragSource({ shift }: { shift: ShiftSummary }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted && <DragSource shift={shift} style={StyleSheet.absoluteFill} />;
}

const useStyles = createThemedStyles(colors => ({
  scrim: { backgroundColor: colors.surface, opacity: 0.6, pointerEvents: 'none' },
}));
