import { useEffect, useState, type ReactNode } from 'react';
import { Modal, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { getPlatform } from '../../platform';

interface OverlayProps {
  label: string;
  /** Called for Escape and for Android's back button. */
  onClose(): void;
  children: ReactNode;
}

/** The transparent modal under every sheet, popover and viewer. It is open while mounted. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  // Saved during the first render, before an `autoFocus` field takes the focus.
  const [restoreFocus] = useState(() => getPlatform().keyboardFocus?.saveFocus());
  useEffect(() => restoreFocus, [restoreFocus]);

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** Not a Pressable, which a browser's focus trap would include. */
export function Backdrop({ onPress }: { onPress(): void }): ReactNode {
  function handleRelease(event: GestureResponderEvent): void {
    // Cancels the click that a browser would then send to the control under the backdrop.
    event.preventDefault();
    onPress();
  }
  return (
    <View
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleRelease}
    />
  );
}
