import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../hooks/useAppTheme';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { NavigationRail } from '../layout/NavigationRail';
import { Sidebar } from '../layout/Sidebar';
import { useNavigationItems } from './useNavigationItems';

interface AppShellProps {
  activeRouteName: string | undefined;
  children: ReactNode;
}

/** Memoized, since the navigator renders the shell on each change of a route's parameters. */
const DestinationList = memo(function DestinationList({
  activeRouteName,
}: Pick<AppShellProps, 'activeRouteName'>): ReactNode {
  const isExpanded = useLayoutSize() === 'expanded';
  const items = useNavigationItems(activeRouteName);
  return isExpanded ? <Sidebar items={items} /> : <NavigationRail items={items} />;
});

/** Adds the rail on tablets and the sidebar on desktops. ScreenFrame adds the phone's bottom bar. */
export function AppShell({ activeRouteName, children }: AppShellProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const layoutSize = useLayoutSize();

  return (
    <View style={styles.shell}>
      {layoutSize !== 'compact' && (
        <View
          role="navigation"
          aria-label={t('common.navigation.label')}
          style={[
            styles.navigation,
            { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
            { paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left },
          ]}
        >
          <DestinationList activeRouteName={activeRouteName} />
        </View>
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  navigation: { borderRightWidth: 1 },
  content: { flex: 1 },
});
