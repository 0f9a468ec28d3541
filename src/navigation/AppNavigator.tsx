import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactNode } from 'react';
import { useAccountRefresh } from '../hooks/useAccountRefresh';
import { useAppTheme } from '../hooks/useAppTheme';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { useNotifications } from '../hooks/useNotifications';
import { useOfflineSupport } from '../hooks/useOfflineSupport';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { joinDetails } from '../utils/text';
import { AppShell } from './AppShell';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { routes, type RouteParams } from './routes';
import { ScreenFrame } from './ScreenFrame';
import { RouteTableContext } from './useNavigationItems';

type RouteName = keyof RouteParams;

const Stack = createNativeStackNavigator<RouteParams>();
const ROUTE_NAMES = Object.keys(routes) as RouteName[];

/** The app usually opens on one of these, and then renders it without a loading pass. */
const MAIN_SCREENS: Partial<Record<RouteName, ComponentType>> = {
  Home: DashboardScreen,
  Calendar: CalendarScreen,
};

function getScreenComponent(name: RouteName): ComponentType {
  const component = routes[name].component ?? MAIN_SCREENS[name];
  if (!component) throw new Error(`Route ${name} has no component`);
  return component;
}

function findLastDestination(names: string[]): string | undefined {
  return names.filter(name => routes[name as RouteName].destination).at(-1);
}

/** The destination that the member came through, or else the one that the top screen belongs to. */
function findActiveDestination(stack: readonly { name: string }[]): string | undefined {
  const names = stack.map(({ name }) => name);
  const topIndex = ROUTE_NAMES.findIndex(name => name === names.at(-1));
  return (
    findLastDestination(names.filter(name => name !== 'Home')) ??
    findLastDestination(ROUTE_NAMES.slice(0, topIndex + 1))
  );
}

/** Work that lasts as long as a member is signed in. */
function BackgroundTasks(): ReactNode {
  useAccountRefresh();
  useLanguageSync();
  useOfflineSupport();
  useNotifications();
  return null;
}

/** `opensInitialUrl` is false after a switch, when the URL belongs to the previous department. */
export function AppNavigator({ opensInitialUrl }: { opensInitialUrl: boolean }): ReactNode {
  const { dark, colors } = useAppTheme();
  const isCompact = useLayoutSize() === 'compact';
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [dark, colors],
  );

  function isOpenedFromBar(name: RouteName): boolean {
    const { destination } = routes[name];
    return name === 'More' || Boolean(isCompact ? destination?.isTab : destination);
  }

  return (
    <RouteTableContext value={routes}>
      <NavigationContainer
        ref={navigationRef}
        theme={navigationTheme}
        linking={linking}
        initialState={opensInitialUrl ? undefined : { routes: [{ name: 'Home' }] }}
        documentTitle={{ formatter: options => joinDetails(options?.title, 'Tocsin') }}
      >
        <Stack.Navigator
          initialRouteName="Home"
          screenOptions={({ route }) => ({
            headerShown: false,
            animation: isOpenedFromBar(route.name) ? 'none' : 'default',
          })}
          layout={({ state, children }) => (
            <AppShell activeRouteName={findActiveDestination(state.routes)}>{children}</AppShell>
          )}
          screenLayout={({ route, children }) => (
            <ScreenFrame routeName={route.name} definition={routes[route.name]}>
              {children}
            </ScreenFrame>
          )}
        >
          {ROUTE_NAMES.map(name => (
            <Stack.Screen key={name} name={name} component={getScreenComponent(name)} />
          ))}
        </Stack.Navigator>
        <BackgroundTasks />
      </NavigationContainer>
    </RouteTableContext>
  );
}
