import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { RADIUS } from '../constants/dimensions';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { subscribeToToasts, type ToastContent } from '../services/toast';
import { Notice } from './common/Notice';

/** Clears a pinned or floating button and, on phones, the bottom bar under it. */
const BOTTOM_OFFSETS = { compact: 156, medium: 96, expanded: 96 };

function ToastMessage({ message, tone = 'success', action }: ToastContent): ReactNode {
  function runAction(): void {
    Toast.hide();
    action?.onPress();
  }
  return (
    <View style={[styles.toast, !action && styles.passive]}>
      <Notice
        isAnnounced
        tone={tone}
        message={message}
        action={action && { label: action.label, onPress: runAction }}
      />
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }) => isVisible && <ToastMessage {...(props as ToastContent)} />,
};

function displayToast(content: ToastContent): void {
  const needsAttention = content.action !== undefined || content.tone === 'error';
  Toast.show({ type: 'message', props: content, visibilityTime: needsAttention ? 8000 : 4000 });
}

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const layoutSize = useLayoutSize();
  useLayoutEffect(() => subscribeToToasts(displayToast), []);
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSETS[layoutSize]}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: 440,
    borderRadius: RADIUS.control,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.22)',
  },
  passive: { pointerEvents: 'none' },
});
