import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { RADIUS, TOUCH_TARGET } from '../../constants/dimensions';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  /** Shown in a badge when greater than zero. */
  count?: number;
  isOutlined?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'onSurface',
  count = 0,
  isOutlined,
  disabled,
}: IconButtonProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View>
      <Touchable
        aria-label={count > 0 ? `${label} (${count})` : label}
        disabled={disabled}
        onPress={onPress}
        style={[
          styles.button,
          isOutlined && [
            styles.outlined,
            { borderColor: colors.outline, backgroundColor: colors.surface },
          ],
          disabled && styles.disabled,
        ]}
      >
        <Icon name={icon} size={24} color={color} />
      </Touchable>
      {count > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.onSurface }]}>
          <Text variant="caption" color="surface" allowFontScaling={false}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET.standard,
    height: TOUCH_TARGET.standard,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
  },
  outlined: { borderWidth: 1, borderRadius: RADIUS.control },
  disabled: { opacity: 0.35 },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
    pointerEvents: 'none',
  },
});
