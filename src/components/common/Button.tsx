import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { RADIUS, TOUCH_TARGET } from '../../constants/dimensions';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  icon?: IconName;
  onPress(): void;
}

interface ButtonProps extends Action {
  /** A screen has at most one `filled` button. */
  variant?: 'filled' | 'outlined' | 'destructive' | 'text';
  /** `large` is for pinned and field actions; `small` is a capsule for the end of a row. */
  size?: 'small' | 'medium' | 'large';
  isBusy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<
  NonNullable<ButtonProps['variant']>,
  { content: ColorName; background?: ColorName; border?: ColorName }
> = {
  filled: { content: 'onPrimary', background: 'primary' },
  outlined: { content: 'onSurface', border: 'outline' },
  destructive: { content: 'error', border: 'error' },
  text: { content: 'onSurface' },
};

export function Button({
  label,
  icon,
  onPress,
  variant = 'filled',
  size = 'medium',
  isBusy = false,
  disabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const { content, background, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      hitSlop={size === 'small' ? 4 : undefined}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={content} />}
      <Text
        variant={size === 'small' ? 'secondaryStrong' : 'bodyStrong'}
        color={content}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
  },
  small: { minHeight: 40, paddingHorizontal: 14, gap: 4, borderRadius: RADIUS.capsule },
  medium: { minHeight: TOUCH_TARGET.standard },
  large: { minHeight: TOUCH_TARGET.field },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center' },
});
