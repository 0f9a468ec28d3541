import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NotPermittedState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { LazyBoundary } from '../components/LazyBoundary';
import { ListSkeleton } from '../components/skeletons/ListSkeleton';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { useMembership } from '../hooks/useMembership';
import { BottomBar } from '../layout/BottomBar';
import { ErrorBoundary } from '../layout/ErrorBoundary';
import { Screen } from '../layout/Screen';
import { ScreenFrameContext } from '../layout/screenFrameContext';
import { isRoutePermitted, type NavigationItem, type RouteDefinition } from './routeDefinition';
import { openDestination, useNavigationItems } from './useNavigationItems';

function TabBar({ routeName }: { routeName: string }): ReactNode {
  const { t } = useTranslation();
  const tabs = useNavigationItems(routeName).filter(item => item.isTab);
  const moreTab: NavigationItem = {
    routeName: 'More',
    labelKey: 'common.navigation.more',
    label: t('common.navigation.more'),
    icon: 'view-grid-outline',
    group: 'management',
    isActive: !tabs.some(tab => tab.isActive),
    onPress: () => openDestination('More'),
  };
  return <BottomBar items={[...tabs, moreTab]} />;
}

interface ScreenFrameProps {
  routeName: string;
  definition: RouteDefinition;
  children: ReactNode;
}

function ScreenContent({
  routeName,
  definition,
  title,
  children,
}: ScreenFrameProps & { title: string }): ReactNode {
  const { member } = useMembership();
  const isFocused = useIsFocused();
  // The screen under a deep link mounts when it is first shown.
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);

  if (!hasBeenFocused) return <View style={styles.placeholder} />;
  if (!isRoutePermitted(definition, member.role)) {
    return (
      <Screen title={title} width="narrow">
        <NotPermittedState />
      </Screen>
    );
  }
  if (!definition.component) return children;
  const fallback = (
    <Screen title={title}>
      <ListSkeleton />
    </Screen>
  );
  return (
    <LazyBoundary name={routeName} fallback={fallback}>
      {children}
    </LazyBoundary>
  );
}

/** What every screen gets: the role check, loading and crash fallbacks, and the bottom bar. */
export function ScreenFrame({ routeName, definition, children }: ScreenFrameProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useLayoutSize() === 'compact';
  const { destination } = definition;
  const isTab = routeName === 'More' || destination?.isTab === true;
  const isDestination = isTab || destination !== undefined;
  const frame = useMemo(
    () => ({
      isTopLevel: isCompact ? isTab : isDestination,
      hasBottomBar: isCompact && isDestination,
    }),
    [isCompact, isTab, isDestination],
  );
  const tabRouteName = !isTab && destination?.group === 'schedule' ? 'Calendar' : routeName;
  const title = destination ? t(destination.labelKey) : 'Tocsin';

  return (
    <ScreenFrameContext value={frame}>
      <ErrorBoundary
        renderFallback={(error, retry) => (
          <Screen title={title}>
            <ErrorState error={error} onRetry={retry} />
          </Screen>
        )}
      >
        <ScreenContent routeName={routeName} definition={definition} title={title}>
          {children}
        </ScreenContent>
      </ErrorBoundary>
      {frame.hasBottomBar && <TabBar routeName={tabRouteName} />}
    </ScreenFrameContext>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1 },
});
