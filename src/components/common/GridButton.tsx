import type { ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../hooks/useAppTheme';

interface GridButtonProps {
  label: string;
  style: StyleProp<ViewStyle>;
  onPress(): void;
  children: ReactNode;
}

/** A Touchable without the ripple, which is costly for the hundred buttons of a grid. */
export function GridButton({ label, style, onPress, children }: GridButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        hovered && styles.hovered,
        pressed && styles.pressed,
        style,
      ]}
      onPress={onPress}
    >
      {children}
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  hovered: { backgroundColor: colors.background },
  pressed: { backgroundColor: colors.outlineVariant, opacity: 0.7 },
}));
