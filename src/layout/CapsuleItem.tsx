import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { RADIUS } from '../constants/dimensions';
import { useAppTheme } from '../hooks/useAppTheme';
import type { NavigationItem } from '../navigation/routeDefinition';

const FILLED_ICONS: Partial<Record<IconName, IconName>> = {
  'account-group-outline': 'account-group',
  'account-hard-hat-outline': 'account-hard-hat',
  'bag-suitcase-outline': 'bag-suitcase',
  'calendar-check-outline': 'calendar-check',
  'calendar-month-outline': 'calendar-month',
  'chart-box-outline': 'chart-box',
  'clock-check-outline': 'clock-check',
  'cog-outline': 'cog',
  'home-variant-outline': 'home-variant',
  'office-building-cog-outline': 'office-building-cog',
  'school-outline': 'school',
  'shield-home-outline': 'shield-home',
  'view-grid-outline': 'view-grid',
};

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
        {isActive ? (
          <Icon name={FILLED_ICONS[icon] ?? icon} color="onPrimary" />
        ) : (
          <Icon name={icon} />
        )}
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
