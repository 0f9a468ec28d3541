import { createPageSchema } from '../../db/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ALL_ROLES, OFFICER_ROLES } from '../auth/permissions.ts';
import { runLeaveAction } from './actionService.ts';
import { leaveDetailSchema, leaveListQuerySchema, leaveSchema, newLeaveSchema } from './schemas.ts';
import { getLeave, listLeaves, requestLeave } from './service.ts';

const ACTIONS = [
  { action: 'approve', roles: OFFICER_ROLES },
  { action: 'refuse', roles: OFFICER_ROLES },
  { action: 'cancel', roles: ALL_ROLES },
] as const;

export const leaveRoutes: Route[] = [
  defineRoute({
    operationId: 'listLeaves',
    method: 'get',
    path: '/leaves',
    roles: ALL_ROLES,
    query: leaveListQuerySchema,
    response: createPageSchema(leaveSchema),
    handle: (context, { query }) => listLeaves(context, query),
  }),
  defineRoute({
    operationId: 'requestLeave',
    method: 'post',
    path: '/leaves',
    roles: ALL_ROLES,
    body: newLeaveSchema,
    status: 201,
    response: leaveDetailSchema,
    handle: (context, { body }) => requestLeave(context, body),
  }),
  defineRoute({
    operationId: 'getLeave',
    method: 'get',
    path: '/leaves/:id',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: leaveDetailSchema,
    handle: (context, { params }) => getLeave(context, params.id),
  }),
  ...ACTIONS.map(({ action, roles }) =>
    defineRoute({
      operationId: `${action}Leave`,
      method: 'post',
      path: `/leaves/:id/${action}`,
      roles,
      params: idParamsSchema,
      response: leaveDetailSchema,
      handle: (context, { params }) => runLeaveAction(context, params.id, action),
    }),
  ),
];
