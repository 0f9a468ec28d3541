import { lazy } from 'react';
import type { RouteTable } from '../routeDefinition';

export type SwapRouteParams = {
  NewSwap: { offeredAssignmentId: string };
  Swap: { swapId: string };
};

export const swapRoutes: RouteTable<SwapRouteParams> = {
  NewSwap: {
    path: 'assignments/:offeredAssignmentId/swap',
    component: lazy(() => import('../../screens/swaps/NewSwapScreen')),
  },
  Swap: { path: 'swaps/:swapId', component: lazy(() => import('../../screens/swaps/SwapScreen')) },
};
