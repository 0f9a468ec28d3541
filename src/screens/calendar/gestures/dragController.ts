import type { RefObject } from 'react';
import { Animated, type LayoutRectangle, type View } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import type { ShiftSummary } from '../../../services/shifts';
import type { CalendarDate } from '../../../utils/calendarDate';

type ViewRef = RefObject<View | null>;

/** In window coordinates, like every position in this file. */
interface Pointer {
  absoluteX: number;
  absoluteY: number;
}

interface DropTarget extends LayoutRectangle {
  date: CalendarDate;
}

interface DragState {
  shift?: ShiftSummary;
  target?: DropTarget;
  overlayOrigin?: { x: number; y: number };
}

/** Keeps a drag outside React state, so that moving the pointer renders no day cell. */
export interface DragController {
  store: StoreApi<DragState>;
  pointerPosition: Animated.ValueXY;
  overlayRef: ViewRef;
  /** Returns the function that unregisters the target. */
  registerTarget(date: CalendarDate, ref: ViewRef): () => void;
  startDrag(shift: ShiftSummary, pointer: Pointer): void;
  moveDrag(pointer: Pointer): void;
  /** Returns the date under the pointer. */
  endDrag(pointer: Pointer): CalendarDate | undefined;
  /** Returns the shift that was last dragged, once. */
  clearLastDrag(): ShiftSummary | undefined;
}

function findTarget(
  targets: DropTarget[],
  { absoluteX, absoluteY }: Pointer,
): DropTarget | undefined {
  return targets.find(
    ({ x, y, width, height }) =>
      absoluteX >= x && absoluteX < x + width && absoluteY >= y && absoluteY < y + height,
  );
}

export function createDragController(): DragController {
  const store = createStore<DragState>(() => ({}));
  const pointerPosition = new Animated.ValueXY();
  const overlayRef: ViewRef = { current: null };
  const datesByRef = new Map<ViewRef, CalendarDate>();
  let targets: DropTarget[] = [];
  let lastDraggedShift: ShiftSummary | undefined;

  function moveDrag(pointer: Pointer): void {
    pointerPosition.setValue({ x: pointer.absoluteX, y: pointer.absoluteY });
    const target = findTarget(targets, pointer);
    if (target !== store.getState().target) store.setState({ target });
  }

  return {
    store,
    pointerPosition,
    overlayRef,
    moveDrag,
    registerTarget: (date, ref) => {
      datesByRef.set(ref, date);
      return () => void datesByRef.delete(ref);
    },
    // Views are measured at each start, because scrolling moves them without a layout event.
    startDrag: (shift, pointer) => {
      lastDraggedShift = shift;
      targets = [];
      for (const [ref, date] of datesByRef) {
        ref.current?.measureInWindow((x, y, width, height) =>
          targets.push({ date, x, y, width, height }),
        );
      }
      overlayRef.current?.measureInWindow((x, y) => store.setState({ overlayOrigin: { x, y } }));
      store.setState({ shift });
      moveDrag(pointer);
    },
    endDrag: pointer => {
      store.setState({ shift: undefined, target: undefined });
      return findTarget(targets, pointer)?.date;
    },
    clearLastDrag: () => {
      const shift = lastDraggedShift;
      lastDraggedShift = undefined;
      return shift;
    },
  };
}
