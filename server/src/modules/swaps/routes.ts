import { createPageSchema } from '../../db/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ALL_ROLES, OFFICER_ROLES } from '../auth/permissions.ts';
import { runSwapAction } from './actionService.ts';
import { listSwapOptions, proposeSwap } from './proposalService.ts';
import { newSwapSchema, swapListQuerySchema, swapOptionsSchema, swapSchema } from './schemas.ts';
import { getSwap, listPendingSwaps } from './service.ts';

const ACTIONS = [
  { action: 'accept', roles: ALL_ROLES },
  { action: 'decline', roles: ALL_ROLES },
  { action: 'withdraw', roles: ALL_ROLES },
  { action: 'approve', roles: OFFICER_ROLES },
  { action: 'refuse', roles: OFFICER_ROLES },
] as const;

export const swapRoutes: Route[] = [
  defineRoute({
    operationId: 'listSwapOptions',
    method: 'get',
    path: '/assignments/:id/swap-options',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: swapOptionsSchema,
    handle: (context, { params }) => listSwapOptions(context, params.id),
  }),
  defineRoute({
    operationId: 'listPendingSwaps',
    method: 'get',
    path: '/swaps',
    roles: ALL_ROLES,
    query: swapListQuerySchema,
    response: createPageSchema(swapSchema),
    handle: (context, { query }) => listPendingSwaps(context, query),
  }),
  defineRoute({
    operationId: 'proposeSwap',
    method: 'post',
    path: '/swaps',
    roles: ALL_ROLES,
    body: newSwapSchema,
    status: 201,
    response: swapSchema,
    handle: (context, { body }) => proposeSwap(context, body),
  }),
  defineRoute({
    operationId: 'getSwap',
    method: 'get',
    path: '/swaps/:id',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: swapSchema,
    handle: (context, { params }) => getSwap(context, params.id),
  }),
  ...ACTIONS.map(({ action, roles }) =>
    defineRoute({
      operationId: `${action}Swap`,
      method: 'post',
      path: `/swaps/:id/${action}`,
      roles,
      params: idParamsSchema,
      response: swapSchema,
      handle: (context, { params }) => runSwapAction(context, params.id, action),
    }),
  ),
];
