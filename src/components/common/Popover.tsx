import { useEffect, useState, type ReactNode, type RefObject } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type ScaledSize,
  type ViewStyle,
} from 'react-native';
import { RADIUS } from '../../constants/dimensions';
import { Backdrop, Overlay } from './Overlay';

const WIDTH = 320;
const ANCHOR_GAP = 4;
/** Clears the system bars. */
const WINDOW_MARGIN = 48;

interface PopoverProps {
  label: string;
  anchorRef: RefObject<View | null>;
  onClose(): void;
  children: ReactNode;
}

/** Extends from `anchor` toward the middle of the window. */
function getPlacement({ x, y, width, height }: LayoutRectangle, window: ScaledSize): ViewStyle {
  const isBelow = y < window.height / 2;
  const offset = (isBelow ? y + height : window.height - y) + ANCHOR_GAP;
  return {
    [isBelow ? 'top' : 'bottom']: offset,
    left: x + WIDTH + WINDOW_MARGIN < window.width ? x : Math.max(0, x + width - WIDTH),
    maxHeight: window.height - offset - WINDOW_MARGIN,
  };
}

/** A panel beside the control that opened it. It is open while mounted. */
export function Popover({ label, anchorRef, onClose, children }: PopoverProps): ReactNode {
  const window = useWindowDimensions();
  const [placement, setPlacement] = useState<ViewStyle>(styles.unmeasured);
  useEffect(() => {
    anchorRef.current?.measureInWindow((x, y, width, height) =>
      setPlacement(getPlacement({ x, y, width, height }, window)),
    );
  }, [anchorRef, window]);

  return (
    <Overlay label={label} onClose={onClose}>
      <Backdrop onPress={onClose} />
      <View style={[styles.popover, placement]} onAccessibilityEscape={onClose}>
        <ScrollView>{children}</ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  popover: {
    position: 'absolute',
    width: WIDTH,
    borderRadius: RADIUS.card,
    boxShadow: '0 8px 28px rgba(0, 0, 0, 0.24)',
  },
  unmeasured: { opacity: 0 },
});
