import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS } from '../constants/dimensions';
import { useAppTheme } from '../hooks/useAppTheme';
import type { NavigationItem } from '../navigation/routeDefinition';
import { CapsuleItem } from './CapsuleItem';

export function BottomBar({ items }: { items: NavigationItem[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      aria-label={t('common.navigation.label')}
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {items.map(item => (
        <CapsuleItem key={item.routeName} item={item} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: -1,
    paddingHorizontal: 8,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: '0 -2px 8px rgba(0, 0, 0, 0.04)',
  },
});
