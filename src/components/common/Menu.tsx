import type { ReactNode, RefObject } from 'react';
import type { View } from 'react-native';
import { useIsShortWindow, useLayoutSize } from '../../hooks/useLayoutSize';
import { CardList } from './Card';
import { Popover } from './Popover';
import { Sheet } from './Sheet';

export interface MenuProps {
  title: string;
  /** The control that opened the menu. */
  anchorRef?: RefObject<View | null>;
  onClose(): void;
}

/** A few rows to choose from: beside their anchor on tablets and desktops, or else in a sheet. */
export function Menu({
  title,
  anchorRef,
  onClose,
  children,
}: MenuProps & { children: ReactNode }): ReactNode {
  const isCompact = useLayoutSize() === 'compact';
  const isShort = useIsShortWindow();
  const rows = <CardList>{children}</CardList>;
  return anchorRef && !isCompact && !isShort ? (
    <Popover label={title} anchorRef={anchorRef} onClose={onClose}>
      {rows}
    </Popover>
  ) : (
    <Sheet title={title} onClose={onClose}>
      {rows}
    </Sheet>
  );
}
