import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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

/** What every screen gets: the role check, loading and crash fallbacks, and the bottom bar. */
export function ScreenFrame({ routeName, definition, children }: ScreenFrameProps): ReactNode {
  const { t } = useTranslation();
  const { member } = useMembership();
  const isCompact = useLayoutSize() === 'compact';
  const isFocused = useIsFocused();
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
        <LazyBoundary
          name={routeName}
          isNeeded={isFocused}
          fallback={
            <Screen title={title}>
              <ListSkeleton />
            </Screen>
          }
        >
          {isRoutePermitted(definition, member.role) ? (
            children
          ) : (
            <Screen title={title} width="narrow">
              <NotPermittedState />
            </Screen>
          )}
        </LazyBoundary>
      </ErrorBoundary>
      {frame.hasBottomBar && <TabBar routeName={tabRouteName} />}
    </ScreenFrameContext>
  );
}
