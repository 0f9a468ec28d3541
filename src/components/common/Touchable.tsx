import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface TouchableProps extends AccessibilityProps {
  onPress(): void;
  disabled?: boolean;
  hitSlop?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** A pressable area with the platform's press and hover feedback. Its role defaults to button. */
export function Touchable({ children, onPress, ...props }: TouchableProps): ReactNode {
  return (
    <TouchableRipple role="button" borderless {...props} onPress={() => onPress()}>
      <>{children}</>
    </TouchableRipple>
  );
}
