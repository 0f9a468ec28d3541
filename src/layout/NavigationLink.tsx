import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon, type IconName } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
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

interface NavigationLinkProps {
  item: NavigationItem;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The pressable area of an item in the bottom bar, the rail or the sidebar. */
export function NavigationLink({ item, style, children }: NavigationLinkProps): ReactNode {
  return (
    <Touchable
      role="link"
      aria-label={item.label}
      aria-current={item.isActive ? 'page' : undefined}
      accessibilityState={{ selected: item.isActive }}
      style={style}
      onPress={item.onPress}
    >
      {children}
    </Touchable>
  );
}

/** Filled and white when active, for a red background. */
export function NavigationIcon({ item }: { item: NavigationItem }): ReactNode {
  return item.isActive ? (
    <Icon name={FILLED_ICONS[item.icon] ?? item.icon} color="onPrimary" />
  ) : (
    <Icon name={item.icon} />
  );
}
