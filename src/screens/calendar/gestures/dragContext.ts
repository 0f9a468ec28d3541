import { createContext, useContext, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { ShiftSummary } from '../../../services/shifts';
import type { CalendarDate } from '../../../utils/calendarDate';
import type { DragController } from './dragController';

export interface DragContextValue {
  controller: DragController;
  canDragShift(shift: ShiftSummary): boolean;
  openShift(shift: ShiftSummary): void;
  dropShift(shift: ShiftSummary, date: CalendarDate): void;
}

export const DragContext = createContext<DragContextValue | undefined>(undefined);

export function useDragContext(): DragContextValue {
  const value = useContext(DragContext);
  if (!value) throw new Error('useDragContext was called outside DragArea');
  return value;
}

/** The ref for a view on which a shift can be dropped to move it to `date`. */
export function useDropTarget(date: CalendarDate): RefObject<View | null> {
  const { controller } = useDragContext();
  const ref = useRef<View>(null);
  useEffect(() => controller.registerTarget(date, ref), [controller, date]);
  return ref;
}
