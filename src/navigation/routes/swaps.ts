import { lazy } from 'react';
import type { RouteTable } from '../routeDefinition';

export type SwapRouteParams = { NewSwap: { assignmentId: string }; Swap: { swapId: string } };

export const swapRoutes: RouteTable<SwapRouteParams> = {
  NewSwap: {
    path: 'assignments/:assignmentId/swap',
    component: lazy(() => import('../../screens/swaps/NewSwapScreen')),
  },
  Swap: { path: 'swaps/:swapId', component: lazy(() => import('../../screens/swaps/SwapScreen')) },
};
