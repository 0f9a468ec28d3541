import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '../components/common/Button';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { TOUCH_TARGET } from '../constants/dimensions';
import { useAppTheme } from '../hooks/useAppTheme';

const CORNER_RADIUS = 16;

/** Paper's FAB asks for the native animation driver, which logs a warning in browsers. */
export function FloatingButton({
  label,
  icon = 'plus',
  isNeutral,
  onPress,
}: Action & { isNeutral: boolean }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      style={[styles.surface, { backgroundColor: isNeutral ? colors.surface : colors.primary }]}
    >
      <Touchable aria-label={label} style={styles.button} onPress={onPress}>
        <Icon name={icon} size={24} color={isNeutral ? 'onSurface' : 'onPrimary'} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    position: 'absolute',
    right: 16,
    bottom: 16,
    borderRadius: CORNER_RADIUS,
    boxShadow: '0 3px 8px rgba(0, 0, 0, 0.28)',
  },
  button: {
    width: TOUCH_TARGET.field,
    height: TOUCH_TARGET.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
  },
});
