import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { RADIUS } from '../constants/dimensions';
import { useAppTheme } from '../hooks/useAppTheme';
import type { NavigationItem } from '../navigation/routeDefinition';

/** An item of the bottom bar or the rail: its icon sits in a red capsule when active. */
export function CapsuleItem({ item }: { item: NavigationItem }): ReactNode {
  const { colors } = useAppTheme();
  const { label, icon, isActive, onPress } = item;
  return (
    <Touchable
      role="link"
      aria-label={label}
      aria-current={isActive ? 'page' : undefined}
      accessibilityState={{ selected: isActive }}
      style={styles.item}
      onPress={onPress}
    >
      <View style={[styles.capsule, isActive && { backgroundColor: colors.primary }]}>
        <Icon name={icon} color={isActive ? 'onPrimary' : 'onSurfaceVariant'} />
      </View>
      <Text
        variant="caption"
        color={isActive ? 'onSurface' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  capsule: {
    width: 58,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    overflow: 'hidden',
  },
  label: { textAlign: 'center' },
});
