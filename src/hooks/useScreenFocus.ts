import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { getPlatform } from '../platform';

/** Moves the keyboard focus into a screen that opens, and back to its control on a return. */
export function useScreenFocus(): void {
  const restoreFocus = useRef<() => void>(undefined);
  useFocusEffect(
    useCallback(() => {
      const { keyboardFocus } = getPlatform();
      restoreFocus.current?.();
      keyboardFocus?.focusScreen();
      return () => {
        restoreFocus.current = keyboardFocus?.saveFocus();
      };
    }, []),
  );
}
