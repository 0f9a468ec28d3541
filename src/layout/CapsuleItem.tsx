import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../components/common/Text';
import { RADIUS } from '../constants/dimensions';
import { useAppTheme } from '../hooks/useAppTheme';
import type { NavigationItem } from '../navigation/routeDefinition';
import { NavigationIcon, NavigationLink } from './NavigationLink';

/** An item of the bottom bar or the rail: its icon sits in a red capsule when active. */
export function CapsuleItem({ item }: { item: NavigationItem }): ReactNode {
  const { colors } = useAppTheme();
  const { label, isActive } = item;
  return (
    <NavigationLink item={item} style={styles.item}>
      <View style={[styles.capsule, isActive && { backgroundColor: colors.primary }]}>
        <NavigationIcon item={item} />
      </View>
      <Text
        variant="caption"
        color={isActive ? 'onSurface' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </NavigationLink>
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
