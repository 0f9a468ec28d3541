import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Logo } from '../components/common/Logo';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { OwnProfileRow } from '../components/OwnProfileRow';
import { RADIUS } from '../constants/dimensions';
import { useAppTheme } from '../hooks/useAppTheme';
import { useMembership } from '../hooks/useMembership';
import { navigationRef } from '../navigation/navigationRef';
import type { NavigationItem } from '../navigation/routeDefinition';
import { NavigationIcon, NavigationLink } from './NavigationLink';

function SidebarItem({ item }: { item: NavigationItem }): ReactNode {
  const { colors } = useAppTheme();
  const { label, isActive } = item;
  return (
    <NavigationLink
      item={item}
      style={[styles.item, isActive && { backgroundColor: colors.primary }]}
    >
      <NavigationIcon item={item} />
      <Text
        variant="secondaryMedium"
        color={isActive ? 'onPrimary' : 'onSurface'}
        style={styles.itemLabel}
      >
        {label}
      </Text>
    </NavigationLink>
  );
}

export function Sidebar({ items }: { items: NavigationItem[] }): ReactNode {
  const { t } = useTranslation();
  const { department } = useMembership();
  return (
    <View style={styles.sidebar}>
      <Touchable
        accessibilityHint={t('departments.switchTitle')}
        style={styles.brand}
        onPress={() => navigationRef.navigate('Departments')}
      >
        <Logo size={40} />
        <View style={styles.brandText}>
          <Text variant="figure">Tocsin</Text>
          <Text variant="caption">{department.name}</Text>
        </View>
      </Touchable>
      <ScrollView contentContainerStyle={styles.items}>
        {items.map((item, index) => (
          <Fragment key={item.routeName}>
            {index > 0 && item.group !== items[index - 1]?.group && (
              <Text variant="caption" style={styles.groupTitle}>
                {t(`common.navigation.groups.${item.group}`)}
              </Text>
            )}
            <SidebarItem item={item} />
          </Fragment>
        ))}
      </ScrollView>
      <Divider bold />
      <OwnProfileRow hidesChevron />
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { flex: 1, width: 232 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 20, paddingBottom: 16 },
  brandText: { flex: 1 },
  items: { paddingHorizontal: 12 },
  groupTitle: { paddingHorizontal: 14, paddingTop: 12, paddingBottom: 4 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 40,
    paddingHorizontal: 14,
    borderRadius: RADIUS.capsule,
  },
  itemLabel: { flex: 1, fontSize: 15 },
});
