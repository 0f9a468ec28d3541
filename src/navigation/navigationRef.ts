import { createNavigationContainerRef } from '@react-navigation/native';
import type { RouteParams } from './routes';

/** Navigation for code outside any screen. */
export const navigationRef = createNavigationContainerRef<RouteParams>();
