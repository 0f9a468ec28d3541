import type { LinkingOptions } from '@react-navigation/native';
import { routes, type RouteParams } from './routes';

export const linking: LinkingOptions<RouteParams> = {
  prefixes: ['tocsin://'],
  config: {
    initialRouteName: 'Home',
    screens: Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path])),
  },
};
